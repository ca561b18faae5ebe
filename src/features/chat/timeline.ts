import { isSameDay } from 'date-fns/isSameDay';

import type { Conversation, Message } from '@/api/conversations';

import { type ChatMessage, getMessageTime, isOutboxMessage } from './messageContent';
import type { OutboxMessage } from './outbox/outboxStore';

export type MessageStatus = 'queued' | 'failed' | 'sent' | 'delivered' | 'read';

export interface TimelineItem {
  /** Stays the same when the message moves from the outbox to the history. */
  key: string;
  message: ChatMessage;
  /** Null for the other member's messages. */
  status: MessageStatus | null;
  isFirstOfDay: boolean;
}

type Receipts = Pick<Conversation, 'deliveredSequenceNumber' | 'readSequenceNumber'>;

interface TimelineSources {
  messages: Message[];
  outboxMessages: OutboxMessage[];
  receipts: Receipts;
  viewerId: string;
}

/** Returns the stored messages and then the unsent ones, oldest first, each exactly once. */
export function buildTimeline({
  messages,
  outboxMessages,
  receipts,
  viewerId,
}: TimelineSources): TimelineItem[] {
  const storedKeys = new Set(messages.map((message) => getKey(message, viewerId)));
  const unsentMessages = outboxMessages.filter(
    (message) => !storedKeys.has(getKey(message, viewerId)),
  );

  return [...messages, ...unsentMessages].map((message, index, allMessages) => {
    const previousMessage = allMessages[index - 1];
    return {
      key: getKey(message, viewerId),
      message,
      status: getStatus(message, receipts, viewerId),
      isFirstOfDay:
        !previousMessage || !isSameDay(getMessageTime(previousMessage), getMessageTime(message)),
    };
  });
}

/** Counts the other member's messages that follow the item with `key`. */
export function countReceivedAfter(timeline: TimelineItem[], key: string): number {
  const index = timeline.findIndex((item) => item.key === key);
  if (index === -1) return 0;
  return timeline.slice(index + 1).filter(({ status }) => status === null).length;
}

/** A client ID is unique only per sender. */
function getKey(message: ChatMessage, viewerId: string): string {
  return `${isOutboxMessage(message) ? viewerId : message.senderId}:${message.clientId}`;
}

function getStatus(
  message: ChatMessage,
  receipts: Receipts,
  viewerId: string,
): MessageStatus | null {
  if (isOutboxMessage(message)) return message.status;
  if (message.senderId !== viewerId) return null;
  if (message.sequenceNumber <= receipts.readSequenceNumber) return 'read';
  return message.sequenceNumber <= receipts.deliveredSequenceNumber ? 'delivered' : 'sent';
}
