import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useThesisFeedback } from '@/hooks/use-thesis-items';
import type { Feedback, ThesisItem } from '@/lib/api/generated/api.schemas';
import { formatTimestamp } from '@/lib/dates';

import { STATUS_BADGES } from './item-visuals';

function ThesisFeedbackCard({ feedback }: { feedback: Feedback }): ReactNode {
  return (
    <Card>
      <RowContent
        title={feedback.faculty_name}
        subtitle={`${feedback.faculty_role_label} · on version ${feedback.thesis_version}`}
        leading={<Avatar name={feedback.faculty_name} />}
        trailing={
          feedback.thesis_decision && <Badge {...STATUS_BADGES[feedback.thesis_decision]} />
        }
      />
      {feedback.comment ? <Text selectable>{feedback.comment}</Text> : null}
      <Text variant="caption">{formatTimestamp(feedback.created_at)}</Text>
    </Card>
  );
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
