import { callApi } from '../client';
import type { RequestBody } from '../types';

export function putDeviceToken(
  body: RequestBody<'put', '/device-tokens'>,
): Promise<void> {
  return callApi('put', '/device-tokens', { body });
}
