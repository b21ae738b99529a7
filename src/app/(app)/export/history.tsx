import { useLocalSearchParams } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { ExportCard } from '@/components/exports/export-card';
import { goBack } from '@/components/navigation/go-back';
import { StackListScreen } from '@/components/navigation/stack-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { useExports } from '@/hooks/use-exports';
import { useResidentName } from '@/hooks/use-residents';

export default function ExportHistoryScreen(): ReactNode {
  const { residentId } = useLocalSearchParams<{ residentId?: string }>();
  const residentName = useResidentName(residentId);
  const query = useExports(residentId);
  return (
    <StackListScreen
      title="Past exports"
      subtitle={residentName}
      items={query.data ?? []}
      getKey={({ id }) => id}
      renderItem={(item) => <ExportCard key={item.id} logbookExport={item} />}
      pagination={query}
      onRefresh={query.refetch}
      empty={
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={QrCode}
              title="No exports yet"
              message="An examiner can scan each PDF’s QR code to check that it is genuine."
              action={{ label: 'Export the logbook', onPress: goBack }}
            />
          )}
        </QueryState>
      }
    />
  );
}
