import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import { rotateTokens } from '@/api/tokens';
import { apiMock } from '@/testing/apiMock';
import { CONVERSATION_ID, messagePhoto, VIEWER_ID } from '@/testing/chatFactories';
import { FakeChatServer } from '@/testing/fakeChatServer';
import { createOffer } from '@/testing/offerFactories';
import { renderConversation } from '@/testing/renderConversation';

import { enqueueMessage, getOutboxMessages, updateOutboxMessage } from '../outbox/outboxStore';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let server: FakeChatServer;

function addFailedMessage(): void {
  enqueueMessage(CONVERSATION_ID, { kind: 'text', text: 'Hello' });
  getOutboxMessages().forEach(({ clientId }) =>
    updateOutboxMessage(clientId, { status: 'failed' }),
  );
}

async function chooseMenuAction(messageText: string, actionLabel: string): Promise<void> {
  fireEvent(screen.getByText(messageText), 'longPress');
  const action = await screen.findByText(actionLabel);
  await act(async () => fireEvent.press(action));
}

beforeEach(() => {
  server = new FakeChatServer();
});

it('copies the text of a message from its menu', async () => {
  server.addMessage();
  await renderConversation();

  await chooseMenuAction('Message 1', 'Copy');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

it('reports a received message from its menu', async () => {
  apiMock.onPost('/reports').reply(204);
  const { id } = server.addMessage();
  await renderConversation();
  await chooseMenuAction('Message 1', 'Report message');

  fireEvent.press(await screen.findByText('Scam or fraud'));
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));

  await screen.findByText('Report sent. Thank you.');
  expect(JSON.parse(apiMock.history.post[0]?.data)).toMatchObject({
    targetType: 'message',
    targetId: id,
  });
});

it('replaces the composer after the sender is blocked from the menu', async () => {
  apiMock.onPost('/blocks').reply(() => {
    server.conversation.isBlockedByViewer = true;
    return [204];
  });
  server.addMessage();
  await renderConversation();
  await chooseMenuAction('Message 1', 'Block Omar');

  fireEvent.press(await screen.findByRole('button', { name: 'Block' }));

  expect(await screen.findByText('You blocked this member.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it.each([
  ['I have an iPhone 13', 'text-left'],
  ['عندي iPhone 13 للبيع', 'text-right'],
])('aligns "%s" by its own direction', async (text, expectedClassName) => {
  server.addMessage({ text });

  await renderConversation();

  expect(screen.getByText(text)).toHaveProp('className', expectedClassName);
});

it('offers no report for an own message', async () => {
  server.addMessage({ senderId: VIEWER_ID });
  await renderConversation();

  fireEvent(screen.getByText('Message 1'), 'longPress');

  await screen.findByText('Copy');
  expect(screen.queryByText(/^Report/)).not.toBeOnTheScreen();
});

it('deletes a queued message from its menu', async () => {
  await renderConversation();
  act(() => onlineManager.setOnline(false));
  act(() => enqueueMessage(CONVERSATION_ID, { kind: 'text', text: 'Hello' }));

  await chooseMenuAction('Hello', 'Delete message');

  expect(getOutboxMessages()).toEqual([]);
});

describe('an offer', () => {
  const offerFields = { kind: 'offer', text: null, offerId: 'offer-1' } as const;

  beforeEach(() => void apiMock.onGet('/offers/offer-1').reply(200, createOffer()));

  it('opens its menu on a long press', async () => {
    server.addMessage(offerFields);
    await renderConversation();

    fireEvent(await screen.findByText('Swap offer'), 'longPress');

    expect(await screen.findByText('Report message')).toBeOnTheScreen();
  });

  it('opens its menu from a button', async () => {
    server.addMessage(offerFields);
    await renderConversation();

    fireEvent.press(await screen.findByRole('button', { name: 'Message options' }));

    expect(await screen.findByText('Block Omar')).toBeOnTheScreen();
  });

  it('has no menu once its sender is deleted', async () => {
    server.conversation.otherMember.isDeleted = true;
    server.addMessage(offerFields);

    await renderConversation();

    await screen.findByText('Swap offer');
    expect(screen.queryByRole('button', { name: 'Message options' })).not.toBeOnTheScreen();
  });

  it('shows its sender whether it was read', async () => {
    server.conversation.readSequenceNumber = 1;
    server.addMessage({ ...offerFields, senderId: VIEWER_ID });

    await renderConversation();

    expect(await screen.findByRole('img', { name: 'Read' })).toBeOnTheScreen();
  });
});

describe('a failed message', () => {
  it('is sent again by "Tap to retry"', async () => {
    addFailedMessage();
    await renderConversation();

    fireEvent.press(screen.getByText('Not sent. Tap to retry'));

    expect(await screen.findByTestId('status-sent')).toBeOnTheScreen();
  });

  it('is deleted from its menu', async () => {
    addFailedMessage();
    await renderConversation();

    await chooseMenuAction('Hello', 'Delete message');

    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
  });

  it('leaves the outbox when the history shows that the server stored it', async () => {
    addFailedMessage();
    const clientId = getOutboxMessages()[0]?.clientId;
    server.addMessage({ clientId, senderId: VIEWER_ID, text: 'Hello' });

    await renderConversation();

    expect(screen.getAllByText('Hello')).toHaveLength(1);
    expect(getOutboxMessages()).toEqual([]);
  });
});

describe('a photo', () => {
  beforeEach(() => void server.addMessage({ kind: 'photo', text: null, photo: messagePhoto }));

  it('is requested with the current access token', async () => {
    await renderConversation();

    await act(() => rotateTokens({ accessToken: 'refreshed', refreshToken: 'refresh' }));

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
      uri: `https://api.basta.test${messagePhoto.thumbnailUrl}`,
      headers: { Authorization: 'Bearer refreshed' },
    });
  });

  it('opens full screen', async () => {
    await renderConversation();

    fireEvent.press(screen.getByRole('button', { name: /^Omar.*Photo/ }));

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });
});

it('opens a shared location in the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  server.addMessage({ kind: 'location', text: null, lat: 31.95, lng: 35.91 });
  await renderConversation();

  fireEvent.press(screen.getByText('Open in Maps'));

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/=31.95,35.91$/)));
});
