import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabScreen } from '@/components/navigation/tab-screen';
import { PushSettingsRow } from '@/components/notifications/push-settings-row';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { GroupLabel } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useUnsyncedItems } from '@/hooks/use-sync';
import { USER_ROLE_LABELS } from '@/lib/roles';
import { ACCOUNT_QUERY } from '@/lib/session/account-query';
import { useThemeStore, type ThemePreference } from '@/lib/theme/theme-store';

import { AccountDetails } from './account-details';
import { CloseAccountRow } from './close-account-row';
import { SignOutRow } from './sign-out-row';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ProfileScreen(): ReactNode {
  const account = useAccount();
  const unsyncedItems = useUnsyncedItems();
  const { refetch } = useQuery(ACCOUNT_QUERY);
  const { preference, setPreference } = useThemeStore();
  const profile = account.resident_profile;
  const isPending = account.status === 'pending_link';

  return (
    <TabScreen title="Profile" eyebrow={account.college?.name} onRefresh={refetch}>
      <Card className="flex-row items-center gap-3.5 p-4">
        <Avatar name={account.full_name} size="large" />
        <View className="flex-1 items-start gap-1">
          <Text variant="section">{account.full_name}</Text>
          {profile && (
            <Text variant="secondary">
              {profile.specialty.display_name} · Year {profile.course_year}
            </Text>
          )}
          {isPending ? (
            <Badge tone="warning" icon={Hourglass} label="Pending link" />
          ) : (
            <Badge tone="primary" label={USER_ROLE_LABELS[account.role]} />
          )}
        </View>
      </Card>
      <GroupLabel title="Account" />
      <ListGroup>
        <SettingsRow
          icon={UserPen}
          title="Edit details"
          onPress={() => router.push(isPending ? '/profile-setup' : '/account/edit')}
        />
        <SettingsRow
          icon={KeyRound}
          tone="academic"
          title="Change password"
          onPress={() => router.push('/account/password')}
        />
        <PushSettingsRow />
        <SettingsRow
          icon={ShieldCheck}
          tone="success"
          title="Privacy notice"
          onPress={() => router.push('/privacy')}
        />
      </ListGroup>
      <AccountDetails account={account} />
      <GroupLabel title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={THEME_OPTIONS}
        value={preference}
        onChange={setPreference}
      />
      <ListGroup>
        <SignOutRow unsyncedCount={unsyncedItems.length} />
        <CloseAccountRow unsyncedCount={unsyncedItems.length} />
      </ListGroup>
    </TabScreen>
  );
}
