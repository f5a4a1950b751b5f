import { callApi } from '../client';
import type { Schemas } from '../types';

export function fetchReleases(): Promise<Schemas['Version']> {
  return callApi('get', '/version');
}
