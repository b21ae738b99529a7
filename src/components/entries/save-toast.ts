import { onlineManager } from '@tanstack/react-query';

import type { SaveOutcome } from '@/lib/sync/entry-writes';
import { formatNumber } from '@/lib/text';
import { showInfoToast, showSuccessToast } from '@/lib/toast';

export function showSaveToast(outcome: SaveOutcome, entryCount = 1): void {
  if (outcome === 'awaiting_link') {
    showInfoToast(
      'Awaiting faculty link.',
      'Kept as a draft. Submit it once your guide is linked.',
    );
    return;
  }
  const subject = entryCount === 1 ? 'Entry' : `${formatNumber(entryCount)} entries`;
  if (onlineManager.isOnline()) {
    showSuccessToast(`${subject} ${outcome}`);
  } else {
    const nextStep = outcome === 'submitted' ? 'Goes to your guide' : 'Syncs';
    showSuccessToast(`${subject} saved on this device`, `${nextStep} once online.`);
  }
}
