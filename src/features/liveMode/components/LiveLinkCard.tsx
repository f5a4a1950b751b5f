import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { makeStyles, useIsCompactLayout, useTheme } from '@app/theme';
import { Button, Card, showErrorToast, Text } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { useServices } from '@services/ServicesContext';

const QR_CODE_SIZE = 176;

export function LiveLinkCard({ url }: { url: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { sharing } = useServices();
  const { businessName } = useVendor();

  const linkSharing = useMutation({
    mutationFn: () =>
      sharing.shareLink({
        url,
        message: `${businessName} is live on Nowtleft. Order before it's gone!`,
      }),
    onError: () =>
      showErrorToast("Couldn't share your link", 'Please try again.'),
  });

  return (
    <Card>
      {/* Dark on white in both themes: some scanners cannot read an inverted code. */}
      <View
        accessible
        role="img"
        aria-label="QR code for your live link"
        style={styles.qrCode}
      >
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          color={colors.onAccent}
          backgroundColor={colors.onBrand}
        />
      </View>
      <Text tone="secondary" align="center">
        Show this on your stream, or pin the link
      </Text>
      <View style={[styles.actions, !isCompact && styles.actionsRow]}>
        <View style={[styles.link, !isCompact && styles.linkInRow]}>
          <Text weight="semiBold" numberOfLines={1} selectable>
            {url.replace(/^https?:\/\//, '')}
          </Text>
        </View>
        <Button
          label="Share"
          icon={Share}
          size="medium"
          loading={linkSharing.isPending}
          onPress={() => linkSharing.mutate()}
        />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.onBrand,
  },
  actions: { gap: spacing.sm },
  actionsRow: { flexDirection: 'row' },
  link: {
    justifyContent: 'center',
    minHeight: sizes.cardButton,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  linkInRow: { flex: 1 },
}));
