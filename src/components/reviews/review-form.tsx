import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AttachmentPreview } from '@/components/attachments/attachment-preview';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Button } from '@/components/ui/button';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { SCORE_OPTIONS } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { HAS_KEYBOARD_SHORTCUTS, useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import { useOnline } from '@/hooks/use-online';
import type { Review } from '@/hooks/use-reviews';
import { useWideLayout } from '@/hooks/use-wide-layout';
import type { FeedbackPhrases, ReviewItem } from '@/lib/api/generated/api.schemas';

import { EntryThread } from './entry-thread';
import { FeedbackFields, PhraseField, ScoreField } from './feedback-fields';
import { ReviewCard } from './review-card';
import { useReviewForm } from './use-review-form';

interface ReviewFormProps {
  item: ReviewItem;
  phrases: FeedbackPhrases;
  hasNextEntry: boolean;
  isSaving: boolean;
  headerActions: ReactNode;
  /** Shown above the buttons. */
  notice: ReactNode;
  onSubmit: (review: Review) => Promise<void>;
  /** Shown above the entry. */
  children: ReactNode;
}

/** The review of one entry. It offers feedback alone to a co-guide, and once an entry is decided. */
export function ReviewForm({
  item,
  phrases,
  hasNextEntry,
  isSaving,
  headerActions,
  notice,
  onSubmit,
  children,
}: ReviewFormProps): ReactNode {
  const { entry } = item;
  const canDecide = item.can_decide && entry.status === 'submitted';
  const isOnline = useOnline();
  const isWide = useWideLayout();
  const [isReturnSheetOpen, setReturnSheetOpen] = useState(false);
  const { control, setScore, submitAction } = useReviewForm(entry, (review) => {
    setReturnSheetOpen(false);
    return onSubmit(review);
  });

  useKeyboardShortcuts({
    ...Object.fromEntries(SCORE_OPTIONS.map(({ value }) => [value, () => setScore(value)])),
    ...(canDecide &&
      isOnline && { v: () => submitAction('verify'), r: () => setReturnSheetOpen(true) }),
  });

  const decisionControls = (
    <>
      <ScoreField control={control} />
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          icon={Undo2}
          label="Return"
          disabled={!isOnline || isSaving}
          onPress={() => setReturnSheetOpen(true)}
        />
        <Button
          icon={BadgeCheck}
          label={hasNextEntry ? 'Verify and next' : 'Verify'}
          disabled={!isOnline}
          loading={isSaving}
          onPress={() => submitAction('verify')}
          className="flex-1"
        />
      </View>
      {HAS_KEYBOARD_SHORTCUTS && isWide && (
        <Text variant="caption" className="text-center">
          Press 1 to 5 to score, V to verify and R to return
        </Text>
      )}
    </>
  );
  const feedbackButton = (
    <Button
      icon={Send}
      label="Send feedback"
      disabled={!isOnline || entry.withdrawn_at !== null}
      loading={isSaving}
      onPress={() => submitAction('feedback')}
    />
  );

  return (
    <StackScreen
      title="Review"
      backButton="close"
      actions={headerActions}
      footer={
        <>
          {isOnline ? notice : <OfflineNotice feature="Verification" />}
          {canDecide ? decisionControls : feedbackButton}
        </>
      }
    >
      {children}
      <ReviewCard item={item} />
      <AttachmentPreview entry={entry} />
      <FeedbackFields control={control} phrases={phrases} hidesScore={canDecide} />
      {!canDecide && (
        <PhraseField control={control} name="comment" label="Comment" placeholder="Anything else" />
      )}
      <EntryThread entryId={entry.id} />
      <Sheet
        open={isReturnSheetOpen && canDecide}
        title="Return with a comment"
        subtitle={`${entry.resident_name} can then edit and resubmit it.`}
        onClose={() => setReturnSheetOpen(false)}
        footer={
          <>
            <OfflineNotice feature="Verification" />
            <Button
              icon={Undo2}
              label="Return entry"
              disabled={!isOnline}
              onPress={() => submitAction('return')}
            />
          </>
        }
      >
        <PhraseField
          control={control}
          phrases={phrases}
          name="comment"
          label="Comment"
          placeholder="What should change"
          autoFocus
        />
      </Sheet>
    </StackScreen>
  );
}
