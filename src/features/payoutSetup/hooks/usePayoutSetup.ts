import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Reauthentication } from '@api/endpoints/auth';
import { createPayoutLink } from '@api/endpoints/payoutSetup';
import type { PayoutLink } from '@api/endpoints/payoutSetup';
import { isPayoutProviderUnavailable } from '@api/errors';
import { refreshVendor } from '@features/auth/hooks/useVendor';

/** How the last attempt ended. Only the vendor's `payoutStatus` proves success. */
export type SetupOutcome =
  | 'completed'
  | 'cancelled'
  | 'expired'
  | 'pageFailed'
  | 'providerUnavailable';

type SetupState =
  | { phase: 'idle'; outcome: SetupOutcome | null }
  | { phase: 'hostedPage'; link: PayoutLink }
  | { phase: 'checking' };

interface PayoutSetup {
  state: SetupState;
  isCreatingLink: boolean;
  /** Rejects with any error except the provider's outage, which is an outcome. */
  openHostedPage(proof: Reauthentication): Promise<void>;
  closeHostedPage(outcome: SetupOutcome): Promise<void>;
}

export function parseReturnOutcome(returnUrl: string): SetupOutcome {
  const result = /[?&]result=(\w+)/.exec(returnUrl)?.[1];
  return result === 'completed' || result === 'expired' ? result : 'cancelled';
}

export function usePayoutSetup(): PayoutSetup {
  const [state, setState] = useState<SetupState>({
    phase: 'idle',
    outcome: null,
  });
  const linkCreation = useMutation({ mutationFn: createPayoutLink });

  async function openHostedPage(proof: Reauthentication): Promise<void> {
    try {
      setState({
        phase: 'hostedPage',
        link: await linkCreation.mutateAsync(proof),
      });
    } catch (error) {
      if (!isPayoutProviderUnavailable(error)) {
        throw error;
      }
      setState({ phase: 'idle', outcome: 'providerUnavailable' });
    }
  }

  async function closeHostedPage(outcome: SetupOutcome): Promise<void> {
    setState({ phase: 'checking' });
    await refreshVendor();
    setState({ phase: 'idle', outcome });
  }

  return {
    state,
    isCreatingLink: linkCreation.isPending,
    openHostedPage,
    closeHostedPage,
  };
}
