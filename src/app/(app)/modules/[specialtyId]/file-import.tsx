import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ImportInstructions } from '@/components/imports/import-instructions';
import { ImportPreview } from '@/components/imports/import-preview';
import { MODULE_IMPORT_WORDING } from '@/components/modules/import-wording';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { useModule } from '@/hooks/use-modules';
import { useSpreadsheetDownload } from '@/hooks/use-spreadsheet-download';
import { useSpreadsheetPicker } from '@/hooks/use-spreadsheet-picker';
import { exportModule } from '@/lib/api/generated/modules';
import { createModuleFileImport } from '@/lib/imports/operations';
import { countRows } from '@/lib/imports/report';

const COLUMNS = {
  Required: ['Title'],
  'At least one count': ['Observed', 'Assisted', 'Performed', 'Sessions'],
  Optional: ['Code', 'Category', 'Active'],
};

export default function ModuleFileImportScreen(): ReactNode {
  const { specialtyId } = useLocalSearchParams<{ specialtyId: string }>();
  const specialtyName = useModule(specialtyId).data?.specialty.display_name ?? 'specialty';
  const { file, chooseFile } = useSpreadsheetPicker();
  const [replacesEdits, setReplacesEdits] = useState(false);
  const download = useSpreadsheetDownload(`${specialtyName} module`, (config) =>
    exportModule(specialtyId, config),
  );

  return file ? (
    <ImportPreview
      key={file.uri}
      operation={createModuleFileImport(specialtyId, file, replacesEdits)}
      wording={MODULE_IMPORT_WORDING}
      sourceName={file.name}
      onChooseFile={chooseFile}
      renderOption={(report) =>
        (replacesEdits || countRows(report, 'kept') > 0) && (
          <CheckboxRow
            title="Replace edits made in the app"
            subtitle="Use the file’s values for those items too."
            checked={replacesEdits}
            onChange={setReplacesEdits}
          />
        )
      }
    />
  ) : (
    <ImportInstructions
      title="Import items"
      templateMessage={`Export the ${specialtyName} module and change its counts in Excel, or use the department’s own list.`}
      templateAction={{
        label: 'Export module',
        loading: download.isPending,
        onPress: () => download.mutate(),
      }}
      columns={COLUMNS}
      confirmationMessage="You see each row’s result before anything is saved. Items that are not in the file stay as they are."
      onChooseFile={chooseFile}
    />
  );
}
