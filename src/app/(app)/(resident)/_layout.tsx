import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { RoleTabs } from '@/components/navigation/role-tabs';
import { RoleGuard } from '@/components/session/role-guard';

const TABS = [
  { name: 'home', title: 'Home', icon: LayoutDashboard },
  { name: 'logbook', title: 'Logbook', icon: NotebookText },
  { name: 'progress', title: 'Progress', icon: Target },
  { name: 'thesis', title: 'Thesis', icon: GraduationCap },
  { name: 'profile', title: 'Profile', icon: CircleUserRound },
];

export default function ResidentLayout(): ReactNode {
  return (
    <RoleGuard roles={['resident']}>
      <RoleTabs tabs={TABS} />
    </RoleGuard>
  );
}
