import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { ReviewAction } from '@/hooks/use-thesis-review';
import type { ThesisItemDetail } from '@/lib/api/generated/api.schemas';

import { ThesisReviewSheet } from './thesis-review-sheet';

interface ThesisReviewActionsProps {
  item: ThesisItemDetail;
  openedVersion?: number;
}

export function ThesisReviewActions({ item, openedVersion }: ThesisReviewActionsProps): ReactNode {
  const [action, setAction] = useState<ReviewAction | null>(null);
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant={item.can_decide ? 'secondary' : 'primary'}
          icon={item.can_decide ? undefined : MessageSquare}
          label="Comment"
          onPress={() => setAction('comment')}
          className="grow"
        />
        {item.can_decide && item.status !== 'revise' && (
          <Button
            variant="secondary"
            tone="warning"
            label="Return"
            onPress={() => setAction('revise')}
            className="grow"
          />
        )}
        {item.can_decide && item.status !== 'accepted' && (
          <Button
            icon={Check}
            label="Accept"
            onPress={() => setAction('accept')}
            className="grow"
          />
        )}
      </View>
      {action && (
        <ThesisReviewSheet
          item={item}
          action={action}
          openedVersion={openedVersion}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
