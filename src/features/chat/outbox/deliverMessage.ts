import type { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { uploadPhoto } from '@/api/media';
import { sendMessage } from '@/api/sendMessage';
import type { Schemas } from '@/api/types';
import type { PhotoStore } from '@/services/photoStore';

import { applyNewMessage } from '../cacheUpdates';
import { getCachedMessages } from '../chatCache';
import { type OutboxContent, type OutboxMessage, updateOutboxMessage } from './outboxStore';
import { setUploadProgress } from './uploadProgressStore';

/** An upload has no overall timeout, but one that stalls would block its conversation. */
export const UPLOAD_STALL_TIMEOUT_MS = 30_000;

export interface DeliveryContext {
  queryClient: QueryClient;
  photoStore: PhotoStore;
  senderId: string;
}

/** Makes one attempt: uploads the photo if there is one, sends the message, and caches it. */
export async function deliverMessage(
  { queryClient, photoStore, senderId }: DeliveryContext,
  message: OutboxMessage,
  signal: AbortSignal,
): Promise<void> {
  const { clientId, conversationId } = message;
  let { content } = message;

  if (content.kind === 'photo' && !content.upload) {
    const upload = await uploadMessagePhoto(photoStore, clientId, content.file.fileName, signal);
    content = { ...content, upload };
    updateOutboxMessage(clientId, { content });
  }

  const fields = getContentFields(content);
  const ack = await sendMessage({ clientId, conversationId, ...fields }, signal);

  // The server repeats `message:ack` for a retry, but not `message:new`.
  if (!getCachedMessages(queryClient, conversationId).some(({ id }) => id === ack.id)) {
    const photo = content.kind === 'photo' ? (content.upload ?? null) : null;
    const emptyFields = { text: null, photoUrl: null, lat: null, lng: null, offerId: null };
    applyNewMessage(queryClient, {
      ...emptyFields,
      ...fields,
      ...ack,
      senderId,
      photo,
      isRemoved: false,
      readAt: null,
    });
  }
}

type ContentFields =
  Exclude<OutboxContent, { kind: 'photo' }> | { kind: 'photo'; photoUrl: string | null };

function getContentFields(content: OutboxContent): ContentFields {
  if (content.kind !== 'photo') return content;
  return { kind: 'photo', photoUrl: content.upload?.url ?? null };
}

async function uploadMessagePhoto(
  photoStore: PhotoStore,
  clientId: string,
  fileName: string,
  attemptSignal: AbortSignal,
): Promise<Schemas['Photo']> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  const handleProgress = (progress: number): void => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
    setUploadProgress(clientId, progress);
  };

  attemptSignal.addEventListener('abort', abortUpload);
  handleProgress(0);
  try {
    const options = { onProgress: handleProgress, signal: controller.signal };
    return await uploadPhoto(photoStore, fileName, 'message', options);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new ApiError({ code: 'timeout', message: `The upload of ${fileName} did not finish.` });
  } finally {
    clearTimeout(stallTimer);
    setUploadProgress(clientId, undefined);
  }
}
