import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getFacultyOptions } from '@/components/admin/options';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TextFormSheet } from '@/components/ui/form-sheet';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { useDepartmentDetail } from '@/hooks/use-college';
import type { DepartmentDetail, Person, UserRole } from '@/lib/api/generated/api.schemas';
import { approvePerson, declinePerson } from '@/lib/api/generated/people';
import { queryClient } from '@/lib/api/query-client';
import { FACULTY_ROLES, USER_ROLE_LABELS } from '@/lib/roles';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import { longTextSchema } from '@/lib/validation';

const ROLE_OPTIONS = FACULTY_ROLES.map((role) => ({ value: role, label: USER_ROLE_LABELS[role] }));
const reasonSchema = longTextSchema.min(1, 'Say what they should correct.');

function describeHod({ name, hod }: DepartmentDetail): string {
  return hod ? `Head of department: ${hod.full_name}` : `${name} has no head of department yet.`;
}

interface ApprovalFormProps {
  person: Person;
  departmentId: string;
}

/** Approves a resident with their guide, or faculty with their role, or declines either. */
export function ApprovalForm({ person, departmentId }: ApprovalFormProps): ReactNode {
  const departmentQuery = useDepartmentDetail(departmentId);
  const [guideId, setGuideId] = useState<string | null>(null);
  const [role, setRole] = useState<UserRole>(person.role);
  const [isDeclining, setIsDeclining] = useState(false);
  const approval = useMutation({
    mutationFn: () =>
      approvePerson(person.id, {
        guide_id: guideId,
        as_hod: role === 'hod',
        updated_at: person.updated_at,
      }),
    onSuccess: () => showSuccessToast(`${person.full_name} approved`),
    onError: (error) => {
      showErrorToast(error.message);
      // After a conflict, the form needs the person's current profile.
      void queryClient.invalidateQueries();
    },
  });
  const department = departmentQuery.data;
  const isApproving = approval.isPending || approval.isSuccess;
  const guideHints = [
    !guideId && 'They need a guide to submit entries.',
    department && describeHod(department),
  ];

  return (
    <>
      {person.role === 'resident' ? (
        <SelectField
          label="Guide"
          optional
          hint={guideHints.filter(Boolean).join('\n')}
          value={guideId}
          onChange={setGuideId}
          onClear={() => setGuideId(null)}
          {...getFacultyOptions(departmentQuery)}
        />
      ) : (
        <SegmentedControl label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
      )}
      {role === 'hod' && department?.hod && (
        <Banner
          tone="warning"
          message={`This replaces ${department.hod.full_name}, who becomes a guide.`}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {!person.decline_reason && (
          <Button
            variant="secondary"
            label="Decline"
            disabled={isApproving}
            onPress={() => setIsDeclining(true)}
          />
        )}
        <Button
          label={guideId ? 'Approve and link' : 'Approve'}
          loading={isApproving}
          onPress={() => approval.mutate()}
          className="max-w-full grow"
        />
      </View>
      {isDeclining && (
        <TextFormSheet
          title={`Decline ${person.full_name}`}
          name="reason"
          schema={reasonSchema}
          fieldProps={{
            label: 'Reason',
            hint: 'They see this, and can correct their profile and apply again.',
            multiline: true,
          }}
          submitLabel="Decline and tell them"
          successMessage={`${person.full_name} declined`}
          onSubmit={(reason) => declinePerson(person.id, { reason })}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
}
