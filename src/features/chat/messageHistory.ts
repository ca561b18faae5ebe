import { getMessages, type Message, MESSAGE_PAGE_SIZE } from '@/api/conversations';

/** Returns the messages of both arrays once each, oldest first. A message of `incoming` wins. */
export function mergeMessages(existing: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map([...existing, ...incoming].map((message) => [message.id, message]));
  return [...messagesById.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** Returns the sequence number that precedes the first gap in `messages`, if there is a gap. */
export function findGapStart(messages: Message[]): number | undefined {
  return messages.find((message, index) => {
    const nextMessage = messages[index + 1];
    return nextMessage && nextMessage.sequenceNumber !== message.sequenceNumber + 1;
  })?.sequenceNumber;
}

/** Returns the highest sequence number that no missing message precedes, or 0 with no messages. */
export function getLastContiguousSequenceNumber(messages: Message[]): number {
  return findGapStart(messages) ?? messages.at(-1)?.sequenceNumber ?? 0;
}

export function hasOlderMessages(messages: Message[]): boolean {
  return (messages[0]?.sequenceNumber ?? 1) > 1;
}

/**
 * Fetches the newest page and whatever lies between it and the cached messages.
 * `getCachedMessages` is read after every request, because the socket writes to the cache meanwhile.
 */
export async function fetchCurrentMessages(
  conversationId: string,
  getCachedMessages: () => Message[],
): Promise<Message[]> {
  let fetchedMessages: Message[] = [];
  let afterSequenceNumber: number | undefined;

  for (;;) {
    const page = await getMessages(conversationId, afterSequenceNumber);
    fetchedMessages = mergeMessages(fetchedMessages, page);

    const messages = mergeMessages(getCachedMessages(), fetchedMessages);
    const gapStart = findGapStart(messages);
    // An unchanged `gapStart` means that the server has nothing to fill the gap with.
    if (gapStart === undefined || gapStart === afterSequenceNumber) return messages;
    afterSequenceNumber = gapStart;
  }
}

/** Fetches the page that ends just before `sequenceNumber`. */
export function fetchOlderMessages(
  conversationId: string,
  sequenceNumber: number,
): Promise<Message[]> {
  return getMessages(conversationId, Math.max(0, sequenceNumber - 1 - MESSAGE_PAGE_SIZE));
}
