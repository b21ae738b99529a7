import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroupItem } from '@/components/ui/list-group';
import { mergeClassNames } from '@/lib/class-names';
import { MAX_CONTENT_WIDTH } from '@/lib/theme/tokens';

import { ListCell } from './list-cell';
import { BodyInsetsContext } from './screen-frame';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: 16,
} as const;
/** FlashList's default on a phone. Its default in a browser is twice this. */
const DRAW_DISTANCE = 250;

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
  'use memo';
  const { isFetchingNextPage, fetchNextPage } = pagination;
  return (
    <Button
      variant="ghost"
      label="Load more"
      loading={isFetchingNextPage}
      onPress={fetchNextPage}
      className="mt-2 self-center"
    />
  );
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
  'use memo';
  const { paddingBottom } = use(BodyInsetsContext);
  const refreshControl = useRefreshControl(onRefresh);
  const lastIndex = items.length - 1;

  function renderCell(item: Item, index: number): ReactElement {
    const content = renderItem(item, index);
    if (layout === 'plain') return <>{content}</>;
    if (layout === 'cards') return <View className="pb-3">{content}</View>;
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === lastIndex}>
        {content}
      </ListGroupItem>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      CellRendererComponent={Platform.OS === 'web' ? ListCell : undefined}
      renderItem={({ item, index }) => renderCell(item, index)}
      ListHeaderComponent={
        <View className={mergeClassNames('gap-3 pt-1.5', Boolean(header) && 'pb-3')}>{header}</View>
      }
      ListEmptyComponent={<View className="gap-3">{empty}</View>}
      ListFooterComponent={
        pagination?.hasNextPage ? <NextPageFooter pagination={pagination} /> : null
      }
      onEndReached={() => {
        if (pagination?.hasNextPage && !pagination.isFetching) pagination.fetchNextPage();
      }}
      onEndReachedThreshold={1}
      drawDistance={DRAW_DISTANCE}
      // The default keeps the old first item in position, which hides an item added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // In a browser `on-drag` blurs the search field whenever filtering changes the offset.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={{ ...COLUMN_STYLE, paddingBottom }}
    />
  );
}
