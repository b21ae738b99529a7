import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { DetailRow, SettingsRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { ResidentOverview } from '@/lib/api/generated/api.schemas';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

export function ResidentRecords({ overview }: { overview: ResidentOverview }): ReactNode {
  const { profile, standing } = overview;
  const coGuideNames = profile.co_guides.map((coGuide) => coGuide.full_name);

  function openList(path: string): void {
    router.push(`${path}?residentId=${standing.resident.id}`);
  }

  return (
    <>
      <ListGroup>
        <SettingsRow
          icon={NotebookText}
          title="Entries"
          value={formatCount(overview.verified_count, 'verified', 'verified')}
          onPress={() => openList('/entries')}
        />
        <SettingsRow
          icon={CalendarCheck}
          title="Months"
          value={`${overview.verified_month_count} verified`}
          onPress={() => openList('/months')}
        />
        <SettingsRow
          icon={ClipboardPen}
          tone="warning"
          title="Appraisals"
          value={`${overview.submitted_appraisal_count} submitted`}
          onPress={() => openList('/my-appraisals')}
        />
        <SettingsRow
          icon={GraduationCap}
          tone="academic"
          title="Thesis & research"
          value={formatCount(overview.thesis_item_count, 'item')}
          onPress={() => openList('/thesis-items')}
        />
        <SettingsRow
          icon={MapPin}
          tone="success"
          title="Postings"
          value={formatCount(overview.drp_day_count, 'DRP day')}
          onPress={() => openList('/postings')}
        />
      </ListGroup>
      <SectionHeader title="Course" />
      <ListGroup>
        <DetailRow label="Batch" value={profile.batch_year} />
        <DetailRow label="Admission" value={formatDate(profile.admission_date)} />
        <DetailRow label="Course end" value={formatDate(profile.course_end_date)} />
        <DetailRow label="Registration number" value={profile.registration_no} />
        {coGuideNames.length > 0 && <DetailRow label="Co-guides" value={coGuideNames.join(', ')} />}
      </ListGroup>
    </>
  );
}
