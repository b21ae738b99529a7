import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ExportActions } from '@/components/exports/export-actions';
import {
  ALL_SECTIONS,
  ContentSummary,
  ExportSectionPicker,
} from '@/components/exports/export-sections';
import { RangeFields } from '@/components/exports/range-fields';
import { RecordsButton } from '@/components/exports/records-button';
import { StackScreen } from '@/components/navigation/stack-screen';
import { UnsyncedBanner } from '@/components/sync/unsynced-banner';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useExportPreview } from '@/hooks/use-exports';
import type { DateRange } from '@/lib/exports/ranges';

export default function ExportScreen(): ReactNode {
  const params = useLocalSearchParams<{ residentId?: string }>();
  const [range, setRange] = useState<DateRange>({});
  const [sections, setSections] = useState(ALL_SECTIONS);
  const selection = { resident_id: params.residentId, ...range };
  // The controls use the whole course's preview, so they stay if that of a period fails.
  const query = useExportPreview({ resident_id: params.residentId });
  const periodQuery = useExportPreview(selection);
  // The previous period's counts are shown only while their replacement is on its way.
  const periodPreview =
    periodQuery.isPlaceholderData && periodQuery.isPaused ? undefined : periodQuery.data;

  return (
    <StackScreen
      title="Export logbook"
      subtitle={params.residentId && query.data?.resident_name}
      onRefresh={periodQuery.refetch}
      actions={
        <Button
          variant="link"
          label="Past exports"
          onPress={() => router.push({ pathname: '/export/history', params })}
        />
      }
      footer={
        query.data && (
          <ExportActions
            residentName={query.data.resident_name}
            options={{ ...selection, sections }}
          />
        )
      }
    >
      <QueryState query={query}>
        {(preview) => (
          <>
            {!params.residentId && <UnsyncedBanner />}
            <RangeFields preview={preview} range={range} onChange={setRange} />
            <QueryState
              query={{ ...periodQuery, data: periodPreview }}
              skeleton={<Skeleton className="h-11 rounded-field" />}
            >
              {(data) => <ContentSummary preview={data} sections={sections} />}
            </QueryState>
            <ExportSectionPicker
              counts={periodPreview?.section_counts}
              sections={sections}
              onChange={setSections}
            />
            {!params.residentId && <RecordsButton />}
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
