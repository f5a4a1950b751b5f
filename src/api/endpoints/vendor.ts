import { callApi } from '../client';
import type { Schemas } from '../types';

export type Vendor = Schemas['Vendor'];

export function fetchVendor(): Promise<Vendor> {
  return callApi('get', '/me');
}
