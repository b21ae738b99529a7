/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  GetQueueSummaryParams,
  ListReviewQueueParams,
  PaginatedReviewItemList,
  QueueSummary,
  ReviewItem,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listReviewQueue = (
  params?: ListReviewQueueParams,
  options?: SecondParameter<typeof sendRequest<PaginatedReviewItemList>>,
) => {
  return sendRequest<PaginatedReviewItemList>(
    { url: `/api/reviews`, method: 'GET', params },
    options,
  );
};
export const getReviewItem = (
  entryId: string,
  options?: SecondParameter<typeof sendRequest<ReviewItem>>,
) => {
  return sendRequest<ReviewItem>({ url: `/api/reviews/${entryId}`, method: 'GET' }, options);
};
export const getQueueSummary = (
  params?: GetQueueSummaryParams,
  options?: SecondParameter<typeof sendRequest<QueueSummary>>,
) => {
  return sendRequest<QueueSummary>({ url: `/api/reviews/summary`, method: 'GET', params }, options);
};
export type ListReviewQueueResult = NonNullable<Awaited<ReturnType<typeof listReviewQueue>>>;
export type GetReviewItemResult = NonNullable<Awaited<ReturnType<typeof getReviewItem>>>;
export type GetQueueSummaryResult = NonNullable<Awaited<ReturnType<typeof getQueueSummary>>>;
