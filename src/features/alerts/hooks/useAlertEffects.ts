import { nanoid } from 'nanoid';
import { useEffect } from 'react';
import { useConnectionStatus } from '@api/connectionStatus';
import { putDeviceToken } from '@api/endpoints/deviceTokens';
import { useSessionStore } from '@api/session';
import { useSessionTask } from '@api/sessionTask';
import { useIsTakingOrders } from '@features/orders/hooks/useIsTakingOrders';
import { useServices } from '@services/ServicesContext';
import type { KeyValueStorage } from '@services/types';
import { startAlerts } from '../alertScheduler';
import { startForegroundServiceSync } from '../foregroundServiceSync';
import { startSeenReports } from '../seenReports';

const DEVICE_TOKEN_KEY = 'device-token.v1';

/** No push vendor issues a token, so the installation generates its own. */
function getDeviceToken(storage: KeyValueStorage): string {
  const token = storage.getItem(DEVICE_TOKEN_KEY) ?? nanoid();
  storage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

function useDeviceRegistration(): void {
  const { config, push, storage } = useServices();
  const isOnline = useConnectionStatus() !== 'offline';
  // The server deletes a device token together with its session.
  const sessionToken = useSessionStore(({ session }) => session?.token);

  useEffect(() => {
    push.register(getDeviceToken(storage));
  }, [push, storage]);

  useEffect(() => {
    if (isOnline && sessionToken) {
      const token = getDeviceToken(storage);
      // After a failure, the next reconnection or launch registers it.
      putDeviceToken({ token, platform: config.platform }).catch(() => {});
    }
  }, [config, isOnline, sessionToken, storage]);
}

function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const isTakingOrders = useIsTakingOrders();

  useEffect(() => {
    if (isTakingOrders) {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
  }, [isTakingOrders, keepAwake]);
}

/** Everything that gets an order noticed. Call it once while signed in. */
export function useAlertEffects(): void {
  useSessionTask(startAlerts);
  useSessionTask(startSeenReports);
  useSessionTask(startForegroundServiceSync);
  useKeepAwake();
  useDeviceRegistration();
}
