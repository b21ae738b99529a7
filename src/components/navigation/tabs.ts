import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Library from 'lucide-react-native/icons/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';

import type { UserRole } from '@/lib/api/generated/api.schemas';

export interface TabItem {
  /** The route's file name within the role's directory, which is also its path. */
  name: string;
  title: string;
  icon: LucideIcon;
}

const FACULTY_TABS = [
  { name: 'dashboard', title: 'Dashboard', icon: LayoutDashboard },
  { name: 'review', title: 'Review', icon: ListChecks },
  { name: 'monthly', title: 'Monthly', icon: CalendarCheck },
  { name: 'appraisals', title: 'Appraisals', icon: ClipboardPen },
  { name: 'faculty-profile', title: 'Profile', icon: CircleUserRound },
];

export const ROLE_TABS: Record<UserRole, readonly TabItem[]> = {
  resident: [
    { name: 'home', title: 'Home', icon: LayoutDashboard },
    { name: 'logbook', title: 'Logbook', icon: NotebookText },
    { name: 'progress', title: 'Progress', icon: Target },
    { name: 'thesis', title: 'Thesis', icon: GraduationCap },
    { name: 'profile', title: 'Profile', icon: CircleUserRound },
  ],
  guide: FACULTY_TABS,
  hod: FACULTY_TABS,
  admin: [
    { name: 'overview', title: 'Overview', icon: LayoutDashboard },
    { name: 'people', title: 'People', icon: Users },
    { name: 'college', title: 'College', icon: Building2 },
    { name: 'modules', title: 'Modules', icon: Library },
    { name: 'admin-profile', title: 'Profile', icon: CircleUserRound },
  ],
};

export function findTab(role: UserRole, pathname: string): TabItem | undefined {
  return ROLE_TABS[role].find(({ name }) => pathname === `/${name}`);
}
