import { useState, type ReactNode } from 'react';

import { getFacultyOptions } from '@/components/admin/options';
import { Banner } from '@/components/ui/banner';
import { RequestDialog } from '@/components/ui/request-dialog';
import { SelectField } from '@/components/ui/select-field';
import { useDepartmentDetail } from '@/hooks/use-college';
import type { Person } from '@/lib/api/generated/api.schemas';
import { disablePerson } from '@/lib/api/generated/people';
import { formatCount } from '@/lib/text';

interface SuccessorFieldProps {
  guide: Person;
  departmentId: string;
  value: string | null;
  onChange: (successorId: string | null) => void;
}

function SuccessorField({ guide, departmentId, value, onChange }: SuccessorFieldProps): ReactNode {
  const departmentQuery = useDepartmentDetail(departmentId);
  return (
    <SelectField
      label={`New guide for ${formatCount(guide.resident_count, 'resident')}`}
      hint={value ? undefined : 'Without a guide they can’t submit entries.'}
      value={value}
      onChange={onChange}
      onClear={() => onChange(null)}
      {...getFacultyOptions(departmentQuery, [guide.id])}
    />
  );
}

interface DisableDialogProps {
  person: Person;
  onClose: () => void;
}

export function DisableDialog({ person, onClose }: DisableDialogProps): ReactNode {
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const { department } = person;

  return (
    <RequestDialog
      destructive
      title={`Disable ${person.full_name}?`}
      message="They are signed out and can’t sign in until you enable them. Their records stay."
      confirmLabel="Disable"
      successMessage="Account disabled"
      onSubmit={() => disablePerson(person.id, { successor_id: successorId })}
      onClose={onClose}
    >
      {department && person.role === 'hod' && (
        <Banner
          tone="warning"
          message={`${department.name} will have no head until you appoint one.`}
        />
      )}
      {department && person.resident_count > 0 && (
        <SuccessorField
          guide={person}
          departmentId={department.id}
          value={successorId}
          onChange={setSuccessorId}
        />
      )}
    </RequestDialog>
  );
}
