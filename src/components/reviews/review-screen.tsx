import type { ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress';
import { QueryState } from '@/components/ui/query-state';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFeedbackPhrases } from '@/hooks/use-reviews';
import { isAccessDenied } from '@/lib/api/errors';

import { ReviewForm } from './review-form';
import { useReviewSession, type ReviewSessionOptions } from './use-review-session';

/** Reviews `entryId`, then each other entry of the queue that matches `filters`. */
export function ReviewScreen(options: ReviewSessionOptions): ReactNode {
  const { itemQuery, nextEntryId, progress, failures, isSaving, submitReview, openNextEntry } =
    useReviewSession(options);
  const item = itemQuery.data;
  const phrases = useFeedbackPhrases(item?.entry);

  const headerActions = (
    <>
      {progress && <Text variant="secondary">{`${progress.position} of ${progress.total}`}</Text>}
      {nextEntryId !== undefined && <Button variant="link" label="Skip" onPress={openNextEntry} />}
    </>
  );

  if (!item || isAccessDenied(itemQuery.error)) {
    return (
      <StackScreen title="Review" backButton="close" actions={headerActions}>
        <QueryState query={itemQuery} skeleton={<CardSkeleton cardCount={2} />}>
          {() => null}
        </QueryState>
      </StackScreen>
    );
  }

  return (
    <ReviewForm
      key={item.entry.id}
      item={item}
      phrases={phrases}
      hasNextEntry={nextEntryId !== undefined}
      isSaving={isSaving}
      headerActions={headerActions}
      onSubmit={submitReview}
    >
      {progress && (
        <ProgressBar label="Position in the queue" value={progress.position} max={progress.total} />
      )}
      {failures.map(({ entry, message }) =>
        entry.id === item.entry.id ? (
          <Banner key={entry.id} tone="destructive" message={`Not saved. ${message}`} />
        ) : (
          <Banner
            key={entry.id}
            tone="destructive"
            message={`Your review of “${entry.title}” was not saved.`}
            action={{ label: 'Open', onPress: () => options.onOpenEntry(entry.id) }}
          />
        ),
      )}
    </ReviewForm>
  );
}
