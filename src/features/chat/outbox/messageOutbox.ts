import type { PhotoStore } from '@/services/photoStore';

import { getCachedMessages } from '../chatCache';
import { deliverMessage, type DeliveryContext } from './deliverMessage';
import { startOutboxSender } from './outboxSender';
import { getOutboxMessages, removeOutboxMessage, useOutboxStore } from './outboxStore';

/** Sends the outbox over the socket until the returned function is called. */
export function startMessageOutbox(context: DeliveryContext): () => void {
  const stopFunctions = [
    startOutboxSender((message, signal) => deliverMessage(context, message, signal)),
    startStoredMessageCleanup(context),
    startPhotoCleanup(context.photoStore),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** Removes a failed message that is in the history: only its acknowledgements were lost. */
function startStoredMessageCleanup({ queryClient, senderId }: DeliveryContext): () => void {
  const removeStoredMessages = (): void => {
    const failedMessages = getOutboxMessages().filter(({ status }) => status === 'failed');
    for (const { clientId, conversationId } of failedMessages) {
      const isStored = getCachedMessages(queryClient, conversationId).some(
        (message) => message.clientId === clientId && message.senderId === senderId,
      );
      if (isStored) removeOutboxMessage(clientId);
    }
  };

  const subscriptions = [
    useOutboxStore.subscribe(removeStoredMessages),
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated') removeStoredMessages();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Deletes a photo's file when its message leaves the outbox, whether sent or discarded. */
function startPhotoCleanup(photoStore: PhotoStore): () => void {
  return useOutboxStore.subscribe((state, previousState) => {
    const clientIds = new Set(state.messages.map(({ clientId }) => clientId));
    for (const { clientId, content } of previousState.messages) {
      if (content.kind === 'photo' && !clientIds.has(clientId)) {
        void photoStore.deletePhoto(content.file.fileName);
      }
    }
  });
}
