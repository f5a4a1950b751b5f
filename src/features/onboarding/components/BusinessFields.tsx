import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@components/ui';

import type { ProfileFieldsProps } from '../profileForm';
import { FieldGroup } from './FieldGroup';

export function BusinessFields({ form, trackFields }: ProfileFieldsProps) {
  const cuisineInputRef = useRef<TextInput>(null);
  const phoneInputRef = useRef<TextInput>(null);

  return (
    <FieldGroup onLayout={trackFields('businessName', 'cuisine', 'phone')}>
      <TextField
        {...form.getInputProps('businessName')}
        label="Business name"
        textContentType="organizationName"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => cuisineInputRef.current?.focus()}
      />
      <TextField
        {...form.getInputProps('cuisine')}
        ref={cuisineInputRef}
        label="Cuisine"
        placeholder="Bakery, Thai, café…"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInputRef.current?.focus()}
      />
      <TextField
        {...form.getInputProps('phone')}
        ref={phoneInputRef}
        label="Phone number"
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
      />
    </FieldGroup>
  );
}
