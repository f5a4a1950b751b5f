import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useConnectionStatus } from '@api/connectionStatus';
import type { Order } from '@api/endpoints/orders';
import { makeStyles } from '@app/theme';
import { GradientHeader, Row, Text } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import {
  useLiveListings,
  useTodayListings,
} from '@features/listings/hooks/useListings';
import { formatPence } from '@utils/money';
import { calculateDayTotals } from '../dayTotals';

/** The header is fixed, so it must leave room for the list at large text sizes. */
const MAX_HEADER_FONT_SCALE = 1.2;
const UNKNOWN_VALUE = '–';

const CONNECTION_LABELS = {
  connected: 'Connected',
  reconnecting: 'Reconnecting',
  offline: 'Offline',
};

function ConnectionPill() {
  const styles = useStyles();
  const status = useConnectionStatus();

  return (
    <Row gap="sm" style={styles.pill}>
      <View style={[styles.dot, status !== 'connected' && styles.warningDot]} />
      <Text
        variant="label"
        tone="onBrand"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {CONNECTION_LABELS[status]}
      </Text>
    </Row>
  );
}

interface StatProps {
  label: string;
  value: string | number | undefined;
  style?: StyleProp<ViewStyle>;
}

function Stat({ label, value, style }: StatProps) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value ?? 'not loaded'}`}
      style={[styles.stat, style]}
    >
      <Text
        variant="h2"
        weight="extraBold"
        tone="onBrand"
        tabular
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {value ?? UNKNOWN_VALUE}
      </Text>
      <Text
        variant="caption"
        tone="onBrand"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

interface OrdersHeaderProps {
  orders: Order[] | undefined;
  dayStart: string;
}

export function OrdersHeader({ orders, dayStart }: OrdersHeaderProps) {
  const styles = useStyles();
  const { businessName, city } = useVendor();
  const totals = orders && calculateDayTotals(orders, dayStart);
  const hasLoadedListings = useTodayListings().data !== undefined;
  const availableCount = useLiveListings().reduce(
    (sum, listing) => sum + listing.availableCount,
    0,
  );

  return (
    <GradientHeader
      title="Orders"
      overline={[businessName, city].filter(Boolean).join(' · ')}
      trailing={<ConnectionPill />}
    >
      <Row gap="sm">
        <Stat
          label="Earned today"
          value={totals && formatPence(totals.netPence)}
          style={styles.amountStat}
        />
        <View style={styles.divider} />
        <Stat label="Meals saved" value={totals?.mealCount} />
        <View style={styles.divider} />
        <Stat
          label="Still for sale"
          value={hasLoadedListings ? availableCount : undefined}
        />
      </Row>
    </GradientHeader>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  pill: {
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandOverlay,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandIndicator,
  },
  warningDot: { backgroundColor: colors.accent },
  stat: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' },
  amountStat: { flexShrink: 0 },
  divider: {
    alignSelf: 'stretch',
    width: 1,
    marginRight: spacing.xs,
    backgroundColor: colors.onBrandOverlay,
  },
}));
