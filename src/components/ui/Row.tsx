import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, useIsCompactLayout } from '@app/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Moves children that do not fit onto a new line. */
  wrap?: boolean;
  spaceBetween?: boolean;
  /** Puts each child on its own line in the compact layout. */
  stackWhenCompact?: boolean;
}

/** A horizontal stack with vertically centred children. */
export function Row({
  gap = 'md',
  wrap = false,
  spaceBetween = false,
  stackWhenCompact = false,
  style,
  children,
  ...viewProps
}: RowProps) {
  const isStacked = useIsCompactLayout() && stackWhenCompact;

  if (isStacked) {
    // Each child keeps a horizontal parent, so its `flex` still sets its width and not its height.
    return (
      <View {...viewProps} style={[{ gap: spacing[gap] }, style]}>
        {Children.map(children, child =>
          child ? <View style={styles.row}>{child}</View> : null,
        )}
      </View>
    );
  }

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
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});
