import { useEffect } from 'react';
import { refreshToken } from '@api/endpoints/auth';
import { getSession, replaceToken } from '@api/session';
import { DAY_MS, MINUTE_MS } from '@utils/time';

const RENEWAL_AGE_MS = DAY_MS;
const CHECK_INTERVAL_MS = MINUTE_MS;

async function renewTokenIfDue(): Promise<void> {
  const session = getSession();
  // The absolute age also covers a device clock that was moved backwards.
  if (session && Math.abs(Date.now() - session.receivedAt) >= RENEWAL_AGE_MS) {
    const { token, vendor } = await refreshToken();
    await replaceToken(token, vendor.id);
  }
}

/** Renews the token daily while in use. A failure waits for the next check. */
export function useTokenRenewal(): void {
  useEffect(() => {
    const checkToken = (): void => {
      renewTokenIfDue().catch(() => {});
    };
    checkToken();
    const timer = setInterval(checkToken, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
