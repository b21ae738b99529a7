import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportPreview } from '@/components/imports/import-preview';
import { MODULE_IMPORT_WORDING } from '@/components/modules/import-wording';
import { useModule } from '@/hooks/use-modules';
import { createModuleDatasetImport } from '@/lib/imports/operations';

export default function ModuleDatasetImportScreen(): ReactNode {
  const { specialtyId } = useLocalSearchParams<{ specialtyId: string }>();
  const specialtyName = useModule(specialtyId).data?.specialty.display_name ?? 'this specialty';
  return (
    <ImportPreview
      operation={createModuleDatasetImport(specialtyId)}
      wording={MODULE_IMPORT_WORDING}
      sourceName={`Countersign’s list for ${specialtyName}`}
    />
  );
}
