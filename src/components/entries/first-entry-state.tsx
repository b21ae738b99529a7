import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

import { NEW_ENTRY_ACTION } from './new-entry-action';

export function FirstEntryState(): ReactNode {
  return (
    <EmptyState
      icon={NotebookPen}
      title="No entries yet — add your first activity"
      message="Log a procedure, seminar or class in a few taps, even without a signal."
      action={NEW_ENTRY_ACTION}
    />
  );
}
