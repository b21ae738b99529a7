import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { TabScreen } from '@/components/navigation/tab-screen';
import { ThesisItemBrowser } from '@/components/thesis/thesis-item-browser';
import { FloatingButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { useThesisItems } from '@/hooks/use-thesis-items';
import { formatCount } from '@/lib/text';

const UPLOAD_ACTION = {
  label: 'Upload',
  icon: Upload,
  onPress: () => router.push('/thesis-items/new'),
};

export default function ThesisScreen(): ReactNode {
  const query = useThesisItems();
  const items = query.data ?? [];
  const archivedCount = items.filter((item) => item.archived).length;
  const openCount = items.length - archivedCount;
  const summary = `${formatCount(openCount, 'item')} · ${archivedCount} archived`;
  return (
    <ThesisItemBrowser
      query={query}
      isListed={(item) => !item.archived}
      empty={
        <EmptyState
          icon={GraduationCap}
          tone="academic"
          title={archivedCount > 0 ? 'Everything is in the archive' : 'No documents yet'}
          message="Upload your synopsis, ethics clearance, posters, papers and course certificates for your guide to review."
          action={UPLOAD_ACTION}
        />
      }
      renderScreen={(list) => (
        <TabScreen
          title="Thesis & research"
          eyebrow={items.length > 0 ? summary : 'Documents and certificates'}
          actions={
            <IconButton
              icon={Archive}
              label="Open the archive"
              onPress={() => router.push('/thesis-items/archive')}
            />
          }
          floatingButton={openCount > 0 && <FloatingButton {...UPLOAD_ACTION} />}
          onRefresh={query.refetch}
        >
          {list}
        </TabScreen>
      )}
    />
  );
}
