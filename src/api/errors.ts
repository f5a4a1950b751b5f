import type { AxiosError } from 'axios';
import type { Schemas } from './types';

const CONNECTION_MESSAGE =
  "We can't reach Nowtleft. Check your connection and try again.";
const SERVER_MESSAGE = 'Something went wrong at our end. Please try again.';
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

/** A failed request. `message` is written for the vendor. */
export class ApiError extends Error {
  readonly code: string;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** Validation messages by field name. */
  readonly fields: Schemas['Error']['fields'];

  constructor(status: number | null, body: Schemas['Error']) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
  }
}

export function createConnectionError(): ApiError {
  return new ApiError(null, {
    code: 'no_connection',
    message: CONNECTION_MESSAGE,
    fields: {},
  });
}

export function convertAxiosError({
  response,
}: AxiosError<Partial<Schemas['Error']> | null>): ApiError {
  if (!response) {
    return createConnectionError();
  }
  // A proxy can respond with a body that is not in the server's error format.
  return new ApiError(response.status, {
    code: response.data?.code ?? `http_${response.status}`,
    message: response.data?.message ?? SERVER_MESSAGE,
    fields: response.data?.fields ?? {},
  });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True for the 503 with which a working server reports its provider's outage. */
export function isPayoutProviderUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'payout_provider_unavailable');
}

/** True for no connection, a timeout or a 5xx caused by the server itself. */
export function isServerUnavailable(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !isPayoutProviderUnavailable(error) &&
    (error.status === null || error.status === 408 || error.status >= 500)
  );
}

/** True when the same request can succeed later. It may have been applied. */
export function isTransientError(error: unknown): boolean {
  return (
    (error instanceof ApiError && error.status === 429) ||
    isPayoutProviderUnavailable(error) ||
    isServerUnavailable(error)
  );
}

/**
 * True when the server rejected the request itself, so a retry cannot succeed.
 * A 401 is neither refused nor transient: it can succeed after signing in.
 */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status !== 401 &&
    !isTransientError(error)
  );
}

/** The text to show the vendor for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return FALLBACK_MESSAGE;
  }
  return Object.values(error.fields)[0]?.[0] ?? error.message;
}
