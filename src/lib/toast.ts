import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import { toast } from 'sonner-native';

import { announceMessage } from '@/lib/accessibility';

const ERROR_DURATION_MS = 6000;

/** A toast is a live region, which iOS lacks. */
function announceToast(message: string, description?: string): void {
  if (Platform.OS === 'ios') announceMessage(description ? `${message} ${description}` : message);
}

export function playSuccessHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

export function showSuccessToast(message: string, description?: string): void {
  toast.success(message, { description });
  announceToast(message, description);
  playSuccessHaptic();
}

export function showErrorToast(message: string, description?: string): void {
  toast.error(message, { description, duration: ERROR_DURATION_MS, important: true });
  announceToast(message, description);
  playErrorHaptic();
}

export function showInfoToast(message: string, description?: string): void {
  toast.info(message, { description });
  announceToast(message, description);
  void impactAsync(ImpactFeedbackStyle.Soft);
}
