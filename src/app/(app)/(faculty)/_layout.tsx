import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { RoleTabs } from '@/components/navigation/role-tabs';
import { RoleGuard } from '@/components/session/role-guard';
import { useQueueSummary } from '@/hooks/use-review-queue';
import { FACULTY_ROLES } from '@/lib/roles';

const TABS = [
  { name: 'dashboard', title: 'Dashboard', icon: LayoutDashboard },
  { name: 'review', title: 'Review', icon: ListChecks },
  { name: 'monthly', title: 'Monthly', icon: CalendarCheck },
  { name: 'appraisals', title: 'Appraisals', icon: ClipboardPen },
  { name: 'faculty-profile', title: 'Profile', icon: CircleUserRound },
];

function FacultyTabs(): ReactNode {
  const badge = useQueueSummary().data?.decision_count;
  return <RoleTabs tabs={TABS.map((tab) => (tab.name === 'review' ? { ...tab, badge } : tab))} />;
}

export default function FacultyLayout(): ReactNode {
  return (
    <RoleGuard roles={FACULTY_ROLES}>
      <FacultyTabs />
    </RoleGuard>
  );
}
