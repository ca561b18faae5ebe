import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import { rotateTokens } from '@/api/tokens';
import { CONVERSATION_ID, messagePhoto, VIEWER_ID } from '@/testing/chatFactories';
import { FakeChatServer } from '@/testing/fakeChatServer';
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
  fireEvent.press(await screen.findByText(actionLabel));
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
