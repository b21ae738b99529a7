import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/navigation/stack-screen';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress';
import { QueryState } from '@/components/ui/query-state';
import { CardSkeleton, FormSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFeedbackPhrases } from '@/hooks/use-reviews';
import { isAccessDenied } from '@/lib/api/errors';
import { formatNumber } from '@/lib/text';

import { ReviewForm } from './review-form';
import {
  useReviewSession,
  type ReviewFailure,
  type ReviewSessionOptions,
} from './use-review-session';

function FailureBanner({
  failure: { entry, message },
  entryId,
  onOpenEntry,
}: { failure: ReviewFailure } & ReviewSessionOptions): ReactNode {
  if (entry.id === entryId) return <Banner tone="destructive" message={`Not saved. ${message}`} />;
  return (
    <Banner
      tone="destructive"
      message={`Your review of “${entry.title}” was not saved.`}
      action={{ label: 'Open', onPress: () => onOpenEntry(entry.id) }}
    />
  );
}

/** Reviews `entryId`, then each other entry of the queue that matches `filters`. */
export function ReviewScreen(options: ReviewSessionOptions): ReactNode {
  const {
    itemQuery,
    nextEntryId,
    progress,
    savedCount,
    failure,
    isSaving,
    submitReview,
    openNextEntry,
  } = useReviewSession(options);
  const item = itemQuery.data;
  const phrases = useFeedbackPhrases(item?.entry);

  const headerActions = (
    <View className="max-w-[60%] flex-row flex-wrap items-center justify-end gap-x-2">
      {savedCount > 0 && (
        <Badge tone="success" icon={Check} label={`${formatNumber(savedCount)} saved`} />
      )}
      {progress && (
        <Text
          aria-live="polite"
          variant="secondary"
        >{`${formatNumber(progress.position)} of ${formatNumber(progress.total)}`}</Text>
      )}
      {nextEntryId !== undefined && <Button variant="link" label="Skip" onPress={openNextEntry} />}
    </View>
  );

  if (!item || isAccessDenied(itemQuery.error)) {
    return (
      <StackScreen title="Review" backButton="close" actions={headerActions}>
        <QueryState
          query={itemQuery}
          skeleton={
            <>
              <CardSkeleton />
              <FormSkeleton />
            </>
          }
        >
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
      notice={failure && <FailureBanner failure={failure} {...options} />}
      onSubmit={submitReview}
    >
      {progress && (
        <ProgressBar label="Position in the queue" value={progress.position} max={progress.total} />
      )}
    </ReviewForm>
  );
}
