import { callApi } from '../client';
import type { Schemas } from '../types';
import type { Reauthentication } from './auth';

export type PayoutLink = Schemas['OnboardingLink'];

export function createPayoutLink(proof: Reauthentication): Promise<PayoutLink> {
  return callApi('post', '/payouts/onboarding-link', { body: proof });
}
