import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { motion } from '@app/theme';
import { ListGap, SectionHeader } from '@components/ui';
import { isGroupHeader } from '../orderRows';
import type { OrderRow } from '../orderRows';
import { isOrderOpen } from '../orderStatus';
import type { LocalOrder } from '../pendingOrders';

const MOVE_TRANSITION = LinearTransition.duration(motion.sheetDurationMs);
// Anchoring the first visible row would hide a New group inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

const IsReorderingContext = createContext(false);

/** Cells are recycled while scrolling, so they animate only after a reorder. */
function AnimatedCell(props: ComponentProps<typeof Animated.View>) {
  const isReordering = useContext(IsReorderingContext);
  return (
    <Animated.View
      {...props}
      layout={isReordering ? MOVE_TRANSITION : undefined}
    />
  );
}

/** True from the render in which the sequence of rows changes until they have moved. */
function useIsReordering(rows: OrderRow[]): boolean {
  const sequence = rows.map(getRowKey).join();
  const [settledSequence, setSettledSequence] = useState(sequence);
  useEffect(() => {
    const timer = setTimeout(
      () => setSettledSequence(sequence),
      motion.sheetDurationMs,
    );
    return () => clearTimeout(timer);
  }, [sequence]);
  return sequence !== settledSequence;
}

function getRowKey(row: OrderRow): string {
  return row.id;
}

function getRowType(row: OrderRow): string {
  if (isGroupHeader(row)) {
    return 'header';
  }
  return isOrderOpen(row) ? 'open' : 'ended';
}

interface OrderListProps
  extends Omit<FlashListProps<OrderRow>, 'data' | 'renderItem'> {
  rows: OrderRow[];
  renderOrder(order: LocalOrder): ReactElement;
}

/** Group headers and order cards, which slide when their sequence changes. */
export function OrderList({ rows, renderOrder, ...listProps }: OrderListProps) {
  const listRef = useRef<FlashListRef<OrderRow>>(null);
  useScrollToTop(listRef);

  return (
    <IsReorderingContext.Provider value={useIsReordering(rows)}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item }) =>
          isGroupHeader(item) ? (
            <SectionHeader title={item.title} count={item.count} />
          ) : (
            renderOrder(item)
          )
        }
        ItemSeparatorComponent={ListGap}
        CellRendererComponent={AnimatedCell}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        {...listProps}
      />
    </IsReorderingContext.Provider>
  );
}
