import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { useThesisReviewQueue } from '@/hooks/use-thesis-items';
import { formatElapsedTime } from '@/lib/dates';
import { THESIS_CATEGORIES } from '@/lib/thesis/categories';

import { CategoryTile, ThesisStatusBadge } from './item-visuals';

/** The items that await a decision, longest waiting first. It does not scroll by itself. */
export function ThesisReviewList({ residentId }: { residentId?: string }): ReactNode {
  const query = useThesisReviewQueue(residentId);
  return (
    <QueryState query={query}>
      {(items) =>
        items.length === 0 ? (
          <EmptyState
            icon={GraduationCap}
            tone="academic"
            title="Nothing to review."
            message="Thesis documents and certificates appear here when your residents upload them."
          />
        ) : (
          <View className="gap-3">
            <ListGroup>
              {items.map((item) => (
                <ListRow
                  key={item.id}
                  title={item.title}
                  subtitle={`${item.resident_name}\n${THESIS_CATEGORIES[item.category].label} · ${formatElapsedTime(item.uploaded_at)}`}
                  leading={<CategoryTile category={item.category} />}
                  trailing={<ThesisStatusBadge item={item} />}
                  onPress={() => router.push(`/thesis-items/${item.id}`)}
                />
              ))}
            </ListGroup>
            {query.hasNextPage && (
              <Button
                variant="ghost"
                label="Show more"
                loading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </View>
        )
      }
    </QueryState>
  );
}
