import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';

import { FacultyDialog } from '@/components/admin/faculty-dialog';
import { openPeople } from '@/components/admin/open-people';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { GroupLabel } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { usePeople } from '@/hooks/use-people';
import type { Person } from '@/lib/api/generated/api.schemas';
import { moveResidents } from '@/lib/api/generated/people';
import { formatCount } from '@/lib/text';

import { PersonRow } from './person-row';

interface GuidedResidentsProps {
  person: Person;
  departmentId: string;
  onOpenPerson: (personId: string) => void;
}

export function GuidedResidents({
  person,
  departmentId,
  onOpenPerson,
}: GuidedResidentsProps): ReactNode {
  const query = usePeople({ group: 'residents', guide_id: person.id });
  const [isMoving, setIsMoving] = useState(false);

  return (
    <>
      <GroupLabel title={`Guide of ${formatCount(person.resident_count, 'resident')}`} />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={person.resident_count + 1} />}>
        {(residents) => (
          <ListGroup>
            {residents.map((resident) => (
              <PersonRow
                key={resident.id}
                person={resident}
                onPress={() => onOpenPerson(resident.id)}
              />
            ))}
            {query.hasNextPage && (
              <Button variant="ghost" label="Load more" onPress={() => query.fetchNextPage()} />
            )}
            {residents.length > 0 ? (
              <SettingsRow
                icon={ArrowRightLeft}
                title="Move all to another guide"
                onPress={() => setIsMoving(true)}
              />
            ) : (
              <SettingsRow
                icon={Link}
                title="Link residents"
                onPress={() => openPeople('residents', departmentId)}
              />
            )}
          </ListGroup>
        )}
      </QueryState>
      {isMoving && (
        <FacultyDialog
          title={`Move ${formatCount(person.resident_count, 'resident')}`}
          message={`Entries awaiting review move to the new guide. What ${person.full_name} has verified keeps their name.`}
          fieldLabel="New guide"
          confirmLabel="Move"
          successMessage="Residents moved"
          departmentId={departmentId}
          excludedId={person.id}
          onSubmit={(facultyId) => moveResidents(person.id, { successor_id: facultyId })}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
