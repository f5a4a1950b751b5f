import { create } from 'zustand';
import { getServices } from '@services/registry';
import type { Unsubscribe } from '@services/types';
import { deleteQueryCache, openQueryCache } from './queryPersistence';

const SESSION_FORMAT_VERSION = 1;

interface Session {
  token: string;
  vendorId: string;
  /** When the token was received, in epoch milliseconds of the device clock. */
  receivedAt: number;
}

interface SessionState {
  /** `expired` is signed out by the server rather than by the vendor. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  session: null,
}));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

/** Calls `listener` on sign-in, and with null on sign-out. */
export function subscribeToVendorId(
  listener: (vendorId: string | null) => void,
): Unsubscribe {
  return useSessionStore.subscribe(({ session }, previous) => {
    if (session?.vendorId !== previous.session?.vendorId) {
      listener(session?.vendorId ?? null);
    }
  });
}

async function readSession(): Promise<Session | null> {
  const secret = await getServices().keychain.getSecret();
  if (secret === null) {
    return null;
  }
  const { token, vendorId, receivedAt } = JSON.parse(secret);
  return token && vendorId ? { token, vendorId, receivedAt } : null;
}

function writeSession(session: Session): Promise<void> {
  return getServices().keychain.setSecret(
    JSON.stringify({ version: SESSION_FORMAT_VERSION, ...session }),
  );
}

async function activateSession(session: Session): Promise<void> {
  await openQueryCache(session.vendorId);
  useSessionStore.setState({ status: 'signedIn', session });
}

/** Resumes the stored session without using the network. */
export async function restoreSession(): Promise<void> {
  const session = await readSession().catch(() => null);
  if (session) {
    await activateSession(session);
  } else {
    useSessionStore.setState({ status: 'signedOut', session: null });
  }
}

export async function startSession(
  token: string,
  vendorId: string,
): Promise<void> {
  const session = { token, vendorId, receivedAt: Date.now() };
  await writeSession(session);
  await activateSession(session);
}

/** Stores a renewed token, unless `vendorId` has signed out in the meantime. */
export async function replaceToken(
  token: string,
  vendorId: string,
): Promise<void> {
  if (getSession()?.vendorId === vendorId) {
    const session = { token, vendorId, receivedAt: Date.now() };
    useSessionStore.setState({ session });
    await writeSession(session);
  }
}

/** Signs out on this device. Vendor stores keep their persisted data. */
export async function endSession(
  status: 'signedOut' | 'expired' = 'signedOut',
): Promise<void> {
  useSessionStore.setState({ status, session: null });
  deleteQueryCache();
  await getServices().keychain.clearSecret();
}

/** Signs out, unless `rejectedToken` has already been replaced. */
export function expireSession(rejectedToken: string): void {
  if (getSession()?.token === rejectedToken) {
    endSession('expired');
  }
}
