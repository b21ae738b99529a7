import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { SplitView } from '@/components/navigation/split-view';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';

import { ThesisItemScreen } from './thesis-item-screen';

const PLACEHOLDER = {
  icon: FileText,
  title: 'Choose an item',
  message: 'Its versions and feedback open here.',
};

export interface ItemSelection {
  selectedId: string | null;
  onOpen: (itemId: string) => void;
}

interface ThesisSplitViewProps {
  hasItems: boolean;
  children: (selection: ItemSelection) => ReactNode;
}

/** A screen that lists items, with the selected one beside it when the window is wide. */
export function ThesisSplitView({ hasItems, children }: ThesisSplitViewProps): ReactNode {
  const { selectedId, openDetail, closeDetail } = useDetailSelection(
    'openItem',
    (id) => `/thesis-items/${id}`,
  );
  return (
    <SplitView
      hasItems={hasItems}
      placeholder={PLACEHOLDER}
      list={children({ selectedId, onOpen: openDetail })}
      detail={
        selectedId && (
          <ThesisItemScreen key={selectedId} itemId={selectedId} onDeleted={closeDetail} />
        )
      }
    />
  );
}
