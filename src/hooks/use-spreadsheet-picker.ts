import { useState } from 'react';

import type { LocalFile } from '@/lib/files/local-file';
import { pickDocument } from '@/lib/files/pick-file';
import { getTransferMessage } from '@/lib/files/transfer';
import { showErrorToast } from '@/lib/toast';

// Mail and chat apps label CSV files with many MIME types, and a filter would disable those files.
const ANY_FILE_TYPE = '*/*';

interface SpreadsheetPicker {
  file: LocalFile | null;
  /** Opens the system's picker. Cancelling keeps the current `file`. */
  chooseFile: () => Promise<void>;
}

export function useSpreadsheetPicker(): SpreadsheetPicker {
  const [file, setFile] = useState<LocalFile | null>(null);

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await pickDocument([ANY_FILE_TYPE]);
      if (pickedFile) setFile(pickedFile);
    } catch (error) {
      showErrorToast('Couldn’t open the file', getTransferMessage(error));
    }
  }

  return { file, chooseFile };
}
