/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { DeviceTokenRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * Registers this session's device for push messages, until the session ends.
 */
export const saveDeviceToken = (
  deviceTokenRequest: DeviceTokenRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/device-token`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: deviceTokenRequest,
    },
    options,
  );
};
export const deleteDeviceToken = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/api/device-token`, method: 'DELETE' }, options);
};
export type SaveDeviceTokenResult = NonNullable<Awaited<ReturnType<typeof saveDeviceToken>>>;
export type DeleteDeviceTokenResult = NonNullable<Awaited<ReturnType<typeof deleteDeviceToken>>>;
