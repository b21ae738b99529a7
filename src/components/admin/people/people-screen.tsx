import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { SplitView } from '@/components/navigation/split-view';
import { TabListScreen } from '@/components/navigation/tab-screen';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { CardSkeleton, ListSkeleton } from '@/components/ui/skeleton';
import { useAccount } from '@/hooks/use-account';
import type { Person } from '@/lib/api/generated/api.schemas';

import { ApplicantCard } from './applicant-card';
import { BulkLinkActions } from './bulk-link-actions';
import { InviteAdminSheet } from './invite-admin-sheet';
import { IMPORT_ROSTER_ACTION, PeopleEmptyState } from './people-empty-state';
import { PeopleFilters } from './people-filters';
import { PersonRow } from './person-row';
import { PersonScreen } from './person-screen';
import { SelectableResidentRow, SelectionBar } from './resident-selection';
import { usePeopleSearch } from './use-people-search';

export function PeopleScreen(): ReactNode {
  const { college } = useAccount();
  const search = usePeopleSearch();
  const { selectedId, openDetail } = useDetailSelection('openPerson', (id) => `/people/${id}`);
  const [storedSelection, setSelection] = useState<Person[] | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const people = search.query.data ?? [];
  const isResidentList = search.filter === 'residents' || search.filter === 'without_guide';
  const selection = isResidentList ? storedSelection : null;

  function renderPerson(person: Person): ReactNode {
    if (selection) {
      return (
        <SelectableResidentRow resident={person} selection={selection} onChange={setSelection} />
      );
    }
    const props = {
      person,
      selected: person.id === selectedId,
      onPress: () => openDetail(person.id),
    };
    if (search.filter === 'waiting') return <ApplicantCard key={person.id} {...props} />;
    return <PersonRow {...props} />;
  }

  const list = (
    <TabListScreen
      title="People"
      eyebrow={college?.name}
      actions={<IconButton {...IMPORT_ROSTER_ACTION} />}
      layout={search.filter === 'waiting' ? 'cards' : 'grouped'}
      header={
        <>
          <PeopleFilters search={search} />
          {search.filter === 'admins' && (
            <Button
              variant="secondary"
              size="small"
              icon={UserPlus}
              label="Invite an admin"
              onPress={() => setIsInviting(true)}
            />
          )}
          {isResidentList && (people.length > 0 || selection) && (
            <SelectionBar query={search.query} selection={selection} onChange={setSelection} />
          )}
        </>
      }
      items={people}
      getKey={(person) => person.id}
      renderItem={renderPerson}
      empty={
        <QueryState
          query={search.query}
          skeleton={search.filter === 'waiting' ? <CardSkeleton cardCount={3} /> : <ListSkeleton />}
        >
          {() => <PeopleEmptyState search={search} />}
        </QueryState>
      }
      footer={
        selection && <BulkLinkActions residents={selection} onLinked={() => setSelection(null)} />
      }
      pagination={search.query}
      onRefresh={search.refetch}
    />
  );

  return (
    <>
      <SplitView
        hasItems={people.length > 0}
        list={list}
        detail={
          selectedId && (
            <PersonScreen key={selectedId} personId={selectedId} onOpenPerson={openDetail} />
          )
        }
        placeholder={{
          icon: Users,
          title: 'Choose a person',
          message: 'Their profile, guides and account open here.',
        }}
      />
      {isInviting && <InviteAdminSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}
