import { onlineManager } from '@tanstack/react-query';

import { SEND_TIMEOUT_MS } from '@/api/sendMessage';
import { apiMock } from '@/testing/apiMock';
import { ChatClient } from '@/testing/chatClient';
import { CONVERSATION_ID, messagePhoto } from '@/testing/chatFactories';
import { FakeChatServer } from '@/testing/fakeChatServer';
import { socketMock } from '@/testing/socketMock';

import { UPLOAD_STALL_TIMEOUT_MS } from './deliverMessage';
import {
  enqueueMessage,
  getOutboxMessages,
  removeOutboxMessage,
  retryMessage,
} from './outboxStore';

/** Longer than three attempts and the delays between them. */
const ALL_ATTEMPTS_MS = 4 * SEND_TIMEOUT_MS;

let server: FakeChatServer;
let client: ChatClient;

function sendText(text: string): void {
  enqueueMessage(CONVERSATION_ID, { kind: 'text', text });
}

function sendPhoto(): void {
  const file = { fileName: 'chair.jpg', width: 1600, height: 1200 };
  enqueueMessage(CONVERSATION_ID, { kind: 'photo', file });
}

function dropEvents(...droppedNames: string[]): void {
  server.transmit = (deliver, name) => {
    if (!droppedNames.includes(name)) setTimeout(deliver);
  };
}

/** Advances the clock while the server accepts each connection attempt. */
async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    socketMock.acceptConnection();
    await jest.advanceTimersByTimeAsync(500);
  }
}

function getStoredTexts(): (string | null)[] {
  return server.messages.map(({ text }) => text);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeChatServer();
  client = new ChatClient();
  client.start();
  await advanceTime(500);
});

afterEach(() => client.dispose());

it('marks a message as sent when the server acknowledges it', async () => {
  sendText('Hello');
  await advanceTime(500);

  expect(client.getShownMessages()).toEqual([{ text: 'Hello', status: 'sent' }]);
});

it('stores and shows a message once when its acknowledgement is lost', async () => {
  dropEvents('message:ack');
  sendText('Hello');
  await advanceTime(500);

  dropEvents();
  await advanceTime(ALL_ATTEMPTS_MS);

  expect(socketMock.getEmittedPayloads('message:send')).toHaveLength(2);
  expect(getStoredTexts()).toEqual(['Hello']);
  expect(client.getShownMessages()).toEqual([{ text: 'Hello', status: 'sent' }]);
});

it('shows an acknowledged message whose message:new event is lost', async () => {
  dropEvents('message:new');

  sendText('Hello');
  await advanceTime(500);

  expect(client.getShownMessages()).toEqual([{ text: 'Hello', status: 'sent' }]);
});

it('holds a message back until the previous one is acknowledged', async () => {
  dropEvents('message:send');

  sendText('First');
  sendText('Second');
  await advanceTime(500);

  expect(socketMock.getEmittedPayloads('message:send')).toMatchObject([{ text: 'First' }]);
});

it('does not hold back the messages of another conversation', async () => {
  dropEvents('message:send');

  sendText('First');
  enqueueMessage('conversation-2', { kind: 'text', text: 'Elsewhere' });
  await advanceTime(500);

  expect(socketMock.getEmittedPayloads('message:send')).toHaveLength(2);
});

it('delivers two queued messages once and in order after the app is killed', async () => {
  onlineManager.setOnline(false);
  sendText('First');
  sendText('Second');

  await client.restart();
  onlineManager.setOnline(true);
  await advanceTime(ALL_ATTEMPTS_MS);

  expect(getStoredTexts()).toEqual(['First', 'Second']);
});

it('counts no attempt while the device is offline', async () => {
  dropEvents('message:send');
  sendText('Hello');

  onlineManager.setOnline(false);
  await advanceTime(2 * ALL_ATTEMPTS_MS);

  expect(getOutboxMessages()).toMatchObject([{ status: 'queued', failedAttemptCount: 0 }]);
});

it('fails a message after three unacknowledged attempts', async () => {
  dropEvents('message:send');

  sendText('Hello');
  await advanceTime(2 * ALL_ATTEMPTS_MS);

  expect(socketMock.getEmittedPayloads('message:send')).toHaveLength(3);
  expect(client.getShownMessages()).toEqual([{ text: 'Hello', status: 'failed' }]);
});

