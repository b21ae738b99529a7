import {
  useDeviceRegistration,
  useNotificationTaps,
  usePushMessageDisplay,
} from '@/hooks/use-push-messages';

import { useNotificationLink } from './use-notification-link';

/** Connects the signed-in user to the push gateway. It is mounted once, beside the navigator. */
export function PushListener(): null {
  useDeviceRegistration();
  usePushMessageDisplay();
  useNotificationTaps(useNotificationLink());
  return null;
}
