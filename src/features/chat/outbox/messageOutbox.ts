import type { PhotoStore } from '@/services/photoStore';

import { deliverMessage, type DeliveryContext } from './deliverMessage';
import { startOutboxSender } from './outboxSender';
import { useOutboxStore } from './outboxStore';

/** Sends the outbox over the socket until the returned function is called. */
export function startMessageOutbox(context: DeliveryContext): () => void {
  const stopSender = startOutboxSender((message, signal) =>
    deliverMessage(context, message, signal),
  );
  const stopCleanup = startPhotoCleanup(context.photoStore);
  return () => {
    stopSender();
    stopCleanup();
  };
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
