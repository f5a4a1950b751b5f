import { callApi } from '../client';
import { MAX_PAGE_SIZE } from '../pagination';
import type { RequestBody, Schemas } from '../types';

export type Listing = Schemas['Listing'];
export type ListingRequest = Schemas['ListingDraft'];
type ListingChanges = RequestBody<'patch', '/listings/{listing_id}'>;
type ListingPage = Schemas['ListingPage'];

export function fetchDayListings(
  date: string,
  cursor?: string,
): Promise<ListingPage> {
  return callApi('get', '/listings', {
    query: { date, cursor, limit: MAX_PAGE_SIZE },
    isConditional: true,
  });
}

export function fetchPastListings(cursor?: string): Promise<ListingPage> {
  return callApi('get', '/listings/past', { query: { cursor } });
}

/** Posts all of `items` or none. */
export async function postListings(
  items: ListingRequest[],
  idempotencyKey: string,
): Promise<Listing[]> {
  if (items.length === 1) {
    const body = items[0];
    return [await callApi('post', '/listings', { body, idempotencyKey })];
  }
  const page = await callApi('post', '/listings/batch', {
    body: { items },
    idempotencyKey,
  });
  return page.items;
}

export function updateListing(
  id: string,
  body: ListingChanges,
  idempotencyKey?: string,
): Promise<Listing> {
  return callApi('patch', '/listings/{listing_id}', {
    path: { listing_id: id },
    body,
    idempotencyKey,
  });
}

export function endListing(id: string): Promise<Listing> {
  return callApi('delete', '/listings/{listing_id}', {
    path: { listing_id: id },
  });
}
