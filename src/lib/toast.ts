import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';
import { toast } from 'sonner-native';

const ERROR_DURATION_MS = 6000;

export function playSuccessHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

export function showSuccessToast(message: string, description?: string): void {
  toast.success(message, { description });
  playSuccessHaptic();
}

export function showErrorToast(message: string, description?: string): void {
  toast.error(message, { description, duration: ERROR_DURATION_MS, important: true });
  playErrorHaptic();
}

export function showInfoToast(message: string, description?: string): void {
  toast.info(message, { description });
  void impactAsync(ImpactFeedbackStyle.Soft);
}
