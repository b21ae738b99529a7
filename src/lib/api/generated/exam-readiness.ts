/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { ExamReadiness, GetExamReadinessParams } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getExamReadiness = (
  params?: GetExamReadinessParams,
  options?: SecondParameter<typeof sendRequest<ExamReadiness>>,
) => {
  return sendRequest<ExamReadiness>({ url: `/api/exam-readiness`, method: 'GET', params }, options);
};
export type GetExamReadinessResult = NonNullable<Awaited<ReturnType<typeof getExamReadiness>>>;
