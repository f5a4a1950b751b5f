import type { AxiosProgressEvent } from 'axios';

import { callApi } from '../client';
import type { Schemas } from '../types';
import type { Vendor } from './vendor';

export type City = Schemas['City'];
export type BusinessDetails = Schemas['BusinessDetailsRequest'];
export type VerificationPhoto = Schemas['VerificationPhoto'];

export async function fetchCities(): Promise<City[]> {
  return (await callApi('get', '/cities')).items;
}

/** Resolves to the canonical values. It saves nothing. */
export function checkBusinessDetails(
  body: BusinessDetails,
): Promise<BusinessDetails> {
  return callApi('post', '/verification/check', { body });
}

export async function fetchVerificationPhotos(): Promise<VerificationPhoto[]> {
  return (await callApi('get', '/verification/photos')).items;
}

export function submitVerification(
  body: FormData,
  onUploadProgress: (event: AxiosProgressEvent) => void,
): Promise<Vendor> {
  return callApi('post', '/verification', { body, onUploadProgress });
}
