/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { College, Department } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listColleges = (options?: SecondParameter<typeof sendRequest<College[]>>) => {
  return sendRequest<College[]>({ url: `/api/colleges`, method: 'GET' }, options);
};
export const listDepartments = (
  collegeId: string,
  options?: SecondParameter<typeof sendRequest<Department[]>>,
) => {
  return sendRequest<Department[]>(
    { url: `/api/colleges/${collegeId}/departments`, method: 'GET' },
    options,
  );
};
export type ListCollegesResult = NonNullable<Awaited<ReturnType<typeof listColleges>>>;
export type ListDepartmentsResult = NonNullable<Awaited<ReturnType<typeof listDepartments>>>;
