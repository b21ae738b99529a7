import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { getEmptyMessage, toSpecialtyOption } from '@/components/admin/options';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { RequestDialog } from '@/components/ui/request-dialog';
import { GroupLabel } from '@/components/ui/section-header';
import { SelectSheet } from '@/components/ui/select-sheet';
import { useSpecialties } from '@/hooks/use-college';
import { useToastMutation } from '@/hooks/use-toast-mutation';
import type { DepartmentDetail, Specialty } from '@/lib/api/generated/api.schemas';
import { offerSpecialty, withdrawSpecialty } from '@/lib/api/generated/departments';

export function SpecialtiesSection({ department }: { department: DepartmentDetail }): ReactNode {
  const specialtiesQuery = useSpecialties();
  const [isAdding, setIsAdding] = useState(false);
  const [specialtyToRemove, setSpecialtyToRemove] = useState<Specialty | null>(null);
  const offering = useToastMutation(
    (specialtyId: string) => offerSpecialty(department.id, specialtyId),
    'Specialty and its module added',
  );
  const offeredIds = department.specialties.map(({ id }) => id);
  const otherSpecialties =
    specialtiesQuery.data?.filter(({ id }) => !offeredIds.includes(id)) ?? [];

  return (
    <>
      <GroupLabel title="Specialties" />
      <ListGroup>
        {department.specialties.map((specialty) => (
          <SettingsRow
            key={specialty.id}
            icon={GraduationCap}
            tone="success"
            title={specialty.display_name}
            subtitle={`${specialty.course_years}-year course`}
            action={
              <IconButton
                variant="plain"
                icon={X}
                tone="muted"
                label={`Remove ${specialty.display_name}`}
                onPress={() => setSpecialtyToRemove(specialty)}
              />
            }
          />
        ))}
        <SettingsRow
          icon={Plus}
          title="Add a specialty"
          subtitle={offeredIds.length === 0 ? 'Residents can’t join without one' : undefined}
          disabled={offering.isPending}
          onPress={() => setIsAdding(true)}
        />
      </ListGroup>
      <SelectSheet
        open={isAdding}
        title="Add a specialty"
        options={otherSpecialties.map(toSpecialtyOption)}
        emptyMessage={getEmptyMessage(specialtiesQuery, 'This department offers every specialty.')}
        value={null}
        onChange={offering.mutate}
        onClose={() => setIsAdding(false)}
      />
      {specialtyToRemove && (
        <RequestDialog
          destructive
          title={`Remove ${specialtyToRemove.display_name}?`}
          message="New residents can no longer choose it. Its module and your edits are kept."
          confirmLabel="Remove"
          successMessage="Specialty removed"
          onSubmit={() => withdrawSpecialty(department.id, specialtyToRemove.id)}
          onClose={() => setSpecialtyToRemove(null)}
        />
      )}
    </>
  );
}
