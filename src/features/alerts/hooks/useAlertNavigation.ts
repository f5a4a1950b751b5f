import { useEffect, useSyncExternalStore } from 'react';
import { navigationRef } from '@app/navigation/navigationRef';
import { useServices } from '@services/ServicesContext';
import type { NotificationTarget, Unsubscribe } from '@services/types';
import { getCachedAlerts, markAlertsSeen } from '../alertStore';
import { isRepeating } from '../orderAlerts';

interface AlertNavigation {
  /** The order whose chat is the current screen. */
  chatOrderId: string | undefined;
  hasBackButton: boolean;
}

function subscribeToNavigation(listener: () => void): Unsubscribe {
  const subscriptions = [
    navigationRef.addListener('ready', listener),
    navigationRef.addListener('state', listener),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function useNavigationValue<Value>(getValue: () => Value): Value | undefined {
  return useSyncExternalStore(subscribeToNavigation, () =>
    navigationRef.isReady() ? getValue() : undefined,
  );
}

function getRouteOrderId(
  routeName: 'OrderDetail' | 'Chat',
): string | undefined {
  const route = navigationRef.getCurrentRoute();
  return route?.name === routeName
    ? (route.params as { orderId: string }).orderId
    : undefined;
}

/** Covers the events so far. One that comes while the screen stays open alerts. */
function markOrderSeen(orderId: string, includesMessages: boolean): void {
  markAlertsSeen(
    getCachedAlerts().filter(
      alert =>
        alert.order.id === orderId && (includesMessages || isRepeating(alert)),
    ),
  );
}

export function openAlertTarget({ kind, orderId }: NotificationTarget): void {
  // The target can be the current screen, and then the route does not change.
  markOrderSeen(orderId, kind === 'message');
  navigationRef.navigate(kind === 'message' ? 'Chat' : 'OrderDetail', {
    orderId,
  });
}

/** Opens pressed notifications, and counts opening an order as seeing it. */
export function useAlertNavigation(): AlertNavigation {
  const { push } = useServices();
  const isReady = useNavigationValue(() => true);
  const detailOrderId = useNavigationValue(() =>
    getRouteOrderId('OrderDetail'),
  );
  const chatOrderId = useNavigationValue(() => getRouteOrderId('Chat'));
  const stackIndex = useNavigationValue(
    () => navigationRef.getRootState()?.index,
  );

  // The press that launched the app is delivered on subscription.
  useEffect(
    () => (isReady ? push.onPress(openAlertTarget) : undefined),
    [isReady, push],
  );

  useEffect(() => {
    const orderId = chatOrderId ?? detailOrderId;
    if (orderId) {
      markOrderSeen(orderId, orderId === chatOrderId);
    }
  }, [chatOrderId, detailOrderId]);

  return { chatOrderId, hasBackButton: Boolean(stackIndex) };
}
