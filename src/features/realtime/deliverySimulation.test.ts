/** Runs the real outbox, socket client and cache over a seeded network that loses and repeats. */
import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { findListedConversation, getCachedMessages } from '@/features/chat/chatCache';
import { getLastContiguousSequenceNumber } from '@/features/chat/messageHistory';
import {
  enqueueMessage,
  getOutboxMessages,
  retryMessage,
} from '@/features/chat/outbox/outboxStore';
import { chatKeys } from '@/features/chat/queryKeys';
import { markConversationRead } from '@/features/chat/readMarks';
import { ChatClient } from '@/testing/chatClient';
import { CONVERSATION_ID, VIEWER_ID } from '@/testing/chatFactories';
import { FakeChatServer } from '@/testing/fakeChatServer';
import { socketMock } from '@/testing/socketMock';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const STEP_COUNT = 100;
const LOSS_PROBABILITY = 0.2;
const DUPLICATE_PROBABILITY = 0.2;
const LOSSY_EVENTS = ['message:send', 'message:ack'];

interface SimulationResult {
  writtenTexts: string[];
  /** The member retries these by hand, which places them after later messages. */
  failedTexts: Set<string>;
  storedOwnTexts: (string | null)[];
  storedTexts: (string | null)[];
  /** What the conversation showed after each step. */
  shownTextsByStep: string[][];
  finalShownTexts: string[];
  unreadCounts: { server: number; row: unknown; total: unknown };
}

/** The Park–Miller generator. It returns numbers from 0 to 1. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed * 7919;
  return () => (state = (state * 48271) % modulus) / modulus;
}

/** Frames keep their order, as on a WebSocket, while HTTP responses overtake them or lag. */
function makeUnreliable(server: FakeChatServer, random: () => number): void {
  let lastArrivalTime = 0;
  server.transmit = (deliver, name) => {
    if (name === 'response') return void setTimeout(deliver, random() * 800);
    if (LOSSY_EVENTS.includes(name) && random() < LOSS_PROBABILITY) return;

    lastArrivalTime = Math.max(lastArrivalTime, Date.now() + Math.ceil(random() * 300));
    setTimeout(deliver, lastArrivalTime - Date.now());
    if (random() < DUPLICATE_PROBABILITY) setTimeout(deliver, lastArrivalTime - Date.now());
  };
}

async function runSimulation(seed: number): Promise<SimulationResult> {
  const random = createRandom(seed);
  const server = new FakeChatServer();
  const client = new ChatClient();
  const writtenTexts: string[] = [];
  const failedTexts = new Set<string>();
  const shownTextsByStep: string[][] = [];

  const writeMessage = (): void => {
    const text = `Own ${writtenTexts.length + 1}`;
    writtenTexts.push(text);
    enqueueMessage(CONVERSATION_ID, { kind: 'text', text });
  };
  const readMessages = (): void => {
    const messages = getCachedMessages(queryClient, CONVERSATION_ID);
    markConversationRead(queryClient, CONVERSATION_ID, getLastContiguousSequenceNumber(messages));
  };
  const retryFailedMessages = (): void => {
    for (const message of getOutboxMessages().filter(({ status }) => status === 'failed')) {
      if (message.content.kind === 'text') failedTexts.add(message.content.text);
      retryMessage(message);
    }
  };
  const actions: (() => unknown)[] = [
    writeMessage,
    writeMessage,
    () => server.addMessage(),
    () => server.addMessage(),
    readMessages,
    retryFailedMessages,
    () => socketMock.closeConnection('transport close'),
    () => onlineManager.setOnline(!onlineManager.isOnline()),
    () => client.restart(),
  ];

  makeUnreliable(server, random);
  client.start();
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await actions[Math.floor(random() * actions.length)]?.();
    if (random() < 0.7) socketMock.acceptConnection();
    await jest.advanceTimersByTimeAsync(Math.floor(random() ** 3 * 8_000));
    shownTextsByStep.push(client.getShownTexts());
  }

  onlineManager.setOnline(true);
  do {
    retryFailedMessages();
    socketMock.acceptConnection();
    await jest.advanceTimersByTimeAsync(5_000);
  } while (getOutboxMessages().length > 0);
  await jest.advanceTimersByTimeAsync(60_000);

  const result = {
    writtenTexts,
    failedTexts,
    storedOwnTexts: server.messages
      .filter(({ senderId }) => senderId === VIEWER_ID)
      .map(({ text }) => text),
    storedTexts: server.messages.map(({ text }) => text),
    shownTextsByStep,
    finalShownTexts: client.getShownTexts(),
    unreadCounts: {
      server: server.getUnreadCount(),
      row: findListedConversation(queryClient, CONVERSATION_ID)?.unreadCount,
      total: queryClient.getQueryData(chatKeys.unreadTotal),
    },
  };
  await client.dispose();
  return result;
}

describe.each(SEEDS)('with seed %i', (seed) => {
  let result: SimulationResult;

  beforeAll(async () => {
    jest.useFakeTimers();
    result = await runSimulation(seed);
  });

  it('stores each written message once', () => {
    expect([...result.storedOwnTexts].sort()).toEqual([...result.writtenTexts].sort());
  });

  it('stores the messages that never failed in the order written', () => {
    const hasNeverFailed = (text: string | null): boolean => !result.failedTexts.has(text ?? '');

    expect(result.storedOwnTexts.filter(hasNeverFailed)).toEqual(
      result.writtenTexts.filter(hasNeverFailed),
    );
  });

  it('never shows a message twice', () => {
    const uniqueTextsByStep = result.shownTextsByStep.map((texts) => [...new Set(texts)]);

    expect(result.shownTextsByStep).toEqual(uniqueTextsByStep);
  });

  it("ends with the server's messages on screen, in the server's order", () => {
    expect(result.finalShownTexts).toEqual(result.storedTexts);
  });

  it("ends with the server's unread count in the Chats row and the tab badge", () => {
    const { server, row, total } = result.unreadCounts;

    expect({ row, total }).toEqual({ row: server, total: server });
  });
});
