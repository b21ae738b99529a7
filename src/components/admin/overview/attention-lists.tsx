import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';

import { openPeople } from '@/components/admin/open-people';
import { PersonRow } from '@/components/admin/people/person-row';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { PeopleFilter } from '@/lib/admin/people';
import type { CollegeOverview, Person } from '@/lib/api/generated/api.schemas';
import { formatNumber } from '@/lib/text';

/** The people waiting, the residents without a guide and the departments without an HOD. */
export function AttentionLists({ overview }: { overview: CollegeOverview }): ReactNode {
  const { people_counts: counts, departments_without_hod: departments } = overview;

  function renderPeople(title: string, filter: PeopleFilter, people: Person[]): ReactNode {
    if (people.length === 0) return null;
    const label =
      counts[filter] > people.length ? `See all ${formatNumber(counts[filter])}` : 'See all';
    return (
      <>
        <SectionHeader title={title} action={{ label, onPress: () => openPeople(filter) }} />
        <ListGroup>
          {people.map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              hidesBadge
              onPress={() => router.push(`/people/${person.id}`)}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  if (counts.residents > 0 && counts.waiting + counts.without_guide + departments.length === 0) {
    return (
      <ListGroup>
        <SettingsRow
          icon={CircleCheck}
          tone="success"
          title="Everyone is linked"
          subtitle="Nobody is waiting. Every resident has a guide, and every department a head."
        />
      </ListGroup>
    );
  }
  return (
    <>
      {renderPeople('Waiting for approval', 'waiting', overview.waiting_people)}
      {renderPeople('Residents without a guide', 'without_guide', overview.residents_without_guide)}
      {departments.length > 0 && (
        <>
          <SectionHeader title="Departments without an HOD" />
          <ListGroup>
            {departments.map(({ id, name }) => (
              <SettingsRow
                key={id}
                icon={Landmark}
                tone="warning"
                title={name}
                actionLabel="Appoint"
                onPress={() => router.push(`/departments/${id}`)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
