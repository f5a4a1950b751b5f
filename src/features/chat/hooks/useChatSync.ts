import { useSessionTask } from '@api/sessionTask';
// Metro evaluates modules on first use, and account deletion erases only the
// stores that have been created.
import '../draftStore';
import { startChatSync } from '../threadCache';

/** Keeps the cached threads current until sign-out. */
export function useChatSync(): void {
  useSessionTask(startChatSync);
}
