import { useState, type ReactNode } from 'react';

import { TabListScreen, TabScreen } from '@/components/navigation/tab-screen';
import { CompetencyList } from '@/components/progress/competency-list';
import { ExamReadiness } from '@/components/readiness/exam-readiness';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useResidentProfile } from '@/hooks/use-account';
import { queryClient } from '@/lib/api/query-client';
import { describeCourseMonth } from '@/lib/competencies/progress';

const SECTIONS = [
  { value: 'competencies', label: 'Competencies' },
  { value: 'readiness', label: 'Exam readiness' },
];

export default function ProgressScreen(): ReactNode {
  const profile = useResidentProfile();
  const [section, setSection] = useState('competencies');
  const heading = { title: 'Progress', eyebrow: profile.specialty.display_name };
  const sectionControl = (
    <SegmentedControl label="Section" options={SECTIONS} value={section} onChange={setSection} />
  );

  if (section === 'readiness') {
    return (
      <TabScreen {...heading} onRefresh={() => queryClient.invalidateQueries()}>
        {sectionControl}
        <ExamReadiness />
      </TabScreen>
    );
  }
  return (
    <CompetencyList
      note={describeCourseMonth(profile)}
      renderScreen={({ header, ...listProps }) => (
        <TabListScreen
          {...heading}
          {...listProps}
          header={
            <>
              {sectionControl}
              {header}
            </>
          }
        />
      )}
    />
  );
}
