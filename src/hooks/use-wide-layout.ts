import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { create } from 'zustand';

const MIN_WINDOW_WIDTH = 768;
/** A phone on its side is wide enough for two panes, but not high enough. */
const MIN_SCREEN_SIDE = 500;

function hasRoomForPanes(): boolean {
  return (
    Dimensions.get('window').width >= MIN_WINDOW_WIDTH &&
    Math.min(Dimensions.get('screen').width, Dimensions.get('screen').height) >= MIN_SCREEN_SIDE
  );
}

const useLayoutStore = create(() => ({ isWide: hasRoomForPanes() }));
let lockCount = 0;

function updateLayout(): void {
  useLayoutStore.setState(({ isWide }) => ({
    isWide: hasRoomForPanes() || (isWide && lockCount > 0),
  }));
}

Dimensions.addEventListener('change', updateLayout);

/** Returns whether the app shows the side rail, and a list beside its detail. */
export function useWideLayout(): boolean {
  return useLayoutStore((state) => state.isWide);
}

/**
 * Keeps the wide layout through a rotation or resize while `isLocked`. The narrow layout has no
 * detail pane, so it would unmount a form that is in one.
 */
export function useWideLayoutLock(isLocked: boolean): void {
  useEffect(() => {
    if (!isLocked) return;
    lockCount += 1;
    return () => {
      lockCount -= 1;
      updateLayout();
    };
  }, [isLocked]);
}
