import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '@api/endpoints/listings';
import { useIsCompactLayout } from '@app/theme';
import { DishImage, Row, Text } from '@components/ui';
import { formatPence } from '@utils/money';

interface ListingSummaryProps {
  dish: Listing['dish'];
  pricePence: number;
  /** Shown struck through when given. */
  menuPricePence?: number;
  detail: string;
  trailing?: ReactNode;
}

export function ListingSummary({
  dish,
  pricePence,
  menuPricePence,
  detail,
  trailing,
}: ListingSummaryProps) {
  const isCompact = useIsCompactLayout();

  return (
    <Row>
      {!isCompact && (
        <DishImage category={dish.category} photoUrl={dish.photoUrl} />
      )}
      <View style={styles.text}>
        <Text variant="h4" maxFontSizeMultiplier={1.75}>
          {dish.name}
        </Text>
        <Text tone="secondary" tabular>
          <Text weight="bold" tabular>
            {formatPence(pricePence)}
          </Text>
          {menuPricePence !== undefined && (
            <>
              {' '}
              <Text tone="secondary" tabular style={styles.menuPrice}>
                {formatPence(menuPricePence)}
              </Text>
            </>
          )}
          {isCompact ? '\n' : ' · '}
          {detail}
        </Text>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  menuPrice: { textDecorationLine: 'line-through' },
});
