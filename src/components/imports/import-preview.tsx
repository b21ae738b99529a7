import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';

import { StackListScreen } from '@/components/navigation/stack-screen';
import { Button } from '@/components/ui/button';
import { FilterChips } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { useImport } from '@/hooks/use-import';
import { ApiError } from '@/lib/api/errors';
import type { ImportOutcome, ImportReport } from '@/lib/api/generated/api.schemas';
import { FileError } from '@/lib/files/local-file';
import type { ImportOperation } from '@/lib/imports/operations';
import { countRows, IMPORT_OUTCOMES, selectRows } from '@/lib/imports/report';

import { ImportFooter } from './import-footer';
import { ImportResultRow, OUTCOME_BADGES } from './import-row';
import { ImportCompletion, ImportNotices, type ImportWording } from './import-summary';

interface ImportPreviewProps {
  operation: ImportOperation;
  wording: ImportWording;
  sourceName: string;
  onChooseFile?: () => void;
  /** Returns a row with a choice that changes `operation`. */
  renderOption?: (report: ImportReport) => ReactNode;
}

function isFileProblem(error: Error): boolean {
  return error instanceof FileError || (error instanceof ApiError && 'file' in error.fields);
}

function describePreview(report: ImportReport | undefined): string {
  const isUpToDate = report && countRows(report, 'added', 'updated', 'error') === 0;
  return isUpToDate ? 'Already up to date' : 'Nothing is saved yet';
}

function getFilterOptions(report: ImportReport) {
  const outcomeOptions = IMPORT_OUTCOMES.map((outcome) => ({
    value: outcome,
    label: OUTCOME_BADGES[outcome].label,
    count: countRows(report, outcome),
  }));
  return [
    { value: null, label: 'All', count: report.rows.length },
    ...outcomeOptions.filter(({ count }) => count > 0),
  ];
}

/** Shows what `operation` will do with each row, confirms it, then shows what it did. */
export function ImportPreview({
  operation,
  wording,
  sourceName,
  onChooseFile,
  renderOption,
}: ImportPreviewProps): ReactNode {
  const { preview, confirmation } = useImport(operation);
  const [chosenOutcome, setChosenOutcome] = useState<ImportOutcome | null>(null);
  const report = confirmation.data ?? preview.data;
  // A new report can lack the chosen outcome, and then has no chip for it.
  const outcome =
    report && chosenOutcome && countRows(report, chosenOutcome) > 0 ? chosenOutcome : null;

  const source = (
    <ListGroup>
      <ListRow
        title={sourceName}
        subtitle={preview.isFetching ? 'Checking every row…' : describePreview(report)}
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
        action={
          onChooseFile && (
            <Button
              variant="secondary"
              size="small"
              label="Change"
              accessibilityLabel="Change file"
              disabled={confirmation.isPending}
              onPress={onChooseFile}
            />
          )
        }
      />
      {report && !confirmation.isPending && renderOption?.(report)}
    </ListGroup>
  );

  return (
    <StackListScreen
      title={confirmation.isSuccess ? 'Import result' : 'Check the import'}
      backButton="close"
      layout="grouped"
      header={
        <>
          {confirmation.data ? (
            <ImportCompletion report={confirmation.data} wording={wording} />
          ) : (
            source
          )}
          {report && <ImportNotices report={report} />}
          {report && (
            <FilterChips
              label="Result"
              options={getFilterOptions(report)}
              value={outcome}
              onChange={setChosenOutcome}
            />
          )}
        </>
      }
      items={report ? selectRows(report, outcome) : []}
      getKey={(row) => row.location || row.detail}
      renderItem={(row) => <ImportResultRow row={row} />}
      empty={
        preview.error && isFileProblem(preview.error) ? (
          <EmptyState
            icon={FileX}
            tone="destructive"
            title="Couldn’t read this file"
            message={preview.error.message}
            action={onChooseFile && { label: 'Choose another file', onPress: onChooseFile }}
          />
        ) : (
          <QueryState query={preview}>{() => null}</QueryState>
        )
      }
      footer={
        report && <ImportFooter report={report} wording={wording} confirmation={confirmation} />
      }
    />
  );
}
