import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useThesisReviewQueue } from '@/hooks/use-thesis-items';
import { formatElapsedTime } from '@/lib/dates';
import { THESIS_CATEGORIES } from '@/lib/thesis/categories';

import { CategoryTile, ThesisStatusBadge } from './item-visuals';
import type { ItemSelection } from './thesis-split-view';

/** The items that await a decision, longest waiting first. It does not scroll by itself. */
export function ThesisReviewList({
  residentId,
  selectedId,
  onOpen,
}: ItemSelection & { residentId?: string }): ReactNode {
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
                  subtitle={`${item.resident_name} · ${THESIS_CATEGORIES[item.category].label}`}
                  leading={<CategoryTile category={item.category} />}
                  selected={item.id === selectedId}
                  onPress={() => onOpen(item.id)}
                >
                  <View className="flex-row flex-wrap items-center gap-2 pl-12">
                    <ThesisStatusBadge item={item} />
                    <Text variant="secondary">
                      Version {item.version} · {formatElapsedTime(item.uploaded_at)}
                    </Text>
                  </View>
                </ListRow>
              ))}
            </ListGroup>
            {query.hasNextPage && (
              <Button
                variant="ghost"
                label="Load more"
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
