import { logOut } from '@api/endpoints/auth';
import { endSession } from '@api/session';

/** Signs out at once. Revoking the token on the server is best effort. */
export function signOut(): Promise<void> {
  logOut().catch(() => {});
  return endSession();
}
