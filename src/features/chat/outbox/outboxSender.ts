import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';

import {
  getOutboxMessages,
  type OutboxMessage,
  removeOutboxMessage,
  updateOutboxMessage,
  useOutboxStore,
} from './outboxStore';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1_000;

/** Makes one attempt. It resolves once the server has stored the message. */
export type DeliverMessage = (message: OutboxMessage, signal: AbortSignal) => Promise<void>;

interface Attempt {
  clientId: string;
  controller: AbortController;
}

/**
 * Delivers queued messages until the returned function is called. Each conversation has at most
 * one attempt in flight, which keeps its messages in order.
 */
export function startOutboxSender(deliverMessage: DeliverMessage): () => void {
  const attemptsByConversationId = new Map<string, Attempt>();
  let isStopped = false;

  function startAttempts(): void {
    if (isStopped || !onlineManager.isOnline()) return;

    for (const message of getOutboxMessages()) {
      const { clientId, conversationId, status } = message;
      if (status !== 'queued' || attemptsByConversationId.has(conversationId)) continue;

      const controller = new AbortController();
      attemptsByConversationId.set(conversationId, { clientId, controller });
      void runAttempt(message, controller.signal).then(() => {
        attemptsByConversationId.delete(conversationId);
        startAttempts();
      });
    }
  }

  async function runAttempt(message: OutboxMessage, signal: AbortSignal): Promise<void> {
    try {
      await deliverMessage(message, signal);
      removeOutboxMessage(message.clientId);
    } catch (error) {
      // An attempt is aborted by going offline, by signing out and by deleting its message.
      if (signal.aborted) return;

      const changes = getFailureChanges(message, error);
      updateOutboxMessage(message.clientId, changes);
      if (changes.status === 'queued') await wait(RETRY_DELAY_MS * changes.failedAttemptCount);
    }
  }

  function abortAttempts(): void {
    attemptsByConversationId.forEach(({ controller }) => controller.abort());
  }

  function abortDeletedAttempts(): void {
    const clientIds = getOutboxMessages().map(({ clientId }) => clientId);
    attemptsByConversationId.forEach(({ clientId, controller }) => {
      if (!clientIds.includes(clientId)) controller.abort();
    });
  }

  const unsubscribeFromOutbox = useOutboxStore.subscribe(() => {
    abortDeletedAttempts();
    startAttempts();
  });
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) =>
    isOnline ? startAttempts() : abortAttempts(),
  );
  startAttempts();

  return () => {
    isStopped = true;
    unsubscribeFromOutbox();
    unsubscribeFromNetwork();
    abortAttempts();
  };
}

function getFailureChanges(
  message: OutboxMessage,
  error: unknown,
): Pick<OutboxMessage, 'status' | 'failedAttemptCount' | 'refusalCode'> {
  const failedAttemptCount = message.failedAttemptCount + 1;
  // `unauthorized` is an expired access token, which the socket replaces when it reconnects.
  if (error instanceof ApiError && !error.isTransient && error.code !== 'unauthorized') {
    return { status: 'failed', failedAttemptCount, refusalCode: error.code };
  }
  const status = failedAttemptCount < MAX_ATTEMPT_COUNT ? 'queued' : 'failed';
  return { status, failedAttemptCount };
}

function wait(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
