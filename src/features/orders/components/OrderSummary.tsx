import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { spacing, useIsCompactLayout } from '@app/theme';
import { DishImage, PressableScale, Row, Text } from '@components/ui';
import type { TextTone } from '@components/ui';
import { formatOrderItems } from '../orderText';

interface OrderSummaryProps {
  order: Order;
  subtitle: string;
  /** The labelled time or amount at the end of the first line. */
  figure: { label: string; value: string; tone?: TextTone };
  imageSize?: number;
  children?: ReactNode;
}

/** The part of a card that opens the order. */
export function OrderSummary({
  order,
  subtitle,
  figure,
  imageSize,
  children,
}: OrderSummaryProps) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();

  return (
    <PressableScale
      accessibilityHint="Opens the order"
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.summary}
    >
      <Row stackWhenCompact>
        {!isCompact && (
          <DishImage
            category={order.dishCategory}
            photoUrl={order.dishPhotoUrl}
            size={imageSize}
          />
        )}
        <View style={styles.titles}>
          <Text variant="h4">{formatOrderItems(order)}</Text>
          <Text tone="secondary">{subtitle}</Text>
        </View>
        <View style={isCompact ? styles.inlineFigure : styles.figure}>
          <Text variant="caption" tone="secondary">
            {figure.label}
          </Text>
          <Text variant="h3" tone={figure.tone} tabular>
            {figure.value}
          </Text>
        </View>
      </Row>
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  titles: { flex: 1 },
  figure: { alignItems: 'flex-end' },
  inlineFigure: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
