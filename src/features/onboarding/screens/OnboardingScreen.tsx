import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { PrivateScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import { useScrollToError } from '@components/forms';
import {
  AppBar,
  Button,
  PageIntroduction,
  ProgressBar,
  ScrollScreen,
  showSuccessToast,
  Text,
  useAnnouncement,
  useHardwareBack,
} from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';

import { AddressFields } from '../components/AddressFields';
import { BusinessFields } from '../components/BusinessFields';
import { HygieneFields } from '../components/HygieneFields';
import { PhotoStep } from '../components/PhotoStep';
import { RejectionCard } from '../components/RejectionCard';
import { SubmissionFooter } from '../components/SubmissionFooter';
import { UnratedButton } from '../components/UnratedButton';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useOnboardingForm } from '../hooks/useOnboardingForm';
import { STEPS } from '../steps';

export function OnboardingScreen({
  navigation,
}: PrivateScreenProps<'Onboarding'>) {
  const vendor = useVendor();
  const onboarding = useOnboardingForm();
  const closeScreen = useCloseScreen();
  const { form, stepIndex, isSubmitted, openPreviousStep } = onboarding;
  const { scrollRef, trackFields } = useScrollToError(form);
  const step = STEPS[stepIndex];
  const stepLabel = `Step ${stepIndex + 1} of ${STEPS.length}`;
  const { rejectionReason } = vendor.pendingChange ?? vendor;
  const isChange = vendor.pendingChange !== null;

  useAnnouncement(`${stepLabel}. ${step.title}`);
  useHardwareBack(stepIndex > 0 ? openPreviousStep : null);

  useEffect(() => {
    if (isSubmitted && isChange && navigation.canGoBack()) {
      showSuccessToast('Sent for review');
      navigation.goBack();
    } else if (isSubmitted) {
      navigation.popTo('VerificationStatus');
    }
  }, [isChange, isSubmitted, navigation]);

  const header = (
    <>
      <AppBar
        leading={stepIndex > 0 ? 'back' : 'close'}
        onLeadingPress={stepIndex > 0 ? openPreviousStep : closeScreen}
        trailing={
          <Text variant="label" weight="medium" tone="secondary">
            {stepLabel}
          </Text>
        }
      />
      <ProgressBar
        label="Sign-up progress"
        value={stepIndex + 1}
        max={STEPS.length}
        isStepped
        style={styles.progress}
      />
    </>
  );
  const footer =
    step.name === 'photos' ? (
      <SubmissionFooter onboarding={onboarding} />
    ) : (
      <Button
        label="Continue"
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    );

  return (
    // The key starts each step at the top, with the keyboard closed.
    <ScrollScreen
      key={step.name}
      header={header}
      footer={footer}
      scrollRef={scrollRef}
    >
      <PageIntroduction title={step.title} message={step.message} />
      {rejectionReason !== null && <RejectionCard reason={rejectionReason} />}
      {step.name === 'business' && (
        <>
          <BusinessFields form={form} trackFields={trackFields} />
          <AddressFields form={form} trackFields={trackFields} />
        </>
      )}
      {step.name === 'hygiene' && (
        <>
          <HygieneFields
            form={form}
            trackFields={trackFields}
            isRatingLabelHidden
          />
          {vendor.hygieneRating === null && (
            <UnratedButton onFinishLater={closeScreen} />
          )}
        </>
      )}
      {step.name === 'photos' && <PhotoStep onboarding={onboarding} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  progress: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
});