it('fails a message when the device has a network but the socket never connects', async () => {
  socketMock.closeConnection('transport close');

  sendText('Hello');
  await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

  expect(client.getShownMessages()).toEqual([{ text: 'Hello', status: 'failed' }]);
});

it('replaces a connection on which an acknowledgement times out', async () => {
  dropEvents('message:send');

  sendText('Hello');
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);

  expect(socketMock).toMatchObject({ connected: false, active: true });
});

it('fails a refused message at once, with the reason', async () => {
  server.refusalCode = 'member_blocked';

  sendText('Hello');
  await advanceTime(500);

  expect(getOutboxMessages()).toMatchObject([{ status: 'failed', refusalCode: 'member_blocked' }]);
});

it('retries a message that meets a temporary server error', async () => {
  server.refusalCode = 'service_unavailable';
  sendText('Hello');
  await advanceTime(500);

  server.refusalCode = undefined;
  await advanceTime(ALL_ATTEMPTS_MS);

  expect(getStoredTexts()).toEqual(['Hello']);
});

it('sends later messages past a failed one', async () => {
  server.refusalCode = 'rate_limited';
  sendText('Refused');
  await advanceTime(500);

  server.refusalCode = undefined;
  sendText('Accepted');
  await advanceTime(500);

  expect(getStoredTexts()).toEqual(['Accepted']);
});

it('keeps the client ID when the member retries a failed message', async () => {
  dropEvents('message:ack');
  sendText('Hello');
  await advanceTime(ALL_ATTEMPTS_MS);

  dropEvents();
  getOutboxMessages().forEach(retryMessage);
  await advanceTime(500);

  expect(getStoredTexts()).toEqual(['Hello']);
  expect(getOutboxMessages()).toEqual([]);
});

it('removes a stored message from the outbox when every acknowledgement is lost', async () => {
  dropEvents('message:ack');
  sendText('Hello');

  await advanceTime(ALL_ATTEMPTS_MS);

  expect(getOutboxMessages()).toEqual([]);
});

it('does not send a message that is deleted while it waits for a connection', async () => {
  socketMock.closeConnection('transport close');
  sendText('Wrong chat');
  sendText('Hello');

  removeOutboxMessage(getOutboxMessages()[0]?.clientId ?? '');
  await jest.advanceTimersByTimeAsync(500);
  await advanceTime(ALL_ATTEMPTS_MS);

  expect(getStoredTexts()).toEqual(['Hello']);
});

describe('a photo', () => {
  it('is uploaded once when its message needs a second attempt', async () => {
    apiMock.onPost('/media').reply(201, messagePhoto);
    dropEvents('message:send');
    sendPhoto();
    await advanceTime(500);

    dropEvents();
    await advanceTime(ALL_ATTEMPTS_MS);

    expect(apiMock.history.post).toHaveLength(1);
    expect(server.messages).toMatchObject([{ photoUrl: messagePhoto.url }]);
  });

  it('is uploaded again when the member retries a refused message', async () => {
    apiMock.onPost('/media').reply(201, messagePhoto);
    server.refusalCode = 'validation_failed';
    sendPhoto();
    await advanceTime(500);

    getOutboxMessages().forEach(retryMessage);
    await advanceTime(500);

    expect(apiMock.history.post).toHaveLength(2);
  });

  it('counts a stalled upload as a failed attempt', async () => {
    apiMock.onPost('/media').reply(
      ({ signal }) =>
        new Promise((_resolve, reject) => {
          signal?.addEventListener?.('abort', () => reject(new Error('Aborted.')));
        }),
    );

    sendPhoto();
    await advanceTime(UPLOAD_STALL_TIMEOUT_MS + 500);

    expect(getOutboxMessages()).toMatchObject([{ status: 'queued', failedAttemptCount: 1 }]);
  });

  it('has its file deleted once it is sent', async () => {
    apiMock.onPost('/media').reply(201, messagePhoto);

    sendPhoto();
    await advanceTime(500);

    expect(client.services.photoStore.deletePhoto).toHaveBeenCalledWith('chair.jpg');
  });

  it('keeps its file after a failure, until the member discards it', async () => {
    const { deletePhoto } = client.services.photoStore;
    apiMock.onPost('/media').networkError();
    sendPhoto();
    await advanceTime(ALL_ATTEMPTS_MS);
    expect(deletePhoto).not.toHaveBeenCalled();

    getOutboxMessages().forEach(({ clientId }) => removeOutboxMessage(clientId));

    expect(deletePhoto).toHaveBeenCalledWith('chair.jpg');
  });
});
