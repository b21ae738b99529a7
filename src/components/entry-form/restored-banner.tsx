import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { DiscardDialog } from '@/components/ui/confirm-dialog';

export function RestoredBanner({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Banner
        icon={History}
        message="Restored what you were writing"
        action={{ label: 'Start over', onPress: () => setIsDialogOpen(true) }}
      />
      <DiscardDialog
        open={isDialogOpen}
        onConfirm={onDiscard}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
