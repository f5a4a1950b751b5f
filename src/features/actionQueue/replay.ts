import { create } from 'zustand';
import { subscribeToRecovery } from '@api/connectionStatus';
import { getErrorMessage, isRefusal } from '@api/errors';
import { flushQueryCache } from '@api/queryPersistence';
import { getSession } from '@api/session';
import type { Unsubscribe } from '@services/types';
import { SECOND_MS } from '@utils/time';
import { settleAction, useQueueStore } from './queueStore';
import type { QueuedAction } from './queueStore';
import { sendAction } from './sendAction';
import type { ActionResult } from './sendAction';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

type ResultListener = (result: ActionResult) => void;

const resultListeners = new Set<ResultListener>();

/** `failureCount` is the number of consecutive attempts that got no answer. */
export const useReplayStore = create(() => ({ failureCount: 0 }));

/**
 * Calls `listener` before an accepted action leaves the queue, so that the
 * cache holds its result by the time that it is no longer applied as pending.
 */
export function subscribeToActionResults(
  listener: ResultListener,
): Unsubscribe {
  resultListeners.add(listener);
  return () => resultListeners.delete(listener);
}

/** Sends the signed-in vendor's actions one at a time, oldest first, until stopped. */
export function startReplay(): Unsubscribe {
  const vendorId = getSession()?.vendorId;
  let isStopped = false;
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function isActive(): boolean {
    return !isStopped && getSession()?.vendorId === vendorId;
  }

  function scheduleRetry(): void {
    const { failureCount } = useReplayStore.getState();
    useReplayStore.setState({ failureCount: failureCount + 1 });
    retryTimer = setTimeout(
      sendNextAction,
      Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    );
  }

  function handleResult(action: QueuedAction, result: ActionResult): void {
    resultListeners.forEach(listener => listener(result));
    // The process can end at any time, so storage must always hold the action or its result.
    flushQueryCache();
    useReplayStore.setState({ failureCount: 0 });
    settleAction(action);
  }

  function handleError(action: QueuedAction, error: unknown): void {
    if (isRefusal(error)) {
      useReplayStore.setState({ failureCount: 0 });
      settleAction(action, getErrorMessage(error));
    } else {
      scheduleRetry();
    }
  }

  async function sendNextAction(): Promise<void> {
    const [action] = useQueueStore.getState().pendingActions;
    if (!action || isSending || !isActive()) {
      return;
    }
    clearTimeout(retryTimer);
    isSending = true;
    const outcome = await sendAction(action).then(
      result => ({ result }),
      (error: unknown) => ({ error }),
    );
    isSending = false;
    if (!isActive()) {
      return;
    }
    if ('result' in outcome) {
      handleResult(action, outcome.result);
    } else {
      handleError(action, outcome.error);
    }
  }

  function retryNow(): void {
    useReplayStore.setState({ failureCount: 0 });
    sendNextAction();
  }

  const subscriptions = [
    // Settling an action also changes the store, which sends the next one.
    useQueueStore.subscribe(sendNextAction),
    subscribeToRecovery(retryNow),
  ];
  sendNextAction();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    useReplayStore.setState({ failureCount: 0 });
  };
}
