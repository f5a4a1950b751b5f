import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, useIsCompactLayout } from '@app/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Moves children that do not fit onto a new line. */
  wrap?: boolean;
  spaceBetween?: boolean;
  /** Becomes a column of full-width children in the compact layout. */
  stackWhenCompact?: boolean;
}

/** A horizontal stack with vertically centred children. */
export function Row({
  gap = 'md',
  wrap = false,
  spaceBetween = false,
  stackWhenCompact = false,
  style,
  ...viewProps
}: RowProps) {
  const isStacked = useIsCompactLayout() && stackWhenCompact;

  return (
    <View
      {...viewProps}
      style={[
        !isStacked && styles.row,
        { gap: spacing[gap] },
        wrap && !isStacked && styles.wrap,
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
