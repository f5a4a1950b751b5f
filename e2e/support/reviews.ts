import type { ApiClient } from './api';

/** Returns the reviewer's view of the application or change from `email`. */
export async function findReview(platformApi: ApiClient, email: string) {
  const { items } = await platformApi.get('/platform/verifications?limit=100');
  return items.find((review: { email: string }) => review.email === email);
}

export async function approveReview(
  platformApi: ApiClient,
  email: string,
): Promise<void> {
  const { vendorId } = await findReview(platformApi, email);
  await platformApi.post(`/platform/verifications/${vendorId}/approve`, {
    lat: 53.7967,
    lng: -1.5475,
  });
}

export async function rejectReview(
  platformApi: ApiClient,
  email: string,
  reason: string,
): Promise<void> {
  const { vendorId } = await findReview(platformApi, email);
  await platformApi.post(`/platform/verifications/${vendorId}/reject`, {
    reason,
  });
}
