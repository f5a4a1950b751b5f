import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { DigitBoxes, type DigitBoxesProps } from './DigitBoxes';
import { Field, type FieldProps } from './Field';

interface CodeFieldProps
  extends Omit<FieldProps, 'children' | 'counter'>,
    Pick<DigitBoxesProps, 'value' | 'length'> {
  /** Receives at most `length` digits; other typed or pasted characters are removed. */
  onChange: (code: string) => void;
  autoFocus?: boolean;
}

/** A one-time code input: digit boxes under a transparent text input, so paste and autofill work. */
export function CodeField({
  value,
  length,
  onChange,
  autoFocus,
  ...fieldProps
}: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // A whole code that is pasted after existing digits replaces them.
    const isCodeAppended = digits.length === value.length + length;
    onChange(isCodeAppended ? digits.slice(-length) : digits.slice(0, length));
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden>
          <DigitBoxes
            value={value}
            length={length}
            isActive={isFocused}
            hasError={Boolean(fieldProps.error)}
          />
        </View>
        <TextInput
          aria-label={fieldProps.label}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // iOS does not deliver touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
