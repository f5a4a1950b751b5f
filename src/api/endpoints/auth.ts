import { callApi } from '../client';
import type { RequestBody, ResponseBody } from '../types';

export type Credentials = RequestBody<'post', '/auth/login'>;
export type AuthResponse = ResponseBody<'post', '/auth/login'>;

export function logIn(credentials: Credentials): Promise<AuthResponse> {
  return callApi('post', '/auth/login', { body: credentials });
}

export function refreshToken(): Promise<AuthResponse> {
  return callApi('post', '/auth/refresh');
}

export function logOut(): Promise<void> {
  return callApi('post', '/auth/logout');
}
