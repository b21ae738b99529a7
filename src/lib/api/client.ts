import axios, { type AxiosRequestConfig } from 'axios';

import { createConnectionError, toApiError } from '@/lib/api/errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Serializes an array as `status=a&status=b`.
  paramsSerializer: { indexes: null },
});

/** Sends the request of a generated API function. It rejects only with an ApiError. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  try {
    const response = await httpClient.request<Body>({ ...config, ...options });
    // The API never answers with text, but a Wi-Fi login page answers 200 with HTML.
    if (typeof response.data === 'string' && response.status !== 204) throw createConnectionError();
    return response.data;
  } catch (error) {
    throw toApiError(error);
  }
}
