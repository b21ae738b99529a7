/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  ListNotificationsParams,
  MarkAllReadRequest,
  Notification,
  PaginatedNotificationList,
  PatchedNotificationUpdateRequest,
  UnreadCount,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listNotifications = (
  params?: ListNotificationsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedNotificationList>>,
) => {
  return sendRequest<PaginatedNotificationList>(
    { url: `/api/notifications`, method: 'GET', params },
    options,
  );
};
export const updateNotification = (
  notificationId: string,
  patchedNotificationUpdateRequest?: PatchedNotificationUpdateRequest,
  options?: SecondParameter<typeof sendRequest<Notification>>,
) => {
  return sendRequest<Notification>(
    {
      url: `/api/notifications/${notificationId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedNotificationUpdateRequest,
    },
    options,
  );
};
export const markAllNotificationsRead = (
  markAllReadRequest?: MarkAllReadRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/notifications/mark-all-read`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: markAllReadRequest,
    },
    options,
  );
};
export const getUnreadCount = (options?: SecondParameter<typeof sendRequest<UnreadCount>>) => {
  return sendRequest<UnreadCount>(
    { url: `/api/notifications/unread-count`, method: 'GET' },
    options,
  );
};
export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>;
export type UpdateNotificationResult = NonNullable<Awaited<ReturnType<typeof updateNotification>>>;
export type MarkAllNotificationsReadResult = NonNullable<
  Awaited<ReturnType<typeof markAllNotificationsRead>>
>;
export type GetUnreadCountResult = NonNullable<Awaited<ReturnType<typeof getUnreadCount>>>;
