import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useAccount } from '@/hooks/use-account';
import { useReviewItem } from '@/hooks/use-review-queue';
import type { Entry } from '@/lib/api/generated/api.schemas';
import { getReviewPath } from '@/lib/reviews/filters';

import { FeedbackSheet } from './feedback-sheet';
import { ReopenSheet } from './reopen-sheet';

/** What a faculty member can do from an entry's detail screen. */
export function EntryReviewActions({ entry }: { entry: Entry }): ReactNode {
  const { role } = useAccount();
  const isSubmitted = entry.status === 'submitted';
  const { data: reviewItem } = useReviewItem(entry.id, { enabled: isSubmitted });
  const [openSheet, setOpenSheet] = useState<'feedback' | 'reopen' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="secondary"
        icon={MessageSquarePlus}
        label="Add feedback"
        disabled={entry.withdrawn_at !== null}
        onPress={() => setOpenSheet('feedback')}
        className="grow"
      />
      {isSubmitted && reviewItem?.can_decide && (
        <Button
          icon={ListChecks}
          label="Review"
          onPress={() => router.push(getReviewPath(entry.id, { residentId: entry.resident_id }))}
          className="grow"
        />
      )}
      {entry.status === 'verified' && role === 'hod' && (
        <Button
          variant="secondary"
          icon={LockOpen}
          label="Reopen"
          onPress={() => setOpenSheet('reopen')}
          className="grow"
        />
      )}
      {openSheet === 'feedback' && <FeedbackSheet entry={entry} onClose={closeSheet} />}
      {openSheet === 'reopen' && <ReopenSheet entry={entry} onClose={closeSheet} />}
    </View>
  );
}
