import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { openPeople } from '@/components/admin/open-people';
import { StackScreen } from '@/components/navigation/stack-screen';
import { TextFormSheet } from '@/components/ui/form-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { RequestDialog } from '@/components/ui/request-dialog';
import { GroupLabel } from '@/components/ui/section-header';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useDepartmentDetail } from '@/hooks/use-college';
import type { DepartmentDetail } from '@/lib/api/generated/api.schemas';
import { deleteDepartment, renameDepartment } from '@/lib/api/generated/departments';
import { formatCount } from '@/lib/text';

import { HodSection } from './hod-section';
import { departmentNameSchema } from './new-department-sheet';
import { SpecialtiesSection } from './specialties-section';

interface DepartmentActionsProps {
  department: DepartmentDetail;
  onRemoved: () => void;
}

function DepartmentActions({ department, onRemoved }: DepartmentActionsProps): ReactNode {
  const [action, setAction] = useState<'rename' | 'remove' | null>(null);
  const isEmpty = department.person_count === 0;
  const people = formatCount(department.person_count, 'person', 'people');

  return (
    <>
      <GroupLabel title="Manage" />
      <ListGroup>
        <SettingsRow icon={Pencil} title="Rename" onPress={() => setAction('rename')} />
        <SettingsRow
          icon={Trash2}
          tone={isEmpty ? 'destructive' : 'muted'}
          title="Remove department"
          subtitle={
            isEmpty
              ? undefined
              : `Move its ${people} first, including any who are waiting or disabled`
          }
          onPress={isEmpty ? () => setAction('remove') : undefined}
        />
      </ListGroup>
      {action === 'rename' && (
        <TextFormSheet
          title="Rename department"
          name="name"
          schema={departmentNameSchema}
          defaultValue={department.name}
          fieldProps={{ label: 'Name', autoCapitalize: 'words' }}
          submitLabel="Save"
          successMessage="Department renamed"
          onSubmit={(name) => renameDepartment(department.id, { name })}
          onClose={() => setAction(null)}
        />
      )}
      {action === 'remove' && (
        <RequestDialog
          destructive
          title={`Remove ${department.name}?`}
          message="People can no longer choose it at sign-up. Its specialties’ modules are kept."
          confirmLabel="Remove"
          successMessage="Department removed"
          onSubmit={() => deleteDepartment(department.id)}
          onSuccess={onRemoved}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}

interface DepartmentScreenProps {
  departmentId: string;
  onRemoved: () => void;
}

export function DepartmentScreen({ departmentId, onRemoved }: DepartmentScreenProps): ReactNode {
  const query = useDepartmentDetail(departmentId);
  return (
    <StackScreen title="Department" onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(department) => (
          <>
            <Text role="heading" aria-level={2} variant="title">
              {department.name}
            </Text>
            <View className="flex-row gap-3">
              <StatTile
                icon={Stethoscope}
                label="Residents"
                value={department.resident_count}
                onPress={() => openPeople('residents', departmentId)}
              />
              <StatTile
                icon={GraduationCap}
                tone="academic"
                label="Faculty"
                value={department.faculty.length}
                onPress={() => openPeople('faculty', departmentId)}
              />
            </View>
            <HodSection department={department} />
            <SpecialtiesSection department={department} />
            <DepartmentActions department={department} onRemoved={onRemoved} />
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
