import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@app/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Moves children that do not fit onto a new line. */
  wrap?: boolean;
  spaceBetween?: boolean;
}

/** A horizontal stack with vertically centred children. */
export function Row({
  gap = 'md',
  wrap = false,
  spaceBetween = false,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap] },
        wrap && styles.wrap,
        spaceBetween && styles.spaceBetween,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});
