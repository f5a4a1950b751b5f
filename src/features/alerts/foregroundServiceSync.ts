import {
  isTakingOrders,
  subscribeToTakingOrders,
} from '@features/orders/takingOrders';
import { getServices } from '@services/registry';
import type { Unsubscribe } from '@services/types';
import { isAppInForeground } from '@utils/appState';
import { SECOND_MS } from '@utils/time';

/**
 * A listing sells out before the order that emptied it reaches the phone, and a
 * stopped service cannot restart in the background. This spans several polls.
 */
const BACKGROUND_STOP_DELAY_MS = 60 * SECOND_MS;

/** Runs the service while taking orders. The adapter defers a background start. */
export function startForegroundServiceSync(): Unsubscribe {
  const { foregroundService } = getServices();
  let isRequested = false;
  let lastActiveAt = 0;

  function updateService(): void {
    if (isTakingOrders()) {
      lastActiveAt = Date.now();
      if (!isRequested) {
        isRequested = true;
        foregroundService.start();
      }
    } else if (
      isAppInForeground() ||
      Date.now() - lastActiveAt >= BACKGROUND_STOP_DELAY_MS
    ) {
      stopService();
    }
  }

  function stopService(): void {
    if (isRequested) {
      isRequested = false;
      foregroundService.stop();
    }
  }

  const unsubscribe = subscribeToTakingOrders(updateService);
  updateService();

  return () => {
    unsubscribe();
    stopService();
  };
}
