import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@app/theme';

import { Divider } from './Divider';
import { listContentStyle } from './listLayout';
import { PullToRefresh } from './PullToRefresh';

interface CardListProps<Item>
  extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'onRefresh'> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** A virtualised list that looks like one `ListCard`. */
export function CardList<Item>({
  items,
  renderRow,
  onRefresh,
  ...listProps
}: CardListProps<Item>) {
  const styles = useStyles();

  return (
    <FlashList
      {...listProps}
      data={items}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === items.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listContentStyle}
      ListHeaderComponentStyle={styles.header}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    />
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  header: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
  cell: {
    paddingHorizontal: spacing.cardPadding,
    backgroundColor: colors.surface,
  },
  firstCell: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
