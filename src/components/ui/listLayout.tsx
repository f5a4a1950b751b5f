import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';

/** A list's `contentContainerStyle`. The bottom padding clears the tab bar's raised button. */
export const listContentStyle = {
  paddingTop: spacing.xs,
  paddingHorizontal: spacing.gutter,
  paddingBottom: spacing.xxxl,
} as const;

/** A list's `ItemSeparatorComponent`. */
export function ListGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: spacing.cardGap },
});
