import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useIsCompactLayout, useTheme } from '@app/theme';
import { Gradient, Text } from '@components/ui';

interface LiveBannerProps {
  title: string;
  subtitle: string;
}

export function LiveBanner({ title, subtitle }: LiveBannerProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();

  return (
    <Gradient name="live" style={styles.banner}>
      {!isCompact && <Radio size={30} color={colors.onBrand} />}
      <View style={styles.titles}>
        <Text variant="h2" tone="onBrand" aria-live="polite">
          {title}
        </Text>
        <Text tone="onBrand">{subtitle}</Text>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
  },
  titles: { flex: 1 },
});
