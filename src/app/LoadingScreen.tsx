import { ActivityIndicator, View } from 'react-native';
import { Wordmark } from '@components/ui';
import { makeStyles, useTheme } from './theme';

export function LoadingScreen() {
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.page}>
      <Wordmark />
      <ActivityIndicator aria-label="Loading" color={tones.brand.foreground} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    backgroundColor: colors.page,
  },
}));
