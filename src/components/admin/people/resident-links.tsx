import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { getFacultyOptions } from '@/components/admin/options';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { RequestDialog } from '@/components/ui/request-dialog';
import { GroupLabel } from '@/components/ui/section-header';
import { SelectSheet } from '@/components/ui/select-sheet';
import { useDepartmentDetail } from '@/hooks/use-college';
import { useToastMutation } from '@/hooks/use-toast-mutation';
import type {
  FacultyLinkRequest,
  FacultyMember,
  Person,
  PersonCourse,
} from '@/lib/api/generated/api.schemas';
import { linkCoGuide, linkGuide, unlinkCoGuide } from '@/lib/api/generated/people';

interface ResidentLinksProps {
  person: Person;
  course: PersonCourse;
  departmentId: string;
}

/** An active resident's guide, co-guides and head of department. */
export function ResidentLinks({ person, course, departmentId }: ResidentLinksProps): ReactNode {
  const departmentQuery = useDepartmentDetail(departmentId);
  const [openSheet, setOpenSheet] = useState<'guide' | 'co-guide' | null>(null);
  const [coGuideToRemove, setCoGuideToRemove] = useState<FacultyMember | null>(null);
  const { guide, co_guides: coGuides } = course;
  const department = departmentQuery.data;

  function buildLink(facultyId: string): FacultyLinkRequest {
    return { resident_ids: [person.id], faculty_id: facultyId };
  }

  const guideLink = useToastMutation((id: string) => linkGuide(buildLink(id)), 'Guide linked');
  const coGuideLink = useToastMutation(
    (id: string) => linkCoGuide(buildLink(id)),
    'Co-guide linked',
  );

  return (
    <>
      <GroupLabel title="Faculty" />
      <ListGroup>
        <SettingsRow
          icon={GraduationCap}
          tone={guide ? 'academic' : 'warning'}
          title={guide?.full_name ?? 'Link a guide'}
          subtitle={guide ? 'Guide' : 'They can’t submit entries without one'}
          actionLabel={guide ? 'Change' : undefined}
          disabled={guideLink.isPending}
          onPress={() => setOpenSheet('guide')}
        />
        {coGuides.map((coGuide) => (
          <SettingsRow
            key={coGuide.id}
            icon={UserRound}
            tone="academic"
            title={coGuide.full_name}
            subtitle="Co-guide"
            action={
              <IconButton
                variant="plain"
                icon={X}
                tone="muted"
                label={`Remove ${coGuide.full_name}`}
                onPress={() => setCoGuideToRemove(coGuide)}
              />
            }
          />
        ))}
        <SettingsRow
          icon={Plus}
          title="Add a co-guide"
          disabled={coGuideLink.isPending}
          onPress={() => setOpenSheet('co-guide')}
        />
        {department && (
          <SettingsRow
            icon={Landmark}
            tone={department.hod ? 'academic' : 'warning'}
            title={department.hod?.full_name ?? 'Not appointed yet'}
            subtitle="Head of department"
            onPress={() => router.push(`/departments/${departmentId}`)}
          />
        )}
      </ListGroup>
      <SelectSheet
        open={openSheet === 'guide'}
        title="Guide"
        value={guide?.id}
        onChange={guideLink.mutate}
        onClose={() => setOpenSheet(null)}
        {...getFacultyOptions(departmentQuery)}
      />
      <SelectSheet
        open={openSheet === 'co-guide'}
        title="Add a co-guide"
        value={null}
        onChange={coGuideLink.mutate}
        onClose={() => setOpenSheet(null)}
        {...getFacultyOptions(departmentQuery, [guide?.id, ...coGuides.map(({ id }) => id)])}
      />
      {coGuideToRemove && (
        <RequestDialog
          destructive
          title={`Remove ${coGuideToRemove.full_name}?`}
          message={`They can no longer read ${person.full_name}’s logbook. Their feedback stays in it.`}
          confirmLabel="Remove"
          successMessage="Co-guide removed"
          onSubmit={() => unlinkCoGuide(buildLink(coGuideToRemove.id))}
          onClose={() => setCoGuideToRemove(null)}
        />
      )}
    </>
  );
}
