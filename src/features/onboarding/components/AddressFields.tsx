import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { radii, sizes } from '@app/theme';
import {
  Banner,
  ChipGroup,
  Field,
  Skeleton,
  SkeletonGroup,
  TextField,
} from '@components/ui';

import { useCities } from '../hooks/useCities';
import type { ProfileFieldsProps } from '../profileForm';
import { FieldGroup } from './FieldGroup';

function CityField({ form }: Pick<ProfileFieldsProps, 'form'>) {
  const { data: cities, isError, refetch } = useCities();

  if (cities) {
    return (
      <ChipGroup
        label="City"
        options={cities.map(({ name }) => ({ value: name, label: name }))}
        value={form.values.city}
        error={form.getError('city')}
        onChange={city => form.setFieldValue('city', city)}
      />
    );
  }

  return (
    <Field label="City" error={form.getError('city')}>
      {isError ? (
        <Banner
          message="We couldn't load the cities."
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      ) : (
        <SkeletonGroup>
          <Skeleton
            width={160}
            height={sizes.touchTarget}
            radius={radii.pill}
          />
        </SkeletonGroup>
      )}
    </Field>
  );
}

export function AddressFields({ form, trackFields }: ProfileFieldsProps) {
  const postcodeInputRef = useRef<TextInput>(null);

  return (
    <FieldGroup onLayout={trackFields('city', 'address', 'postcode')}>
      <CityField form={form} />
      <TextField
        {...form.getInputProps('address')}
        label="Trading address"
        placeholder="Number and street"
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => postcodeInputRef.current?.focus()}
      />
      <TextField
        {...form.getInputProps('postcode')}
        ref={postcodeInputRef}
        label="Postcode"
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FieldGroup>
  );
}
