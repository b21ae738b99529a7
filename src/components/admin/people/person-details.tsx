import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { GroupLabel } from '@/components/ui/section-header';
import type { Person } from '@/lib/api/generated/api.schemas';
import { formatDate, formatTimestamp } from '@/lib/dates';
import { formatMobile } from '@/lib/text';

export function PersonDetails({ person }: { person: Person }): ReactNode {
  const { course } = person;
  return (
    <>
      {course && (
        <>
          <GroupLabel title="Course" />
          <ListGroup>
            <DetailRow label="Specialty" value={course.specialty.display_name} />
            <DetailRow label="Registration number" value={course.registration_no} />
            <DetailRow label="Admitted" value={formatDate(course.admission_date)} />
            <DetailRow label="Course ends" value={formatDate(course.course_end_date)} />
          </ListGroup>
        </>
      )}
      <GroupLabel title="Account" />
      <ListGroup>
        <DetailRow label="Email" value={person.email} />
        <DetailRow label="Mobile" value={formatMobile(person.mobile) || 'Not given'} />
        <DetailRow
          label={person.approved_at ? 'Approved' : 'Signed up'}
          value={formatTimestamp(person.approved_at ?? person.created_at)}
        />
      </ListGroup>
    </>
  );
}
