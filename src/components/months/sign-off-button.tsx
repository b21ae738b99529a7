import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { useMonthSignOff } from '@/hooks/use-months';
import { useOnline } from '@/hooks/use-online';

interface SignOffButtonProps {
  label: string;
  monthIds: string[];
  onSignedOff?: () => void;
}

/** Signs off `monthIds` at once, and shows a failure above itself. */
export function SignOffButton({ label, monthIds, onSignedOff }: SignOffButtonProps): ReactNode {
  const isOnline = useOnline();
  const mutation = useMonthSignOff();
  return (
    <>
      <OfflineNotice feature="Verification" />
      {mutation.error && <Banner tone="destructive" message={mutation.error.message} />}
      <Button
        icon={Signature}
        label={label}
        disabled={!isOnline || monthIds.length === 0}
        loading={mutation.isPending}
        onPress={() => mutation.mutate(monthIds, { onSuccess: onSignedOff })}
      />
    </>
  );
}
