import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` on a phone's screen reader. A browser's reads live regions instead. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
