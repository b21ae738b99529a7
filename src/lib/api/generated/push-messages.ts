/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Notification, PushAcknowledgementRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * Lists up to 20 messages of this session's device. Each repeats until acknowledged.
 */
export const listPushMessages = (options?: SecondParameter<typeof sendRequest<Notification[]>>) => {
  return sendRequest<Notification[]>({ url: `/api/push-messages`, method: 'GET' }, options);
};
export const acknowledgePushMessages = (
  pushAcknowledgementRequest: PushAcknowledgementRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/push-messages/acknowledge`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: pushAcknowledgementRequest,
    },
    options,
  );
};
export type ListPushMessagesResult = NonNullable<Awaited<ReturnType<typeof listPushMessages>>>;
export type AcknowledgePushMessagesResult = NonNullable<
  Awaited<ReturnType<typeof acknowledgePushMessages>>
>;
