import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePerson } from '@/hooks/use-people';
import { describePerson } from '@/lib/admin/people';
import type { Person } from '@/lib/api/generated/api.schemas';
import { USER_ROLE_LABELS } from '@/lib/roles';

import { AccountActions } from './account-actions';
import { ApprovalForm } from './approval-form';
import { GuidedResidents } from './guided-residents';
import { PersonDetails } from './person-details';
import { PersonAvatar, PersonBadge } from './person-row';
import { ResidentLinks } from './resident-links';

interface PersonScreenProps {
  personId: string;
  onOpenPerson: (personId: string) => void;
}

function PersonHeader({ person }: { person: Person }): ReactNode {
  return (
    <>
      <Card className="flex-row items-center gap-3.5 p-4">
        <PersonAvatar person={person} size="large" />
        <View className="flex-1 items-start gap-1">
          <Text variant="section">{person.full_name}</Text>
          <Text variant="secondary">{describePerson(person)}</Text>
          <PersonBadge person={person} />
        </View>
      </Card>
      {person.decline_reason ? (
        <Banner tone="warning" message={`Declined: “${person.decline_reason}”`} />
      ) : null}
      {!person.has_password && person.status === 'active' && (
        <Banner icon={Mail} message="They haven’t set a password yet." />
      )}
    </>
  );
}

export function PersonScreen({ personId, onOpenPerson }: PersonScreenProps): ReactNode {
  const query = usePerson(personId);

  function renderLinks(person: Person): ReactNode {
    if (!person.department || person.status === 'disabled') return null;
    const props = { person, departmentId: person.department.id };
    if (person.status === 'pending_link') {
      return (
        <Card>
          <ApprovalForm key={props.departmentId} {...props} />
        </Card>
      );
    }
    if (person.course) return <ResidentLinks {...props} course={person.course} />;
    return <GuidedResidents {...props} onOpenPerson={onOpenPerson} />;
  }

  return (
    <StackScreen
      title={query.data ? USER_ROLE_LABELS[query.data.role] : 'Profile'}
      onRefresh={query.refetch}
      actions={
        query.data && (
          <IconButton
            icon={Pencil}
            label="Edit profile"
            onPress={() => router.push(`/people/${personId}/edit`)}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {(person) => (
          <>
            <PersonHeader person={person} />
            {renderLinks(person)}
            <PersonDetails person={person} />
            <AccountActions person={person} />
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
