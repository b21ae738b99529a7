import type { ReactNode } from 'react';

import { TabListScreen } from '@/components/navigation/tab-screen';
import { CompetencyList } from '@/components/progress/competency-list';
import { useResidentProfile } from '@/hooks/use-account';
import { describeCourseMonth } from '@/lib/competencies/progress';

export default function ProgressScreen(): ReactNode {
  const profile = useResidentProfile();
  const heading = { title: 'Progress', eyebrow: profile.specialty.display_name };
  return (
    <CompetencyList
      note={describeCourseMonth(profile)}
      renderScreen={(listProps) => <TabListScreen {...heading} {...listProps} />}
    />
  );
}
