import { StyleSheet, View } from 'react-native';
import type { DateRange, DishSales } from '@api/endpoints/sales';
import { spacing, useIsCompactLayout } from '@app/theme';
import {
  Banner,
  Card,
  DishImage,
  ListCard,
  ProgressBar,
  Row,
  SectionHeader,
  SkeletonList,
  Text,
} from '@components/ui';
import { formatPence } from '@utils/money';
import { useDishSales } from '../hooks/useSales';

function DishSalesRow({ dish, itemsSold, itemsUnsold, netPence }: DishSales) {
  const isCompact = useIsCompactLayout();

  return (
    <Row accessible style={styles.row}>
      {!isCompact && (
        <DishImage
          category={dish.category}
          photoUrl={dish.photoUrl}
          size={48}
        />
      )}
      <View style={styles.details}>
        <Row spaceBetween stackWhenCompact gap="sm">
          <Text variant="h4" style={styles.name}>
            {dish.name}
          </Text>
          <Text weight="bold" tabular>
            {formatPence(netPence)}
          </Text>
        </Row>
        <ProgressBar
          label={`${dish.name} portions sold`}
          value={itemsSold}
          max={itemsSold + itemsUnsold}
        />
        <Text variant="label" weight="medium" tone="secondary" tabular>
          {`${itemsSold} sold · ${itemsUnsold} unsold`}
        </Text>
      </View>
    </Row>
  );
}

function DishSalesList({ range }: { range: DateRange }) {
  const { data: dishSales, isError, refetch } = useDishSales(range);

  if (dishSales === undefined) {
    return isError ? (
      <Banner
        message="We couldn't load your dishes."
        action={{ label: 'Try again', onPress: refetch }}
      />
    ) : (
      <SkeletonList count={2} />
    );
  }
  if (dishSales.length === 0) {
    return (
      <Card>
        <Text tone="secondary">Nothing sold or left over on these dates.</Text>
      </Card>
    );
  }
  return (
    <ListCard>
      {dishSales.map(item => (
        <DishSalesRow key={item.dish.id} {...item} />
      ))}
    </ListCard>
  );
}

export function DishSalesSection({ range }: { range: DateRange }) {
  return (
    <>
      <SectionHeader title="By dish" />
      <DishSalesList range={range} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  name: { flexShrink: 1 },
});
