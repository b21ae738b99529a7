import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TabListScreen } from '@/components/navigation/tab-screen';
import { CompetencyList } from '@/components/progress/competency-list';
import { ReadinessTab } from '@/components/readiness/readiness-tab';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useResidentProfile } from '@/hooks/use-account';
import { describeCourseMonth } from '@/lib/competencies/progress';

const SECTIONS = [
  { value: 'competencies', label: 'Competencies' },
  { value: 'readiness', label: 'Exam readiness' },
];

export default function ProgressScreen(): ReactNode {
  const profile = useResidentProfile();
  const section = useLocalSearchParams().segment === 'readiness' ? 'readiness' : 'competencies';
  const heading = { title: 'Progress', eyebrow: profile.specialty.display_name };
  const sectionControl = (
    <SegmentedControl
      label="Section"
      options={SECTIONS}
      value={section}
      onChange={(segment) => router.setParams({ segment })}
    />
  );

  if (section === 'readiness') return <ReadinessTab {...heading} header={sectionControl} />;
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
