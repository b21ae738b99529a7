/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  DeleteRotationParams,
  ListRotationsParams,
  NewRotationRequest,
  PatchedRotationUpdateRequest,
  Rotation,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * A resident's rotations and leave, latest first.
 */
export const listRotations = (
  params?: ListRotationsParams,
  options?: SecondParameter<typeof sendRequest<Rotation[]>>,
) => {
  return sendRequest<Rotation[]>({ url: `/api/rotations`, method: 'GET', params }, options);
};
/**
 * A resident's rotations and leave, latest first.
 */
export const createRotation = (
  newRotationRequest: NewRotationRequest,
  options?: SecondParameter<typeof sendRequest<Rotation>>,
) => {
  return sendRequest<Rotation>(
    {
      url: `/api/rotations`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: newRotationRequest,
    },
    options,
  );
};
/**
 * One rotation or period of leave.
 */
export const getRotation = (
  periodId: string,
  options?: SecondParameter<typeof sendRequest<Rotation>>,
) => {
  return sendRequest<Rotation>({ url: `/api/rotations/${periodId}`, method: 'GET' }, options);
};
/**
 * One rotation or period of leave.
 */
export const updateRotation = (
  periodId: string,
  patchedRotationUpdateRequest?: PatchedRotationUpdateRequest,
  options?: SecondParameter<typeof sendRequest<Rotation>>,
) => {
  return sendRequest<Rotation>(
    {
      url: `/api/rotations/${periodId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedRotationUpdateRequest,
    },
    options,
  );
};
/**
 * One rotation or period of leave.
 */
export const deleteRotation = (
  periodId: string,
  params?: DeleteRotationParams,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/api/rotations/${periodId}`, method: 'DELETE', params },
    options,
  );
};
export type ListRotationsResult = NonNullable<Awaited<ReturnType<typeof listRotations>>>;
export type CreateRotationResult = NonNullable<Awaited<ReturnType<typeof createRotation>>>;
export type GetRotationResult = NonNullable<Awaited<ReturnType<typeof getRotation>>>;
export type UpdateRotationResult = NonNullable<Awaited<ReturnType<typeof updateRotation>>>;
export type DeleteRotationResult = NonNullable<Awaited<ReturnType<typeof deleteRotation>>>;
