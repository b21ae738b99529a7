import { usePathname } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useSessionStore } from '@/lib/session/session-store';

import { DemoAccountList } from './demo-account-list';
import { PushPage } from './push-page';
import { SentEmailList } from './sent-email-list';

const PAGES = [
  { value: 'accounts', label: 'Accounts' },
  { value: 'emails', label: 'Sent emails' },
  { value: 'push', label: 'Push' },
];

/** Opens from the signed-out screens and from each role's Profile tab. */
export function DevMenu(): ReactNode {
  const [page, setPage] = useState<string | null>(null);
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const isAwaitingCode = pathname === '/verify-code' || pathname === '/set-password';

  if (isSignedIn && !pathname.endsWith('profile') && page === null) return null;
  return (
    <View className="absolute right-4" style={{ top: insets.top + 10 }}>
      <Button
        variant="secondary"
        size="small"
        icon={FlaskConical}
        label="Dev menu"
        onPress={() => setPage(isAwaitingCode ? 'emails' : 'accounts')}
      />
      <Sheet open={page !== null} title="Dev menu" onClose={() => setPage(null)}>
        <SegmentedControl label="Page" options={PAGES} value={page} onChange={setPage} />
        {page === 'accounts' && <DemoAccountList onSignedIn={() => setPage(null)} />}
        {page === 'emails' && <SentEmailList />}
        {page === 'push' && <PushPage />}
      </Sheet>
    </View>
  );
}
