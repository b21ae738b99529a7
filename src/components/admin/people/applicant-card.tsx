import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RowContent } from '@/components/ui/list-row';
import { describePerson } from '@/lib/admin/people';
import type { Person } from '@/lib/api/generated/api.schemas';

import { ApprovalForm } from './approval-form';
import { PersonAvatar } from './person-row';

interface ApplicantCardProps {
  person: Person;
  /** The person is open beside the list, where the same form is shown. */
  selected: boolean;
  onPress: () => void;
}

/** Shows the email because anyone can sign up under any name, and only the email is verified. */
export function ApplicantCard({ person, selected, onPress }: ApplicantCardProps): ReactNode {
  const departmentId = person.department?.id;
  return (
    <Card selected={selected}>
      <Pressable role="button" onPress={onPress} className="min-h-11 active:opacity-70">
        <RowContent
          title={person.full_name}
          subtitle={`${person.course ? 'Resident · ' : ''}${describePerson(person)}\n${person.email}`}
          leading={<PersonAvatar person={person} />}
          trailing={<Icon icon={ChevronRight} tone="muted" size={18} />}
        />
      </Pressable>
      {departmentId && !selected && (
        <ApprovalForm key={departmentId} person={person} departmentId={departmentId} />
      )}
    </Card>
  );
}
