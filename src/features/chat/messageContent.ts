import type { Message } from '@/api/conversations';
import type { Schemas } from '@/api/types';
import { i18n } from '@/lib/i18n';

import type { OutboxContent, OutboxMessage } from './outbox/outboxStore';

/** A message that the server has stored, or one that is still in the outbox. */
export type ChatMessage = Message | OutboxMessage;

export type MessageContent =
  | OutboxContent
  | { kind: 'uploadedPhoto'; photo: Schemas['Photo'] }
  | { kind: 'offer'; offerId: string }
  | { kind: 'removed' };

export function isOutboxMessage(message: ChatMessage): message is OutboxMessage {
  return 'content' in message;
}

export function getMessageTime(message: ChatMessage): string {
  return isOutboxMessage(message) ? message.createdAt : message.sentAt;
}

/** A stored message has no content after moderation, or after its photo or pin was erased. */
export function getMessageContent(message: ChatMessage): MessageContent {
  if (isOutboxMessage(message)) return message.content;

  const { text, photo, lat, lng, offerId, isRemoved } = message;
  if (isRemoved) return { kind: 'removed' };
  if (offerId) return { kind: 'offer', offerId };
  if (photo) return { kind: 'uploadedPhoto', photo };
  if (lat !== null && lng !== null) return { kind: 'location', lat, lng };
  if (text !== null) return { kind: 'text', text };
  return { kind: 'removed' };
}

/** Returns the text that stands for `message` in the Chats list and for screen readers. */
export function getMessageSummary(message: ChatMessage): string {
  const content = getMessageContent(message);
  switch (content.kind) {
    case 'text':
      return content.text;
    case 'photo':
    case 'uploadedPhoto':
      return i18n.t('chat:summary.photo');
    case 'location':
      return i18n.t('chat:summary.location');
    case 'offer':
      return i18n.t('chat:summary.offer');
    case 'removed':
      return i18n.t('chat:message.removed');
  }
}
