import { callApi } from '../client';
import type { Schemas } from '../types';

export type Clock = Schemas['Clock'];

export function fetchClock(): Promise<Clock> {
  return callApi('get', '/clock');
}
