import { isAxiosError } from 'axios';

import type { Schemas } from './types';

/**
 * A failed request. `code` is the server's, or one of `offline`, `timeout` and
 * `unreachable` when no API response arrived.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly retryAt: string | null = null,
  ) {
    super(`API request failed with code ${code} and status ${status}.`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Drops the axios request, whose headers hold a token. */
export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['Error']> | null>(error)) {
    return error;
  }
  const { response } = error;
  if (response?.data?.code) {
    const { code, retryAt } = response.data;
    return new ApiError(code, response.status, retryAt);
  }
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}
