import BellRing from 'lucide-react-native/icons/bell-ring';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing, useIsCompactLayout, useTheme } from '@app/theme';
import { PressableScale, Text } from '@components/ui';
import { markAlertsSeen, useActiveAlerts } from '../alertStore';
import { formatAlert, formatOtherAlerts } from '../alertText';
import {
  openAlertTarget,
  useAlertNavigation,
} from '../hooks/useAlertNavigation';
import { isRepeating } from '../orderAlerts';

const ICONS = { order: ReceiptText, arrival: BellRing, message: MessageCircle };
/** Clears the `AppBar`'s leading button. */
const BACK_BUTTON_INSET = spacing.gutter + 48 + spacing.sm;
const MAX_FONT_SCALE = 1.3;

/** Covers the header of every screen until a person opens or dismisses it. */
export function AlertBanner() {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const { chatOrderId, hasBackButton } = useAlertNavigation();
  const alerts = useActiveAlerts().filter(
    alert => isRepeating(alert) || alert.order.id !== chatOrderId,
  );
  if (alerts.length === 0) {
    return null;
  }

  const [alert, ...otherAlerts] = alerts;
  const { title, body } = formatAlert(alert);
  const Icon = ICONS[alert.kind];
  const color = isRepeating(alert) ? colors.onAccent : colors.textInverse;
  const textProps = { color, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View
      role="group"
      aria-label="Alert"
      style={[
        styles.banner,
        !isRepeating(alert) && styles.messageBanner,
        {
          top: insets.top + spacing.xs,
          left: insets.left + (hasBackButton ? BACK_BUTTON_INSET : spacing.md),
          right: insets.right + spacing.md,
        },
      ]}
    >
      <PressableScale
        onPress={() =>
          openAlertTarget({ kind: alert.kind, orderId: alert.order.id })
        }
        style={styles.content}
      >
        {!isCompact && <Icon size={24} color={color} />}
        <View style={styles.texts}>
          <Text variant="h4" weight="bold" {...textProps}>
            {title}
          </Text>
          <Text weight="medium" numberOfLines={2} {...textProps}>
            {body}
          </Text>
          {otherAlerts.length > 0 && (
            <Text variant="label" weight="bold" {...textProps}>
              {formatOtherAlerts(otherAlerts)}
            </Text>
          )}
        </View>
      </PressableScale>
      <PressableScale
        aria-label={
          otherAlerts.length > 0 ? 'Dismiss all alerts' : 'Dismiss alert'
        }
        onPress={() => markAlertsSeen(alerts)}
        style={styles.dismiss}
      >
        <X size={22} color={color} />
      </PressableScale>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes }) => ({
  banner: {
    position: 'absolute',
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  messageBanner: { backgroundColor: colors.text },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1 },
  dismiss: {
    width: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
