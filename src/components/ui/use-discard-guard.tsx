import { usePreventRemove } from 'expo-router';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';

import { useWideLayoutLock } from '@/hooks/use-wide-layout';

import { DiscardDialog } from './confirm-dialog';

interface GuardHandle {
  /** Turns the guard off. Call it after a successful save, just before navigating away. */
  disableGuard: () => void;
}

interface DiscardGuardProps {
  ref: Ref<GuardHandle>;
  isDirty: boolean;
  onDiscard?: () => void;
}

/** Holds the guard's state, so that disabling it does not render the form that is closing. */
function DiscardGuard({ ref, isDirty, onDiscard }: DiscardGuardProps): ReactNode {
  const [isDisabled, setIsDisabled] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const isActive = isDirty && !isDisabled;
  const disablePrevention = usePreventRemove(isActive, setBlockedNavigation);
  useWideLayoutLock(isActive);

  useImperativeHandle(ref, () => ({
    disableGuard() {
      setIsDisabled(true);
      disablePrevention();
    },
  }));

  function discardChanges(): void {
    onDiscard?.();
    setIsDisabled(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  return (
    <DiscardDialog
      open={blockedNavigation !== null}
      onConfirm={discardChanges}
      onCancel={() => setBlockedNavigation(null)}
    />
  );
}

/**
 * Asks before any navigation, Android Back and the iOS swipe included, drops unsaved input.
 * The guard works while `discardDialog` is rendered, anywhere in the screen.
 */
export function useDiscardGuard(
  isDirty: boolean,
  onDiscard?: () => void,
): GuardHandle & { discardDialog: ReactNode } {
  const guardRef = useRef<GuardHandle>(null);
  return {
    disableGuard: () => guardRef.current?.disableGuard(),
    discardDialog: <DiscardGuard ref={guardRef} isDirty={isDirty} onDiscard={onDiscard} />,
  };
}
