import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { fetchReviewQueueEntries, useReviewQueue } from '@/hooks/use-review-queue';
import type { ReviewQueueFilters } from '@/lib/reviews/filters';
import { formatCount } from '@/lib/text';
import { showErrorToast, showInfoToast } from '@/lib/toast';

import { MAX_SELECTION_SIZE, type EntrySelection } from './use-entry-selection';

interface SelectAllButtonProps {
  filters: ReviewQueueFilters;
  selection: EntrySelection;
}

/** Selects the whole filtered queue, including the pages that the list has not loaded. */
export function SelectAllButton({ filters, selection }: SelectAllButtonProps): ReactNode {
  const { data: items = [], hasNextPage } = useReviewQueue(filters);
  const listedEntries = items.map((item) => item.entry);
  const { mutate: loadEntries, isPending } = useMutation({
    meta: { isLocal: true },
    mutationFn: () => fetchReviewQueueEntries(filters, MAX_SELECTION_SIZE),
    onError: (error) => showErrorToast(error.message),
  });

  function selectAll(): void {
    if (!hasNextPage) return selection.replaceSelection(listedEntries);
    loadEntries(undefined, {
      onSuccess: (entries) => {
        // The listed entries come last, so that they keep the revisions shown on the screen.
        selection.replaceSelection([...entries, ...listedEntries]);
        if (entries.length < MAX_SELECTION_SIZE) return;
        showInfoToast(
          `Selected the oldest ${formatCount(entries.length, 'entry', 'entries')}`,
          'That is the most you can verify at once.',
        );
      },
    });
  }

  if (listedEntries.every(selection.isSelected)) {
    return (
      <Button variant="link" label="Select none" onPress={() => selection.replaceSelection([])} />
    );
  }
  return <Button variant="link" label="Select all" loading={isPending} onPress={selectAll} />;
}
