import { useSessionTask } from '@api/sessionTask';
import { startChatSync } from '../threadCache';

/** Keeps the cached threads current until sign-out. */
export function useChatSync(): void {
  useSessionTask(startChatSync);
}
