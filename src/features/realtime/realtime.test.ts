import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, type NetworkStateType } from 'expo-network';

import { MESSAGE_PAGE_SIZE } from '@/api/conversations';
import { queryClient } from '@/api/queryClient';
import { findListedConversation } from '@/features/chat/chatCache';
import { chatKeys } from '@/features/chat/queryKeys';
import { markConversationRead } from '@/features/chat/readMarks';
import { ChatClient } from '@/testing/chatClient';
import { CONVERSATION_ID, createMessage } from '@/testing/chatFactories';
import { FakeChatServer } from '@/testing/fakeChatServer';
import { socketMock } from '@/testing/socketMock';

let server: FakeChatServer;
let client: ChatClient;

async function flushNetwork(): Promise<void> {
  await jest.advanceTimersByTimeAsync(1_000);
}

async function connect(): Promise<void> {
  socketMock.acceptConnection();
  await flushNetwork();
}

function delayResponses(): void {
  server.transmit = (deliver, name) => void setTimeout(deliver, name === 'response' ? 300 : 0);
}

function getUnreadCounts(): unknown {
  return {
    row: findListedConversation(queryClient, CONVERSATION_ID)?.unreadCount,
    total: queryClient.getQueryData(chatKeys.unreadTotal),
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeChatServer();
  client = new ChatClient();
  client.start();
  await connect();
});

afterEach(() => client.dispose());

it('shows three messages that arrived while disconnected, in order, after reconnecting', async () => {
  socketMock.closeConnection('transport close');
  server.addMessages(3);

  await connect();

  expect(client.getShownTexts()).toEqual(['Message 1', 'Message 2', 'Message 3']);
});

it('catches up on more missed messages than a page holds', async () => {
  server.addMessage();
  await flushNetwork();
  socketMock.closeConnection('transport close');
  server.addMessages(3 * MESSAGE_PAGE_SIZE);

  await connect();

  expect(client.getShownTexts()).toEqual(server.messages.map(({ text }) => text));
});

it('fetches the missing message when a sequence number is skipped', async () => {
  server.addMessage();
  server.messages.push(createMessage(2));

  server.addMessage();
  await flushNetwork();

  expect(client.getShownTexts()).toEqual(['Message 1', 'Message 2', 'Message 3']);
});

it('catches up when the app returns to the foreground', async () => {
  focusManager.setFocused(false);
  server.messages.push(createMessage(1));

  focusManager.setFocused(true);
  await flushNetwork();

  expect(client.getShownTexts()).toEqual(['Message 1']);
});

it.each([
  ['replaces', 'CELLULAR', false],
  ['keeps', 'WIFI', true],
])('%s a Wi-Fi connection when the device reports %s', (_verb, type, expectedIsConnected) => {
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall ?? [];

  listener?.({ type: type as NetworkStateType, isConnected: true });

  expect(socketMock).toMatchObject({ connected: expectedIsConnected, active: true });
});

describe('a removed message', () => {
  const REMOVED_TEXT = 'This message was removed';

  it.each([
    ['in the newest page', 1],
    ['older than the newest page', 3 * MESSAGE_PAGE_SIZE],
  ])('loses its content after a reconnect when it is %s', async (_name, messageCount) => {
    server.addMessages(messageCount);
    await flushNetwork();
    socketMock.closeConnection('transport close');
    server.removeMessage(1);

    await connect();

    expect(client.getShownTexts()[0]).toBe(REMOVED_TEXT);
  });

  it('is not restored by a response in flight', async () => {
    server.addMessage();
    await flushNetwork();
    delayResponses();
    void queryClient.refetchQueries({ queryKey: chatKeys.all });
    await jest.advanceTimersByTimeAsync(100);

    server.removeMessage(1);
    await flushNetwork();

    expect(client.getShownTexts()).toEqual([REMOVED_TEXT]);
  });

  it("loses a deleted member's pin although its conversation is closed", async () => {
    server.addMessage({ kind: 'location', text: null, lat: 31.95, lng: 35.91 });
    server.addMessage();
    await flushNetwork();
    client.closeConversation();
    socketMock.closeConnection('transport close');
    server.conversation.otherMember = { ...server.conversation.otherMember, isDeleted: true };
    server.removeMessage(1);

    await connect();

    expect(client.getShownTexts()).toEqual([REMOVED_TEXT, 'Message 2']);
  });
});

it('keeps an event that is newer than a response in flight', async () => {
  delayResponses();
  void queryClient.refetchQueries({ queryKey: chatKeys.all });
  await jest.advanceTimersByTimeAsync(100);

  server.addMessage();
  await flushNetwork();

  expect(client.getShownTexts()).toEqual(['Message 1']);
  expect(getUnreadCounts()).toEqual({ row: 1, total: 1 });
});

it('loads the Chats list when an event interrupts its first request', async () => {
  socketMock.closeConnection('transport close');
  queryClient.removeQueries({ queryKey: chatKeys.list });
  delayResponses();
  socketMock.acceptConnection();
  await jest.advanceTimersByTimeAsync(100);

  server.addMessage();
  await flushNetwork();

  expect(getUnreadCounts()).toEqual({ row: 1, total: 1 });
});

it('counts one unread message after five are read and one more arrives', async () => {
  server.addMessages(5);
  await flushNetwork();
  markConversationRead(queryClient, CONVERSATION_ID, 5);
  await flushNetwork();

  server.addMessage();
  await flushNetwork();

  expect(getUnreadCounts()).toEqual({ row: 1, total: 1 });
});

it('clears the unread count of a conversation that is read offline', async () => {
  server.addMessages(2);
  await flushNetwork();
  onlineManager.setOnline(false);

  markConversationRead(queryClient, CONVERSATION_ID, 2);

  expect(getUnreadCounts()).toEqual({ row: 0, total: 0 });
});

it('reports what was read offline after reconnecting', async () => {
  server.addMessages(2);
  await flushNetwork();
  onlineManager.setOnline(false);
  markConversationRead(queryClient, CONVERSATION_ID, 2);

  onlineManager.setOnline(true);
  await connect();

  expect(server.getUnreadCount()).toBe(0);
});

it('repeats a read mark that a dead connection lost', async () => {
  server.addMessages(2);
  await flushNetwork();
  const { transmit } = server;
  server.transmit = jest.fn();
  markConversationRead(queryClient, CONVERSATION_ID, 2);
  socketMock.closeConnection('transport close');

  server.transmit = transmit;
  await connect();

  expect(server.getUnreadCount()).toBe(0);
});

it('does not repeat an acknowledged read mark', async () => {
  server.addMessage();
  markConversationRead(queryClient, CONVERSATION_ID, 1);
  await flushNetwork();
  socketMock.closeConnection('transport close');

  await connect();

  expect(socketMock.getEmittedPayloads('message:read')).toHaveLength(1);
});

it('reports a received message as delivered', async () => {
  server.addMessage();
  await flushNetwork();

  expect(socketMock.getEmittedPayloads('message:delivered')).toEqual([
    { conversationId: CONVERSATION_ID, sequenceNumber: 1 },
  ]);
});

it('reports missed messages as delivered after reconnecting', async () => {
  socketMock.closeConnection('transport close');
  server.addMessages(2);

  await connect();

  expect(socketMock.getEmittedPayloads('message:delivered')).toEqual([
    { conversationId: CONVERSATION_ID, sequenceNumber: 2 },
  ]);
});
