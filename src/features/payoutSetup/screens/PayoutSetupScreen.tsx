import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Reauthentication } from '@api/endpoints/auth';
import { getErrorMessage } from '@api/errors';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import {
  AppBar,
  Button,
  EmptyState,
  ScrollScreen,
  showErrorToast,
  useAnnouncement,
} from '@components/ui';
import { ReauthenticationSheet } from '@features/auth/components/ReauthenticationSheet';
import { refreshVendor, useVendor } from '@features/auth/hooks/useVendor';

import { HostedPage } from '../components/HostedPage';
import { PayoutFacts } from '../components/PayoutFacts';
import { usePayoutSetup } from '../hooks/usePayoutSetup';
import { CHECKING_SUMMARY, getSetupSummary } from '../setupSummary';

type SheetPhase = 'hidden' | 'visible' | 'closing';

export function PayoutSetupScreen({
  navigation,
}: PrivateScreenProps<'PayoutSetup'>) {
  const vendor = useVendor();
  const [wasActive] = useState(vendor.payoutStatus === 'active');
  const [sheetPhase, setSheetPhase] = useState<SheetPhase>('hidden');
  const { state, isCreatingLink, openHostedPage, closeHostedPage } =
    usePayoutSetup();
  const { actionLabel, ...summary } =
    state.phase === 'checking'
      ? CHECKING_SUMMARY
      : getSetupSummary(
          vendor,
          state.phase === 'idle' ? state.outcome : null,
          wasActive,
        );
  useAnnouncement(state.phase === 'hostedPage' ? undefined : summary.title);

  function startSetup(): void {
    if (vendor.hasActivatedPayouts) {
      setSheetPhase('visible');
    } else {
      openHostedPage({}).catch(error => showErrorToast(getErrorMessage(error)));
    }
  }

  function closeSheet(): void {
    setSheetPhase(phase => (phase === 'visible' ? 'closing' : phase));
  }

  async function confirmChange(proof: Reauthentication): Promise<void> {
    await openHostedPage(proof);
    closeSheet();
  }

  const footer = actionLabel ? (
    <Button label={actionLabel} loading={isCreatingLink} onPress={startSetup} />
  ) : (
    <Button
      label="Done"
      loading={state.phase === 'checking'}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <>
      {/* A closing sheet still holds the focus, so the page could not take input. */}
      {state.phase === 'hostedPage' && sheetPhase === 'hidden' ? (
        <HostedPage link={state.link} onClose={closeHostedPage} />
      ) : (
        <ScrollScreen
          header={
            <AppBar title={wasActive ? 'Bank details' : 'Payout setup'} />
          }
          footer={footer}
          onRefresh={refreshVendor}
        >
          <EmptyState {...summary} style={styles.summary}>
            {actionLabel !== null && summary.art && <PayoutFacts />}
          </EmptyState>
        </ScrollScreen>
      )}
      <ReauthenticationSheet
        isVisible={sheetPhase === 'visible'}
        title="Confirm it's you"
        message="Staff may share this phone, so we check before bank details change."
        confirmLabel="Continue"
        onConfirm={confirmChange}
        onClose={closeSheet}
        onHidden={() => setSheetPhase('hidden')}
      />
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.md } });
