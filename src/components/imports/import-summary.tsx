import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { GradientCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ImportReport } from '@/lib/api/generated/api.schemas';
import { countRows } from '@/lib/imports/report';
import { formatCount } from '@/lib/text';

import { CollegeChanges } from './college-changes';

export interface ImportWording {
  /** The singular and plural of what one row imports. */
  nouns: [string, string];
  /** What happens next, shown after the import. */
  completionMessage: string;
}

interface ImportSummaryProps {
  report: ImportReport;
  wording: ImportWording;
}

export function ImportCompletion({ report, wording }: ImportSummaryProps): ReactNode {
  const title = `${formatCount(countRows(report, 'added', 'updated'), ...wording.nouns)} imported`;
  useAnnouncement(title);
  return (
    <GradientCard className="flex-row items-center gap-3.5">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-white/20">
        <Icon icon={CircleCheckBig} tone="white" size={28} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text role="heading" aria-level={2} aria-live="polite" variant="heading" tone="white">
          {title}
        </Text>
        <Text tone="white">{wording.completionMessage}</Text>
      </View>
    </GradientCard>
  );
}

export function ImportNotices({ report }: { report: ImportReport }): ReactNode {
  const errorCount = countRows(report, 'error');
  const errorText = formatCount(errorCount, 'row has an error and is', 'rows have errors and are');
  return (
    <>
      {errorCount > 0 && (
        <Banner
          tone="destructive"
          message={`${errorText} left out. Correct the file and import it again; nothing is added twice.`}
        />
      )}
      {report.notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
      <CollegeChanges report={report} />
    </>
  );
}
