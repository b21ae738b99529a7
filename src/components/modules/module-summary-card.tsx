import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Library from 'lucide-react-native/icons/library';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSpreadsheetDownload } from '@/hooks/use-spreadsheet-download';
import type { Module } from '@/lib/api/generated/api.schemas';
import { exportModule } from '@/lib/api/generated/modules';
import { countActiveItems, getTotalCount, isStarterList } from '@/lib/modules/items';
import { formatCount } from '@/lib/text';

import { CountSourceBar, CountSourceLegend } from './count-sources';

/** Shows where the module's counts come from, with its import and export actions. */
export function ModuleSummaryCard({ specialty, items }: Module): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const download = useSpreadsheetDownload(`${specialty.display_name} module`, (config) =>
    exportModule(specialty.id, config),
  );
  const counts = countActiveItems(items);
  const totalCount = getTotalCount(counts);

  function openImport(route: 'dataset-import' | 'file-import'): void {
    setIsSheetOpen(false);
    router.push(`/modules/${specialty.id}/${route}`);
  }

  return (
    <Card>
      <Text variant="section">{formatCount(totalCount, 'active item')}</Text>
      {totalCount > 0 && <CountSourceBar counts={counts} />}
      {totalCount > 0 && <CountSourceLegend counts={counts} />}
      {isStarterList(counts) && (
        <Banner
          tone="warning"
          message="This is a starter list, not the national curriculum. Ask the department to check it."
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          size="small"
          label="Import"
          icon={Upload}
          onPress={() => setIsSheetOpen(true)}
          className="grow"
        />
        <Button
          variant="secondary"
          size="small"
          label="Export"
          icon={Download}
          loading={download.isPending}
          onPress={() => download.mutate()}
          className="grow"
        />
      </View>
      <Sheet
        open={isSheetOpen}
        title="Import items"
        subtitle="Your edits and residents’ progress are kept."
        onClose={() => setIsSheetOpen(false)}
      >
        <ListGroup>
          <SettingsRow
            icon={Library}
            tone="academic"
            title="From the curriculum"
            subtitle="The list that comes with Countersign"
            onPress={() => openImport('dataset-import')}
          />
          <SettingsRow
            icon={FileSpreadsheet}
            tone="success"
            title="From a spreadsheet"
            subtitle="Your department’s Excel or CSV file"
            onPress={() => openImport('file-import')}
          />
        </ListGroup>
      </Sheet>
    </Card>
  );
}
