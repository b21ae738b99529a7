import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DiscardDialog } from './confirm-dialog';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Turns the guard off. Call it after a successful save, just before navigating away. */
  disableGuard: () => void;
}

/** Asks before any navigation, Android Back and the iOS swipe included, drops unsaved input. */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): DiscardGuard {
  const [isDisabled, setIsDisabled] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(isDirty && !isDisabled, setBlockedNavigation);

  function disableGuard(): void {
    setIsDisabled(true);
    disablePrevention();
  }

  function discardChanges(): void {
    onDiscard?.();
    setIsDisabled(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  return {
    disableGuard,
    discardDialog: (
      <DiscardDialog
        open={blockedNavigation !== null}
        onConfirm={discardChanges}
        onCancel={() => setBlockedNavigation(null)}
      />
    ),
  };
}
