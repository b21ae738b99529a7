import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { createConnectionError, decodeBinaryErrorBody, toApiError } from '@/lib/api/errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Serializes an array as `status=a&status=b`.
  paramsSerializer: { indexes: null },
});

/** A Wi-Fi login page answers 200 with HTML. The API answers with JSON or with a named file. */
function isApiResponse({ config, data, headers, status }: AxiosResponse): boolean {
  if (config.responseType === 'blob') return headers['content-disposition'] !== undefined;
  return typeof data !== 'string' || status === 204;
}

/** Sends the request of a generated API function. It rejects only with an ApiError. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  try {
    const response = await httpClient.request<Body>({ ...config, ...options });
    if (!isApiResponse(response)) throw createConnectionError();
    return response.data;
  } catch (error) {
    await decodeBinaryErrorBody(error);
    throw toApiError(error);
  }
}
