import { View } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { makeStyles } from '@app/theme';
import { Card, Row, Text } from '@components/ui';
import { formatDateTime, formatIsoDate, formatTime } from '@utils/time';
import { isOrderOpen } from '../orderStatus';
import { formatHandover } from '../orderText';

const DOT_SIZE = 14;

interface Step {
  label: string;
  /** Undefined for a step that is still to come. */
  time?: string;
}

function createSteps(order: Order): Step[] {
  const labels = {
    placed: order.source === 'live_link' ? 'Ordered from your live' : 'Ordered',
    ready: 'Marked ready',
    customer_arrived: 'Customer arrived',
    rider_assigned: 'Rider assigned',
    rider_unassigned: 'Rider dropped out',
    rider_arrived: 'Rider arrived',
    collected: formatHandover(order),
    cancelled: 'Cancelled',
    no_show: 'No-show',
    no_show_corrected: 'No-show corrected',
  };
  const orderDate = formatIsoDate(order.createdAt);
  const steps: Step[] = order.timeline.map(({ type, occurredAt }) => ({
    label: labels[type],
    time:
      formatIsoDate(occurredAt) === orderDate
        ? formatTime(occurredAt)
        : formatDateTime(occurredAt),
  }));
  if (order.status === 'placed') {
    steps.push({ label: labels.ready });
  }
  if (isOrderOpen(order)) {
    steps.push({ label: labels.collected });
  }
  return steps;
}

interface OrderTimelineProps {
  order: Order;
}

export function OrderTimeline({ order }: OrderTimelineProps) {
  const styles = useStyles();
  const steps = createSteps(order);

  return (
    <Card role="list" aria-label="Timeline" style={styles.card}>
      {steps.map(({ label, time }, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          aria-label={`${label}, ${time ?? 'not yet'}`}
          style={styles.step}
        >
          <View style={styles.track}>
            <View style={[styles.line, index === 0 && styles.hidden]} />
            <View style={[styles.dot, time !== undefined && styles.filled]} />
            <View
              style={[styles.line, index === steps.length - 1 && styles.hidden]}
            />
          </View>
          <Row wrap spaceBetween gap="xs" style={styles.text}>
            <Text
              weight="semiBold"
              tone={time ? 'primary' : 'secondary'}
              style={styles.label}
            >
              {label}
            </Text>
            <Text tone="secondary" tabular style={styles.label}>
              {time}
            </Text>
          </Row>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  card: { gap: 0, paddingVertical: spacing.sm },
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', gap: 3 },
  line: { flex: 1, width: 2, backgroundColor: colors.brandMuted },
  hidden: { opacity: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  filled: {
    borderColor: colors.brandBorder,
    backgroundColor: colors.brandBorder,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
}));
