import { router } from 'expo-router';
import { useState } from 'react';

import { useWideLayout } from '@/hooks/use-wide-layout';

interface DetailSelection {
  /** The item shown beside the list. Always null on a phone. */
  selectedId: string | null;
  openDetail: (id: string) => void;
  closeDetail: () => void;
}

/** Opens an item in a SplitView's detail pane, or on a phone as the route `getPath(id)`. */
export function useDetailSelection(getPath: (id: string) => string): DetailSelection {
  const isWide = useWideLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return {
    selectedId: isWide ? selectedId : null,
    openDetail: (id) => (isWide ? setSelectedId(id) : router.push(getPath(id))),
    closeDetail: () => setSelectedId(null),
  };
}
