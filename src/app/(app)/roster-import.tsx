import type { ReactNode } from 'react';

import { ImportInstructions } from '@/components/imports/import-instructions';
import { ImportPreview } from '@/components/imports/import-preview';
import type { ImportWording } from '@/components/imports/import-summary';
import { RoleGuard } from '@/components/session/role-guard';
import { useSpreadsheetDownload } from '@/hooks/use-spreadsheet-download';
import { useSpreadsheetPicker } from '@/hooks/use-spreadsheet-picker';
import { getRosterTemplate } from '@/lib/api/generated/roster';
import { createRosterImport } from '@/lib/imports/operations';

const WORDING: ImportWording = {
  nouns: ['person', 'people'],
  completionMessage: 'Each new person gets an email that tells them how to set a password.',
};
const COLUMNS = {
  Everyone: ['Name', 'Email', 'Department'],
  Residents: ['Course', 'Batch', 'Admission date', 'Registration number'],
  Faculty: ['Designation'],
  Optional: ['Mobile', 'Guide email', 'Co-guide emails', 'Role'],
};

function RosterImport(): ReactNode {
  const { file, chooseFile } = useSpreadsheetPicker();
  const download = useSpreadsheetDownload('Countersign roster', getRosterTemplate);

  return file ? (
    <ImportPreview
      key={file.uri}
      operation={createRosterImport(file)}
      wording={WORDING}
      sourceName={file.name}
      onChooseFile={chooseFile}
    />
  ) : (
    <ImportInstructions
      title="Import roster"
      templateMessage="Add all your residents and faculty at once. Start from the template, or use the list that your office already keeps. Write HOD under Role for a head of department."
      templateAction={{
        label: 'Download template',
        loading: download.isPending,
        onPress: () => download.mutate(),
      }}
      columns={COLUMNS}
      confirmationMessage="You see each row’s result before anything is saved. Missing departments are created, and each new person gets an invitation by email."
      onChooseFile={chooseFile}
    />
  );
}

export default function RosterImportScreen(): ReactNode {
  return (
    <RoleGuard roles={['admin']}>
      <RosterImport />
    </RoleGuard>
  );
}
