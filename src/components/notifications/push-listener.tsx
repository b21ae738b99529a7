import {
  useDeviceRegistration,
  useNotificationTaps,
  usePushMessageDisplay,
} from '@/hooks/use-push-messages';

/** Connects the signed-in user to the push gateway. It is mounted once, beside the navigator. */
export function PushListener(): null {
  useDeviceRegistration();
  usePushMessageDisplay();
  useNotificationTaps();
  return null;
}
