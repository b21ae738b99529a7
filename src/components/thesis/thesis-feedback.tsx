import type { ReactNode } from 'react';

import { FeedbackCard } from '@/components/reviews/feedback-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useThesisFeedback } from '@/hooks/use-thesis-items';
import type { Feedback, ThesisItem, ThesisStatus } from '@/lib/api/generated/api.schemas';
import type { Tone } from '@/lib/theme/tones';

const COMMENT_WORDING = { verb: 'commented on', tone: 'primary' } as const;
const DECISION_WORDING: Partial<Record<ThesisStatus, { verb: string; tone: Tone }>> = {
  accepted: { verb: 'accepted', tone: 'success' },
  revise: { verb: 'asked for a revision of', tone: 'warning' },
};

function ThesisFeedbackCard({ feedback }: { feedback: Feedback }): ReactNode {
  const { thesis_decision: decision, thesis_version: version } = feedback;
  const { verb, tone } = (decision && DECISION_WORDING[decision]) ?? COMMENT_WORDING;
  return <FeedbackCard feedback={feedback} verb={`${verb} version ${version}`} tone={tone} />;
}

/** The feedback of all faculty on all versions of `item`, newest first. */
export function ThesisFeedback({ item }: { item: ThesisItem }): ReactNode {
  const query = useThesisFeedback(item);
  return (
    <QueryState query={query} skeleton={<CardSkeleton cardCount={1} />}>
      {(thread) => (
        <>
          {thread.length === 0 && (
            <Card>
              <Text tone="muted">
                No feedback yet. Comments from the guide, co-guides and head of department appear
                here.
              </Text>
            </Card>
          )}
          {thread.map((feedback) => (
            <ThesisFeedbackCard key={feedback.id} feedback={feedback} />
          ))}
          {query.hasNextPage && (
            <Button
              variant="ghost"
              label="Show earlier feedback"
              loading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
