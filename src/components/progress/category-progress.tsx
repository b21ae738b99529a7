import { memo, type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import type { ProgressSummary } from '@/lib/api/generated/api.schemas';
import { CATEGORY_LABELS } from '@/lib/competencies/labels';
import { formatNumber } from '@/lib/text';

import { CountProgress } from './count-progress';

export const CategoryProgress = memo(function CategoryProgress({
  summary,
}: {
  summary: ProgressSummary;
}): ReactNode {
  if (summary.categories.length === 0) {
    return (
      <Card>
        <Text tone="muted">The college hasn’t added competencies for this course yet.</Text>
      </Card>
    );
  }
  return (
    <ListGroup>
      {summary.categories.map((count) => (
        <CountProgress
          key={count.category}
          title={CATEGORY_LABELS[count.category]}
          count={count}
          countText={`${formatNumber(count.achieved)} of ${formatNumber(count.required)}`}
        />
      ))}
    </ListGroup>
  );
});
