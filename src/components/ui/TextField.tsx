import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { makeStyles, useTheme } from '@app/theme';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'children'>,
    Omit<FieldProps, 'children' | 'counter'> {
  ref?: Ref<TextInput>;
  prefix?: string;
  icon?: LucideIcon;
  /** Shows a "12/200" counter. Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  prefix,
  icon: Icon,
  characterLimit,
  secureTextEntry = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter =
    characterLimit === undefined
      ? undefined
      : `${Array.from(inputProps.value ?? '').length}/${characterLimit}`;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {Icon && (
          <View style={styles.leading}>
            <Icon size={20} color={colors.textSecondary} />
          </View>
        )}
        {prefix !== undefined && (
          <Text variant="bodyLarge" tone="secondary" style={styles.leading}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brandBorder}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            Icon && styles.inputAfterIcon,
            prefix !== undefined && styles.inputAfterPrefix,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            variant="text"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(
  ({ colors, fonts, radii, sizes, spacing, tones, typography }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.input,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.brandBorder },
    invalid: { borderColor: tones.danger.foreground },
    leading: { paddingLeft: spacing.lg },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.input - 2,
      paddingLeft: spacing.lg,
      paddingRight: spacing.lg,
      paddingVertical: spacing.md,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.bodyLarge.fontSize,
      // The box's border is the focus indicator.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    inputAfterIcon: { paddingLeft: spacing.sm },
    inputAfterPrefix: { paddingLeft: 2 },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
  }),
);
