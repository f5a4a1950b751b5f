import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { spacing } from '@app/theme';

export function FieldGroup(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  return <View {...props} style={styles.group} />;
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg, marginBottom: spacing.xs },
});
