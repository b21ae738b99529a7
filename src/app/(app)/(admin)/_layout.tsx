import Building2 from 'lucide-react-native/icons/building-2';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Library from 'lucide-react-native/icons/library';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { RoleTabs } from '@/components/navigation/role-tabs';
import { RoleGuard } from '@/components/session/role-guard';
import { usePeopleCounts } from '@/hooks/use-people';

const TABS = [
  { name: 'overview', title: 'Overview', icon: LayoutDashboard },
  { name: 'people', title: 'People', icon: Users },
  { name: 'college', title: 'College', icon: Building2 },
  { name: 'modules', title: 'Modules', icon: Library },
  { name: 'admin-profile', title: 'Profile', icon: CircleUserRound },
];

function AdminTabs(): ReactNode {
  const badge = usePeopleCounts().data?.waiting;
  return <RoleTabs tabs={TABS.map((tab) => (tab.name === 'people' ? { ...tab, badge } : tab))} />;
}

export default function AdminLayout(): ReactNode {
  return (
    <RoleGuard roles={['admin']}>
      <AdminTabs />
    </RoleGuard>
  );
}
