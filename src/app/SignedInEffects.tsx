import { useTokenRenewal } from '@features/auth/hooks/useTokenRenewal';

/**
 * Mounted once while signed in, above every private screen. Features add their
 * background hooks here, and return any overlay that shows on every screen.
 */
export function SignedInEffects() {
  useTokenRenewal();

  return null;
}
