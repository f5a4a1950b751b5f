import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import type { Order } from '@api/endpoints/orders';
import { showSuccessToast, useTapGuard } from '@components/ui';
import { formatPence } from '@utils/money';
import { PickupCodeSheet } from '../components/PickupCodeSheet';
import { markOrderCollected, markOrderReady } from '../orderActions';
import type { MainAction } from '../orderStatus';
import { formatHandover, formatOrderLabel } from '../orderText';

export type MainActionHandler = (order: Order, action: MainAction) => void;

interface MainActionControls {
  /** Keeps its identity between renders. */
  performAction: MainActionHandler;
  isBlockingTaps: boolean;
  /** The screen must render this. */
  pickupCodeSheet: ReactNode;
}

function collectOrder(order: Order, pickupCode?: string): void {
  markOrderCollected(order, pickupCode);
  showSuccessToast(
    `${formatHandover(order)}. You earn ${formatPence(order.vendorNetPence)}`,
    formatOrderLabel(order),
  );
}

/** Mark ready and Mark collected, with the keypad that a collection needs. */
export function useMainAction(): MainActionControls {
  const { isBlocking, acceptTap } = useTapGuard();
  const [keypadOrder, setKeypadOrder] = useState<Order>();

  const performAction = useCallback<MainActionHandler>(
    (order, action) => {
      if (!acceptTap()) {
        return;
      }
      if (action === 'ready') {
        markOrderReady(order);
      } else if (order.fulfilment === 'delivery') {
        collectOrder(order);
      } else {
        setKeypadOrder(order);
      }
    },
    [acceptTap],
  );

  return {
    performAction,
    isBlockingTaps: isBlocking,
    pickupCodeSheet: keypadOrder && (
      <PickupCodeSheet
        key={keypadOrder.id}
        order={keypadOrder}
        onMatch={pickupCode => collectOrder(keypadOrder, pickupCode)}
        onHidden={() => setKeypadOrder(undefined)}
      />
    ),
  };
}
