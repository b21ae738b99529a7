import { isAxiosError } from 'axios';
import { z } from 'zod';

import { readBlobAsText } from '@/lib/api/blobs';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()),
});

/** The error of every failed API call. `message` is fit to show to the user. */
export class ApiError extends Error {
  /** The HTTP status, or null when the API did not answer. */
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, body: z.infer<typeof errorBodySchema>) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
  }

  get isConnectionError(): boolean {
    return this.status === null;
  }
}

export function isAccessDenied(error: unknown): boolean {
  return error instanceof ApiError && error.status === 403;
}

export function createConnectionError(): ApiError {
  return new ApiError(null, {
    code: 'connection_failed',
    message: 'Can’t reach the server. Check your connection.',
    fields: {},
  });
}

/**
 * Converts a rejected request to an ApiError. A response without the API's error body comes from a
 * proxy or a Wi-Fi login page, so its status says nothing about the request.
 */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = isAxiosError(error) ? error.response : undefined;
  const body = errorBodySchema.safeParse(response?.data);
  return response && body.success
    ? new ApiError(response.status, body.data)
    : createConnectionError();
}

/** A refused download receives its JSON error body as a Blob. This parses that body in place. */
export async function decodeBinaryErrorBody(error: unknown): Promise<void> {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response || !(response.data instanceof Blob)) return;
  try {
    response.data = JSON.parse(await readBlobAsText(response.data));
  } catch {
    throw createConnectionError();
  }
}
