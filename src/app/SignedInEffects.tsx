import { useActionReplay } from '@features/actionQueue/hooks/useActionQueue';
import { AlertBanner } from '@features/alerts/components/AlertBanner';
import { useAlertEffects } from '@features/alerts/hooks/useAlertEffects';
import { useTokenRenewal } from '@features/auth/hooks/useTokenRenewal';
import { useChatSync } from '@features/chat/hooks/useChatSync';
import { useDishSync } from '@features/dishes/hooks/useDishes';
import { useListingSync } from '@features/listings/hooks/useListings';
import { useLiveSessionSync } from '@features/liveMode/hooks/useLiveSession';
import { useOrderSync } from '@features/orders/hooks/useOrderSync';
import { useSalesSync } from '@features/sales/hooks/useSalesSync';
import { useStatementSync } from '@features/statements/hooks/useStatements';

/**
 * Mounted once while signed in, above every private screen. Features add their
 * background hooks here, and return any overlay that shows on every screen.
 */
export function SignedInEffects() {
  useTokenRenewal();
  useDishSync();
  useListingSync();
  useLiveSessionSync();
  useOrderSync();
  useChatSync();
  useActionReplay();
  useAlertEffects();
  useSalesSync();
  useStatementSync();

  return <AlertBanner />;
}
