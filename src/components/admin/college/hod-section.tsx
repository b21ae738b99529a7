import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';

import { FacultyDialog } from '@/components/admin/faculty-dialog';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { GroupLabel } from '@/components/ui/section-header';
import type { DepartmentDetail } from '@/lib/api/generated/api.schemas';
import { appointHod } from '@/lib/api/generated/departments';

export function HodSection({ department }: { department: DepartmentDetail }): ReactNode {
  const [isAppointing, setIsAppointing] = useState(false);
  const { hod } = department;

  return (
    <>
      <GroupLabel title="Head of department" />
      <ListGroup>
        <SettingsRow
          icon={Landmark}
          tone={hod ? 'academic' : 'warning'}
          title={hod?.full_name ?? 'Appoint a head'}
          subtitle={hod?.designation ?? 'Months and appraisals need one'}
          actionLabel={hod ? 'Replace' : undefined}
          onPress={() => setIsAppointing(true)}
        />
      </ListGroup>
      {isAppointing && (
        <FacultyDialog
          title={`Head of ${department.name}`}
          message={
            hod
              ? `Open monthly verifications and appraisals move to the new head. ${hod.full_name} stays the guide of their own residents.`
              : 'The head reads every logbook of the department, verifies each month and writes the appraisals.'
          }
          fieldLabel="New head"
          confirmLabel="Appoint"
          successMessage="Head of department appointed"
          departmentId={department.id}
          excludedId={hod?.id}
          onSubmit={(facultyId) => appointHod(department.id, { faculty_id: facultyId })}
          onClose={() => setIsAppointing(false)}
        />
      )}
    </>
  );
}
