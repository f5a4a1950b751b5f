import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@app/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string | null;
  counter?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  style,
  children,
}: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            <FieldError message={error} />
            {!error && Boolean(hint) && (
              <Text variant="label" weight="regular" tone="secondary">
                {hint}
              </Text>
            )}
          </View>
          {counter !== undefined && (
            <Text variant="caption" tone="secondary" tabular>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
