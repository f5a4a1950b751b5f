import { useMutation } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { FormikHelpers } from 'formik';
import { useEffect, useState } from 'react';

import { checkBusinessDetails } from '@api/endpoints/verification';
import type { VerificationPhoto } from '@api/endpoints/verification';
import { useForm } from '@components/forms';
import type { Form } from '@components/forms';
import { setCachedVendor, useVendor } from '@features/auth/hooks/useVendor';

import { clearDraft, loadDraft, saveDraft } from '../draft';
import type { OnboardingValues, PhotoSelection } from '../draft';
import { createStepSchema, findInvalidStepIndex, STEPS } from '../steps';
import type { Application } from '../steps';
import { useSubmission } from './useSubmission';
import type { Submission } from './useSubmission';
import { useSubmittedPhotos } from './useSubmittedPhotos';

export interface OnboardingForm {
  /** Submitting it validates the current step, then advances or uploads. */
  form: Form<OnboardingValues>;
  stepIndex: number;
  submittedPhotosQuery: UseQueryResult<VerificationPhoto[]>;
  keptPhotos: VerificationPhoto[];
  submission: Submission;
  isSubmitted: boolean;
  openPreviousStep(): void;
}

export function useOnboardingForm(): OnboardingForm {
  const vendor = useVendor();
  const [initialDraft] = useState(() => loadDraft(vendor));
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const [isAccepted, setIsAccepted] = useState(false);
  const submittedPhotosQuery = useSubmittedPhotos(initialDraft.submittedAt);
  const detailsCheck = useMutation({ mutationFn: checkBusinessDetails });
  const submission = useSubmission();
  const stepName = STEPS[stepIndex].name;
  // The vendor changes without a response when the response is lost, or when
  // another phone submits.
  const isSubmitted =
    isAccepted || vendor.submittedAt !== initialDraft.submittedAt;

  function getKeptPhotos({
    removedPhotoIds,
  }: PhotoSelection): VerificationPhoto[] {
    return (submittedPhotosQuery.data ?? []).filter(
      ({ id }) => !removedPhotoIds.includes(id),
    );
  }

  async function submitApplication({
    photos,
    ...profile
  }: Application): Promise<void> {
    try {
      const keptPhotoIds = getKeptPhotos(photos).map(({ id }) => id);
      setCachedVendor(
        await submission.send({
          profile,
          addedPhotos: photos.addedPhotos,
          keptPhotoIds,
        }),
      );
      setIsAccepted(true);
    } catch (error) {
      // The photo step shows any other error, beside its retry button.
      const invalidStepIndex = findInvalidStepIndex(error);
      if (invalidStepIndex >= 0) {
        setStepIndex(invalidStepIndex);
        throw error;
      }
    }
  }

  async function submitStep(
    application: Application,
    helpers: FormikHelpers<OnboardingValues>,
  ): Promise<void> {
    if (stepName === 'photos') {
      return submitApplication(application);
    }
    const values = { ...application };
    if (stepName === 'business') {
      const { businessName, cuisine, phone, address, postcode, city } = values;
      const details = { businessName, cuisine, phone, address, postcode, city };
      values.postcode = (await detailsCheck.mutateAsync(details)).postcode;
    }
    // The reset keeps the next step's empty fields from showing errors.
    helpers.resetForm({ values });
    setStepIndex(stepIndex + 1);
  }

  const form = useForm({
    initialValues: initialDraft.values,
    schema: createStepSchema(
      stepName,
      selection => getKeptPhotos(selection).length,
    ),
    onSubmit: submitStep,
  });
  const { values } = form;

  useEffect(() => {
    if (isSubmitted) {
      clearDraft();
    } else {
      saveDraft({ submittedAt: initialDraft.submittedAt, stepIndex, values });
    }
  }, [initialDraft, isSubmitted, stepIndex, values]);

  return {
    form,
    stepIndex,
    submittedPhotosQuery,
    keptPhotos: getKeptPhotos(values.photos),
    submission,
    isSubmitted,
    openPreviousStep: () => {
      if (!form.isSubmitting) {
        form.resetForm({ values });
        setStepIndex(stepIndex - 1);
      }
    },
  };
}
