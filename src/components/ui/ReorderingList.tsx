import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  type ComponentProps,
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { motion } from '@app/theme';

import { ListGap } from './listLayout';

const MOVE_TRANSITION = LinearTransition.duration(motion.sheetDurationMs);
// Anchoring the first visible row would hide a group inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

interface KeyedRow {
  id: string;
}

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
function useIsReordering(rows: KeyedRow[]): boolean {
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

function getRowKey(row: KeyedRow): string {
  return row.id;
}

interface ReorderingListProps<Row>
  extends Omit<FlashListProps<Row>, 'data' | 'keyExtractor'> {
  rows: Row[];
}

/** A virtualised list of cards, which slide when their sequence changes. */
export function ReorderingList<Row extends KeyedRow>({
  rows,
  ...listProps
}: ReorderingListProps<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);

  return (
    <IsReorderingContext.Provider value={useIsReordering(rows)}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        ItemSeparatorComponent={ListGap}
        CellRendererComponent={AnimatedCell}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        {...listProps}
      />
    </IsReorderingContext.Provider>
  );
}
