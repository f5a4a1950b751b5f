import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@app/theme';

import { Gradient } from './Gradient';
import { Row } from './Row';
import { Text } from './Text';

interface GradientHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The brand-coloured header of a screen that has `isUnderStatusBar`. */
export function GradientHeader({
  title,
  overline,
  trailing,
  children,
}: GradientHeaderProps) {
  const { top } = useSafeAreaInsets();

  return (
    <Gradient
      name="header"
      style={[styles.header, { paddingTop: top + spacing.md }]}
    >
      <Row>
        <View style={styles.titles}>
          {Boolean(overline) && (
            <Text
              weight="medium"
              tone="onBrand"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {overline}
            </Text>
          )}
          <Text variant="h1" tone="onBrand" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        {trailing}
      </Row>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 18,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  titles: { flex: 1 },
});
