import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { GroupLabel } from '@/components/ui/section-header';
import type { Account, ResidentProfile } from '@/lib/api/generated/api.schemas';
import { formatDate } from '@/lib/dates';
import { formatMobile } from '@/lib/text';

function CourseDetails({ profile }: { profile: ResidentProfile }): ReactNode {
  return (
    <>
      <GroupLabel title="Course" />
      <ListGroup>
        <DetailRow label="Registration number" value={profile.registration_no} />
        <DetailRow label="Batch" value={profile.batch_year} />
        <DetailRow label="Admitted" value={formatDate(profile.admission_date)} />
        <DetailRow label="Course ends" value={formatDate(profile.course_end_date)} />
        <DetailRow label="Guide" value={profile.guide?.full_name ?? 'Not linked yet'} />
        {profile.co_guides.map((coGuide) => (
          <DetailRow key={coGuide.id} label="Co-guide" value={coGuide.full_name} />
        ))}
        <DetailRow label="Head of department" value={profile.hod?.full_name ?? 'Not linked yet'} />
      </ListGroup>
    </>
  );
}

interface AccountDetailsProps {
  account: Account;
  showsName?: boolean;
}

export function AccountDetails({ account, showsName }: AccountDetailsProps): ReactNode {
  return (
    <>
      {account.resident_profile && <CourseDetails profile={account.resident_profile} />}
      <GroupLabel title="Details" />
      <ListGroup>
        {showsName && <DetailRow label="Name" value={account.full_name} />}
        {account.college && <DetailRow label="College" value={account.college.name} />}
        {account.department && <DetailRow label="Department" value={account.department.name} />}
        {account.designation ? <DetailRow label="Designation" value={account.designation} /> : null}
        <DetailRow label="Email" value={account.email} />
        {account.mobile ? <DetailRow label="Mobile" value={formatMobile(account.mobile)} /> : null}
      </ListGroup>
    </>
  );
}
