import type { ReactNode } from 'react';

import { QueryState } from '@/components/ui/query-state';
import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import type { QueryResult } from '@/lib/api/query-result';

import { ThesisItemSections } from './thesis-item-sections';
import { ThesisSplitView, type ItemSelection } from './thesis-split-view';

interface ThesisItemBrowserProps {
  query: QueryResult<ThesisItem[]>;
  isListed?: (item: ThesisItem) => boolean;
  empty: ReactNode;
  renderScreen: (list: ReactNode) => ReactNode;
}

/** A resident's items by category, with the selected one beside them on a wide screen. */
export function ThesisItemBrowser({
  query,
  isListed,
  empty,
  renderScreen,
}: ThesisItemBrowserProps): ReactNode {
  const allItems = query.data ?? [];
  const items = isListed ? allItems.filter(isListed) : allItems;

  function renderItems(selection: ItemSelection): ReactNode {
    return items.length > 0 ? <ThesisItemSections items={items} {...selection} /> : empty;
  }

  return (
    <ThesisSplitView hasItems={items.length > 0}>
      {(selection) =>
        renderScreen(<QueryState query={query}>{() => renderItems(selection)}</QueryState>)
      }
    </ThesisSplitView>
  );
}
