/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  Feedback,
  FeedbackPhrases,
  ListFeedbackParams,
  NewFeedbackRequest,
  PaginatedFeedbackList,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listFeedback = (
  params?: ListFeedbackParams,
  options?: SecondParameter<typeof sendRequest<PaginatedFeedbackList>>,
) => {
  return sendRequest<PaginatedFeedbackList>(
    { url: `/api/feedback`, method: 'GET', params },
    options,
  );
};
export const createFeedback = (
  newFeedbackRequest: NewFeedbackRequest,
  options?: SecondParameter<typeof sendRequest<Feedback>>,
) => {
  return sendRequest<Feedback>(
    {
      url: `/api/feedback`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: newFeedbackRequest,
    },
    options,
  );
};
export const getFeedbackPhrases = (
  options?: SecondParameter<typeof sendRequest<FeedbackPhrases>>,
) => {
  return sendRequest<FeedbackPhrases>({ url: `/api/feedback/phrases`, method: 'GET' }, options);
};
export type ListFeedbackResult = NonNullable<Awaited<ReturnType<typeof listFeedback>>>;
export type CreateFeedbackResult = NonNullable<Awaited<ReturnType<typeof createFeedback>>>;
export type GetFeedbackPhrasesResult = NonNullable<Awaited<ReturnType<typeof getFeedbackPhrases>>>;
