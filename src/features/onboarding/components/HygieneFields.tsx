import { TextField } from '@components/ui';

import type { ProfileFieldsProps } from '../profileForm';
import { FieldGroup } from './FieldGroup';
import { RatingPicker } from './RatingPicker';

interface HygieneFieldsProps extends ProfileFieldsProps {
  /** For a screen whose heading already names the rating. */
  isRatingLabelHidden?: boolean;
}

export function HygieneFields({
  form,
  trackFields,
  isRatingLabelHidden,
}: HygieneFieldsProps) {
  return (
    <FieldGroup onLayout={trackFields('hygieneRating', 'hygieneRegisterId')}>
      <RatingPicker
        isLabelHidden={isRatingLabelHidden}
        value={form.values.hygieneRating}
        error={form.getError('hygieneRating')}
        onChange={rating => form.setFieldValue('hygieneRating', rating)}
      />
      <TextField
        {...form.getInputProps('hygieneRegisterId')}
        label="Register ID"
        hint="Find your business on ratings.food.gov.uk. Enter the number in the page's web address, or paste the whole link."
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FieldGroup>
  );
}
