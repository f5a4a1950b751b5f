import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import type { Vendor } from '@api/endpoints/vendor';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import {
  AppBar,
  Button,
  EmptyState,
  ScrollScreen,
  useAnnouncement,
} from '@components/ui';
import { refreshVendor, useVendor } from '@features/auth/hooks/useVendor';

import { PreparationTasks } from '../components/PreparationTasks';
import { RejectionCard } from '../components/RejectionCard';
import { SetupChecklist } from '../components/SetupChecklist';
import { VerificationBadge } from '../components/VerificationBadge';
import { useCloseScreen } from '../hooks/useCloseScreen';

type Summary = ComponentProps<typeof EmptyState>;

function getSummary({ verificationStatus, payoutStatus }: Vendor): Summary {
  switch (verificationStatus) {
    case 'unsubmitted':
      return {
        art: 'pan',
        title: "Let's get you selling",
        message:
          'We check every kitchen before it can post. Sending your details takes a few minutes.',
      };
    case 'pending':
      return {
        art: 'hourglass',
        tone: 'warning',
        title: "Thanks, it's with us",
        message:
          "A review usually takes one working day. We'll tell you here and by email.",
      };
    case 'rejected':
      return {
        art: 'chat',
        tone: 'danger',
        title: "We can't approve you yet",
        message:
          "Put this right and send it again. We've kept everything you entered.",
      };
    case 'approved':
      return {
        art: 'celebration',
        sideArt: ['pastry', 'salad'],
        title: "You're approved",
        message:
          payoutStatus === 'active'
            ? "You're all set. Next time there's food left, you can list it in three taps."
            : 'Set up payouts so we can pay you every week. Then you can post.',
      };
  }
}

export function VerificationStatusScreen({
  navigation,
}: PrivateScreenProps<'VerificationStatus'>) {
  const vendor = useVendor();
  const closeScreen = useCloseScreen();
  const status = vendor.verificationStatus;
  const summary = getSummary(vendor);
  useAnnouncement(summary.title);

  function renderAction() {
    const openOnboarding = (): void => navigation.navigate('Onboarding');
    switch (status) {
      case 'unsubmitted':
        return <Button label="Add business details" onPress={openOnboarding} />;
      case 'rejected':
        return <Button label="Resubmit" onPress={openOnboarding} />;
      case 'pending':
        return (
          <Button
            label="Have a look around"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs')}
          />
        );
      case 'approved':
        return vendor.payoutStatus === 'active' ? (
          <Button
            label="List your first meal"
            onPress={() =>
              navigation.reset({
                index: 1,
                routes: [{ name: 'Tabs' }, { name: 'NewListing' }],
              })
            }
          />
        ) : (
          <Button
            label="Set up payouts"
            onPress={() => navigation.navigate('PayoutSetup')}
          />
        );
    }
  }

  return (
    <ScrollScreen
      header={
        <AppBar
          leading="close"
          onLeadingPress={closeScreen}
          trailing={<VerificationBadge status={status} />}
        />
      }
      footer={renderAction()}
      onRefresh={refreshVendor}
    >
      <EmptyState {...summary} style={styles.summary} />
      {vendor.rejectionReason !== null && (
        <RejectionCard reason={vendor.rejectionReason} />
      )}
      {status === 'pending' ? (
        <PreparationTasks vendor={vendor} />
      ) : (
        <SetupChecklist vendor={vendor} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, paddingBottom: spacing.md },
});
