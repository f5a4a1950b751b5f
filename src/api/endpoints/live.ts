import { callApi } from '../client';
import type { Schemas } from '../types';

export type LiveSession = Schemas['LiveSession'];

export async function fetchLiveSession(): Promise<LiveSession | null> {
  const { session } = await callApi('get', '/live', { isConditional: true });
  return session;
}

export function openLiveSession(listingIds: string[]): Promise<LiveSession> {
  return callApi('post', '/live', { body: { listingIds } });
}

export function updateFeaturedListings(
  token: string,
  listingIds: string[],
): Promise<LiveSession> {
  return callApi('patch', '/live/{token}', {
    path: { token },
    body: { listingIds },
  });
}

export async function closeLiveSession(token: string): Promise<void> {
  await callApi('delete', '/live/{token}', { path: { token } });
}
