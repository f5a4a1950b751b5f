import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@api/errors';
import { spacing } from '@app/theme';
import { Banner, Button, ProgressBar, Text } from '@components/ui';

import type { OnboardingForm } from '../hooks/useOnboardingForm';
import { findInvalidStepIndex } from '../steps';

interface SubmissionFooterProps {
  onboarding: OnboardingForm;
}

/** The last step's button, with the upload's progress or failure. */
export function SubmissionFooter({
  onboarding: { form, submission },
}: SubmissionFooterProps) {
  const { progress, error } = submission;
  const hasFailed = error !== null && findInvalidStepIndex(error) < 0;

  if (progress !== null) {
    const percentage = Math.floor(progress * 100);
    return (
      <View style={styles.progress}>
        <Text variant="h4" align="center" tabular>
          {percentage < 100
            ? `Sending your photos… ${percentage}%`
            : 'Nearly done…'}
        </Text>
        <ProgressBar label="Upload progress" value={percentage} max={100} />
      </View>
    );
  }

  return (
    <>
      {hasFailed && (
        <Banner
          tone="danger"
          icon={CloudAlert}
          title="Not sent."
          message={getErrorMessage(error)}
        />
      )}
      <Button
        label={hasFailed ? 'Try again' : 'Send for review'}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 56, justifyContent: 'center', gap: spacing.sm },
});
