import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useWideLayout } from '@/hooks/use-wide-layout';

interface DetailSelection {
  /** The item shown beside the list. Always null on a phone. */
  selectedId: string | null;
  openDetail: (id: string) => void;
  closeDetail: () => void;
}

/**
 * Opens an item in a SplitView's detail pane, or on a phone as the route `getPath(id)`.
 * The route parameter `paramName` holds the selection, so a reload or a copied link keeps it.
 */
export function useDetailSelection(
  paramName: string,
  getPath: (id: string) => string,
): DetailSelection {
  const isWide = useWideLayout();
  const selectedId = useLocalSearchParams<Record<string, string>>()[paramName];
  const openDetail = useCallback(
    (id: string) => (isWide ? router.setParams({ [paramName]: id }) : router.push(getPath(id))),
    [isWide, paramName, getPath],
  );
  return {
    selectedId: isWide && selectedId ? selectedId : null,
    openDetail,
    closeDetail: () => router.setParams({ [paramName]: undefined }),
  };
}
