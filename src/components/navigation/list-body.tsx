import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, use, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroupItem } from '@/components/ui/list-group';
import { mergeClassNames } from '@/lib/class-names';

import { BodyInsetsContext } from './screen-frame';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

const COLUMN_CLASS_NAME = 'w-full max-w-content self-center px-4';

/** The part of an infinite query's result that loads further pages. */
interface Pagination {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface ListBodyProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Separates the recycling pools of a list that mixes labels and rows. */
  getItemType?: (item: Item) => string;
  /** `cards` puts 12 points between items, `grouped` draws one card, `plain` adds nothing. */
  layout?: 'cards' | 'grouped' | 'plain';
  /** Scrolls with the list, above the items. */
  header?: ReactNode;
  /** Shown below `header` while `items` is empty. */
  empty?: ReactNode;
  pagination?: Pagination;
  onRefresh?: RefreshHandler;
}

/** The button covers the cases in which scrolling loaded no page: an error, or a refetch. */
function NextPageFooter({ pagination }: { pagination: Pagination }): ReactNode {
  return (
    <Button
      variant="ghost"
      label="Load more"
      loading={pagination.isFetchingNextPage}
      onPress={() => pagination.fetchNextPage()}
      className="mt-2 self-center"
    />
  );
}

/**
 * In a browser, the rows of a covered screen have no height, so FlashList would mount them all.
 * Phones need no pause, and NativeWind's native styles would stop updating after one.
 */
function PauseWhileCovered({ children }: PropsWithChildren): ReactNode {
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isPaused ? 'hidden' : 'visible'}>{children}</Activity>;
}

/** The virtualised body of a screen, with infinite scroll. */
export function ListBody<Item>({
  items,
  getKey,
  renderItem,
  getItemType,
  layout = 'cards',
  header,
  empty,
  pagination,
  onRefresh,
}: ListBodyProps<Item>): ReactNode {
  const { paddingBottom } = use(BodyInsetsContext);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <PauseWhileCovered>
      <FlashList
        data={items}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={({ item, index }) => (
          <View className={mergeClassNames(COLUMN_CLASS_NAME, layout === 'cards' && 'pb-3')}>
            {layout === 'grouped' ? (
              <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
                {renderItem(item, index)}
              </ListGroupItem>
            ) : (
              renderItem(item, index)
            )}
          </View>
        )}
        ListHeaderComponent={
          <View
            className={mergeClassNames(
              COLUMN_CLASS_NAME,
              'gap-3 pt-1.5',
              Boolean(header) && 'pb-3',
            )}
          >
            {header}
          </View>
        }
        ListEmptyComponent={
          <View className={mergeClassNames(COLUMN_CLASS_NAME, 'gap-3')}>{empty}</View>
        }
        ListFooterComponent={
          pagination?.hasNextPage ? <NextPageFooter pagination={pagination} /> : null
        }
        onEndReached={() => {
          if (pagination?.hasNextPage && !pagination.isFetching) pagination.fetchNextPage();
        }}
        onEndReachedThreshold={1}
        // The default keeps the old first item in position, which hides an item added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        // In a browser `on-drag` blurs the search field whenever filtering changes the offset.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={{ paddingBottom }}
      />
    </PauseWhileCovered>
  );
}
