import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { SplitView } from '@/components/navigation/split-view';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { QueryState, type QueryResult } from '@/components/ui/query-state';
import type { ThesisItem } from '@/lib/api/generated/api.schemas';

import { ThesisItemScreen } from './thesis-item-screen';
import { ThesisItemSections } from './thesis-item-sections';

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
  const { selectedId, openDetail, closeDetail } = useDetailSelection((id) => `/thesis-items/${id}`);

  function renderItems(allItems: ThesisItem[]): ReactNode {
    const items = isListed ? allItems.filter(isListed) : allItems;
    if (items.length === 0) return empty;
    return <ThesisItemSections items={items} selectedId={selectedId} onOpen={openDetail} />;
  }

  return (
    <SplitView
      placeholder={{
        icon: FileText,
        title: 'Choose an item',
        message: 'Its versions and feedback appear here.',
      }}
      list={renderScreen(<QueryState query={query}>{renderItems}</QueryState>)}
      detail={
        selectedId && (
          <ThesisItemScreen key={selectedId} itemId={selectedId} onDeleted={closeDetail} />
        )
      }
    />
  );
}
