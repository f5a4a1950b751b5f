import Joi from 'joi';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import {
  DiscardChangesSheet,
  useForm,
  useLeaveGuard,
  useScrollToError,
} from '@components/forms';
import {
  AppBar,
  Banner,
  Button,
  ScrollScreen,
  SectionHeader,
  showSuccessToast,
} from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { AddressFields } from '@features/onboarding/components/AddressFields';
import { BusinessFields } from '@features/onboarding/components/BusinessFields';
import { HygieneFields } from '@features/onboarding/components/HygieneFields';
import { clearDraft } from '@features/onboarding/draft';
import {
  businessKeys,
  getProfileValues,
  hygieneKeys,
} from '@features/onboarding/profileForm';
import type { Profile } from '@features/onboarding/profileForm';

import { useUpdateVendor } from '../hooks/useUpdateVendor';
import { getProfileChanges, hasReviewedChange } from '../profileChanges';

const schema = Joi.object<Profile>({ ...businessKeys, ...hygieneKeys });

export function EditProfileScreen() {
  const vendor = useVendor();
  const [initialValues] = useState(() => getProfileValues(vendor));
  const update = useUpdateVendor();
  const form = useForm({
    initialValues,
    schema,
    onSubmit: async profile => {
      const { pendingChange } = await update.mutateAsync(
        getProfileChanges(profile, initialValues),
      );
      // An unsent resubmission would otherwise restore the previous details.
      clearDraft();
      const isInReview =
        pendingChange !== null && hasReviewedChange(profile, initialValues);
      showSuccessToast(isInReview ? 'Sent for review' : 'Profile saved');
      guard.closeScreen();
    },
  });
  const guard = useLeaveGuard(form.dirty);
  const { scrollRef, trackFields } = useScrollToError(form);

  return (
    <ScrollScreen
      header={<AppBar title="Edit profile" />}
      scrollRef={scrollRef}
      footer={
        <Button
          label={
            hasReviewedChange(form.values, initialValues)
              ? 'Save and send for review'
              : 'Save'
          }
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <BusinessFields form={form} trackFields={trackFields} />
      <SectionHeader title="Address and hygiene" />
      <Banner
        tone="info"
        icon={Info}
        message="Changing these needs a new review, usually one working day. You keep trading on your approved details in the meantime."
      />
      <AddressFields form={form} trackFields={trackFields} />
      <HygieneFields form={form} trackFields={trackFields} />
      <DiscardChangesSheet guard={guard} />
    </ScrollScreen>
  );
}
