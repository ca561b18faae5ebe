import { getMessages, type Message, MESSAGE_PAGE_SIZE } from '@/api/conversations';

/**
 * Returns the messages of both arrays once each, oldest first. A message of `incoming` wins,
 * except over a removed one: a late response or event must not restore its content.
 */
export function mergeMessages(existing: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map(existing.map((message) => [message.id, message]));
  for (const message of incoming) {
    if (!messagesById.get(message.id)?.isRemoved) messagesById.set(message.id, message);
  }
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
 * Fetches the newest page and everything back to the oldest cached message, any of which may have
 * been removed. `getCachedMessages` is read after every request, because the socket writes to the
 * cache meanwhile.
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

    const cachedMessages = getCachedMessages();
    const nextPageStart = findNextPageStart(cachedMessages, fetchedMessages);
    // An unchanged `nextPageStart` means that the server has nothing to fill the gap with.
    if (nextPageStart === undefined || nextPageStart === afterSequenceNumber) {
      return mergeMessages(cachedMessages, fetchedMessages);
    }
    afterSequenceNumber = nextPageStart;
  }
}

/** Returns the `afterSequenceNumber` of the next page to fetch, if one is needed. */
function findNextPageStart(
  cachedMessages: Message[],
  fetchedMessages: Message[],
): number | undefined {
  const oldestCachedNumber = cachedMessages[0]?.sequenceNumber ?? Infinity;
  const oldestFetchedNumber = fetchedMessages[0]?.sequenceNumber ?? 0;
  if (oldestCachedNumber < oldestFetchedNumber) return oldestCachedNumber - 1;
  return (
    findGapStart(fetchedMessages) ?? findGapStart(mergeMessages(cachedMessages, fetchedMessages))
  );
}

/** Fetches the page that ends just before `sequenceNumber`. */
export function fetchOlderMessages(
  conversationId: string,
  sequenceNumber: number,
): Promise<Message[]> {
  return getMessages(conversationId, Math.max(0, sequenceNumber - 1 - MESSAGE_PAGE_SIZE));
}
