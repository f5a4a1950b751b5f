import { setTimeout as sleep } from 'node:timers/promises';

import { getMedian } from '../../benchmarks/support/sampling';
import { PLATFORM_HEADERS } from './faultStack';

export const REQUEST_TIMEOUT_MS = 10_000;
const PLATFORM_RETRY_DELAY_MS = 500;

export interface HttpResult {
  status: number;
  body: any;
}

export function isTransientStatus(status: number): boolean {
  return status === 429 || status >= 500;
}

/** Resolves to null when the outcome is unknown, so that the caller must retry. */
export async function attemptRequest(
  url: string,
  headers: Record<string, string>,
  body?: object,
): Promise<HttpResult | null> {
  try {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    const result = { status: response.status, body: text && JSON.parse(text) };
    return isTransientStatus(result.status) ? null : result;
  } catch {
    return null;
  }
}

export interface Placement extends HttpResult {
  retryCount: number;
  durationMs: number;
}

/** Orders one portion as the customer backend does: it repeats the key until it has a response. */
export async function placeOrderWithRetries(
  apiUrl: string,
  listingId: string,
): Promise<Placement> {
  const startTime = performance.now();
  const headers = {
    ...PLATFORM_HEADERS,
    'Idempotency-Key': crypto.randomUUID(),
  };
  const body = {
    listingId,
    quantity: 1,
    fulfilment: 'collect',
    customerInitial: 'S',
  };
  for (let retryCount = 0; ; retryCount++) {
    const result = await attemptRequest(
      `${apiUrl}/platform/orders`,
      headers,
      body,
    );
    if (result) {
      return {
        ...result,
        retryCount,
        durationMs: performance.now() - startTime,
      };
    }
    await sleep(PLATFORM_RETRY_DELAY_MS);
  }
}

export function formatMedianDuration(placements: Placement[]): string {
  const durations = placements.map(placement => placement.durationMs);
  return `${Math.round(getMedian(durations))} ms`;
}

export function formatSeconds(milliseconds: number): string {
  return `${(milliseconds / 1000).toFixed(1)} s`;
}

/** Requests a sign-in code for a new address, and returns the address if it was acknowledged. */
export async function requestCode(apiUrl: string): Promise<string | null> {
  const email = `chef-${crypto.randomUUID()}@example.com`;
  const result = await attemptRequest(`${apiUrl}/auth/code`, {}, { email });
  return result?.status === 202 ? email : null;
}
