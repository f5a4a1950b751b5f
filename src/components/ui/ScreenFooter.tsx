import { View, type ViewProps } from 'react-native';

import { makeStyles, spacing } from '@app/theme';

import { useBottomInset } from './useBottomInset';

export function ScreenFooter(
  viewProps: Pick<ViewProps, 'children' | 'onLayout'>,
) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View
      {...viewProps}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    />
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  footer: {
    gap: 10,
    paddingTop: 14,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));
