import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import { SplitView } from '@/components/navigation/split-view';
import { TabListScreen } from '@/components/navigation/tab-screen';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { FloatingButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { useAccount } from '@/hooks/use-account';
import { useDepartmentDetails } from '@/hooks/use-college';

import { DepartmentRow } from './department-row';
import { DepartmentScreen } from './department-screen';
import { NewDepartmentSheet } from './new-department-sheet';
import { PrivacyContactSheet } from './privacy-contact-sheet';

export function CollegeScreen(): ReactNode {
  const { college } = useAccount();
  const query = useDepartmentDetails();
  const { selectedId, openDetail, closeDetail } = useDetailSelection(
    'openDepartment',
    (id) => `/departments/${id}`,
  );
  const [openSheet, setOpenSheet] = useState<'department' | 'contact' | null>(null);
  const departments = query.data ?? [];
  const addAction = {
    label: 'Add department',
    icon: Plus,
    onPress: () => setOpenSheet('department'),
  };

  const list = (
    <TabListScreen
      title="College"
      eyebrow={college?.name}
      actions={
        <IconButton icon={ScrollText} label="Admin log" onPress={() => router.push('/admin-log')} />
      }
      layout="grouped"
      header={
        <>
          <ListGroup>
            <SettingsRow
              icon={ShieldCheck}
              tone={college?.privacy_contact ? 'success' : 'warning'}
              title="Privacy contact"
              subtitle={college?.privacy_contact || 'Not set yet'}
              onPress={() => setOpenSheet('contact')}
            />
          </ListGroup>
          <SectionHeader title="Departments" />
        </>
      }
      items={departments}
      getKey={(department) => department.id}
      renderItem={(department) => (
        <DepartmentRow
          department={department}
          selected={department.id === selectedId}
          onPress={() => openDetail(department.id)}
        />
      )}
      empty={
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={Building2}
              title="No departments yet"
              message="People choose a department and a specialty when they sign up."
              action={addAction}
            />
          )}
        </QueryState>
      }
      floatingButton={departments.length > 0 && <FloatingButton {...addAction} />}
      onRefresh={query.refetch}
    />
  );

  return (
    <>
      <SplitView
        hasItems={departments.length > 0}
        list={list}
        detail={
          selectedId && (
            <DepartmentScreen key={selectedId} departmentId={selectedId} onRemoved={closeDetail} />
          )
        }
        placeholder={{
          icon: Building2,
          title: 'Choose a department',
          message: 'Its head and specialties open here.',
        }}
      />
      {openSheet === 'department' && <NewDepartmentSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'contact' && <PrivacyContactSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
