import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionStore } from '@api/session';
import type { PublicScreenProps } from '@app/navigation/routes';
import { makeStyles, spacing } from '@app/theme';
import {
  Banner,
  Button,
  Gradient,
  LightStatusBar,
  Text,
  Wordmark,
} from '@components/ui';
import { WelcomeArt } from '../components/WelcomeArt';

export function WelcomeScreen({ navigation }: PublicScreenProps<'Welcome'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSessionExpired = useSessionStore(
    state => state.status === 'expired',
  );

  return (
    <View style={styles.page}>
      <LightStatusBar />
      <Gradient
        name="header"
        style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}
      >
        <Wordmark tone="onBrand" />
        <Text
          tone="onBrand"
          weight="medium"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          for kitchens in Leeds and Hull
        </Text>
        <WelcomeArt />
      </Gradient>
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.introduction}>
          {hasSessionExpired && (
            <Banner message="You've been signed out. Sign in again to keep taking orders." />
          )}
          <Text
            variant="h1"
            maxFontSizeMultiplier={1.3}
            style={styles.headline}
          >
            {"Sell what's left.\nWaste nowt."}
          </Text>
          <Text variant="bodyLarge" tone="secondary">
            List tonight's unsold meals in seconds and keep 90%. No setup fee,
            no contract.
          </Text>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label="Create an account"
            variant={hasSessionExpired ? 'secondary' : 'primary'}
            onPress={() =>
              navigation.navigate('EmailEntry', { purpose: 'signUp' })
            }
          />
          <Button
            label="Sign in"
            variant={hasSessionExpired ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  page: { flex: 1 },
  hero: {
    flex: 1,
    alignItems: 'center',
    marginBottom: -radii.sheet,
    paddingHorizontal: spacing.gutter,
    paddingBottom: radii.sheet,
  },
  panel: {
    maxHeight: '70%',
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  headline: { fontSize: 32, lineHeight: 36, letterSpacing: -0.8 },
  actions: {
    gap: 10,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
}));
