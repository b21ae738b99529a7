import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { RoleTabs } from '@/components/navigation/role-tabs';
import { RoleGuard } from '@/components/session/role-guard';
import { FACULTY_ROLES } from '@/lib/roles';

const TABS = [
  { name: 'dashboard', title: 'Dashboard', icon: LayoutDashboard },
  { name: 'review', title: 'Review', icon: ListChecks },
  { name: 'monthly', title: 'Monthly', icon: CalendarCheck },
  { name: 'appraisals', title: 'Appraisals', icon: ClipboardPen },
  { name: 'faculty-profile', title: 'Profile', icon: CircleUserRound },
];

export default function FacultyLayout(): ReactNode {
  return (
    <RoleGuard roles={FACULTY_ROLES}>
      <RoleTabs tabs={TABS} />
    </RoleGuard>
  );
}
