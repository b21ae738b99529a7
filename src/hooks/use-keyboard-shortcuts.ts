import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useHasOpenModal } from './use-modal-stack';

export const HAS_KEYBOARD_SHORTCUTS = Platform.OS === 'web';

function isShortcut({ target, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const isTyping = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return !(isTyping || repeat || altKey || ctrlKey || metaKey);
}

/** In a browser, runs the handler of a pressed key (lower case) while the screen is focused. */
export function useKeyboardShortcuts(handlers: Partial<Record<string, () => void>>): void {
  const isFocused = useIsFocused();
  const hasOpenModal = useHasOpenModal();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = isShortcut(event) && handlers[event.key.toLowerCase()];
    if (!handler) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    if (!HAS_KEYBOARD_SHORTCUTS || !isFocused || hasOpenModal) return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isFocused, hasOpenModal]);
}
