import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ExportActions } from '@/components/exports/export-actions';
import { RangeFields } from '@/components/exports/range-fields';
import { RecordsButton } from '@/components/exports/records-button';
import { ALL_SECTIONS, ContentSummary, SectionList } from '@/components/exports/section-list';
import { StackScreen } from '@/components/navigation/stack-screen';
import { UnsyncedBanner } from '@/components/sync/unsynced-banner';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { useExportPreview } from '@/hooks/use-exports';
import type { DateRange } from '@/lib/exports/ranges';

export default function ExportScreen(): ReactNode {
  const params = useLocalSearchParams<{ residentId?: string }>();
  const [range, setRange] = useState<DateRange>({});
  const [sections, setSections] = useState(ALL_SECTIONS);
  const selection = { resident_id: params.residentId, ...range };
  const query = useExportPreview(selection);

  return (
    <StackScreen
      title="Export logbook"
      subtitle={params.residentId && query.data?.resident_name}
      onRefresh={query.refetch}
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
            <ContentSummary preview={preview} sections={sections} />
            <SectionList preview={preview} sections={sections} onChange={setSections} />
            {!params.residentId && <RecordsButton />}
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
