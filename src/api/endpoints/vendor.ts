import { callApi } from '../client';
import type { Schemas } from '../types';
import type { Reauthentication } from './auth';

export type Vendor = Schemas['Vendor'];
export type VendorUpdate = Schemas['VendorUpdate'];
export type DeletionCheck = Schemas['DeletionCheck'];

export function fetchVendor(): Promise<Vendor> {
  return callApi('get', '/me');
}

export function updateVendor(changes: VendorUpdate): Promise<Vendor> {
  return callApi('patch', '/me', { body: changes });
}

export function withdrawPendingChange(): Promise<Vendor> {
  return callApi('delete', '/me/pending-change');
}

export function fetchDeletionCheck(): Promise<DeletionCheck> {
  return callApi('get', '/me/deletion');
}

export function deleteVendor(proof: Reauthentication): Promise<void> {
  return callApi('delete', '/me', { body: proof });
}
