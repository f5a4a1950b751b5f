import { callApi } from '../client';
import type { RequestBody, ResponseBody, Schemas } from '../types';

export type Credentials = RequestBody<'post', '/auth/login'>;
export type AuthResponse = ResponseBody<'post', '/auth/login'>;
export type Reauthentication = Schemas['Reauthentication'];

export function requestCode(email: string): Promise<void> {
  return callApi('post', '/auth/code', { body: { email } });
}

export function signUp(body: Schemas['SignupRequest']): Promise<AuthResponse> {
  return callApi('post', '/auth/signup', { body });
}

export function setPassword(
  body: Schemas['PasswordRequest'],
): Promise<AuthResponse> {
  return callApi('post', '/auth/password', { body });
}

export function logIn(credentials: Credentials): Promise<AuthResponse> {
  return callApi('post', '/auth/login', { body: credentials });
}

export function refreshToken(): Promise<AuthResponse> {
  return callApi('post', '/auth/refresh');
}

export function logOut(): Promise<void> {
  return callApi('post', '/auth/logout');
}
