import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MESSAGE_PAGE_SIZE } from '@/api/conversations';
import { queryClient } from '@/api/queryClient';
import { apiMock } from '@/testing/apiMock';
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
  VIEWER_ID,
} from '@/testing/chatFactories';
import { FakeChatServer } from '@/testing/fakeChatServer';
import { renderConversation } from '@/testing/renderConversation';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { socketMock } from '@/testing/socketMock';

import { getActiveConversationId } from '../activeConversation';
import { getCachedMessages } from '../chatCache';
import * as messageBody from '../message/MessageBody';
import { chatKeys } from '../queryKeys';
import { ConversationScreen } from './ConversationScreen';

const conversationPath = `/conversations/${CONVERSATION_ID}`;
let server: FakeChatServer;

function renderScreen(): void {
  renderWithProviders(<ConversationScreen conversationId={CONVERSATION_ID} />);
}

beforeEach(() => {
  server = new FakeChatServer();
  focusManager.setFocused(true);
});

describe('loading', () => {
  it('shows a skeleton until the conversation arrives', async () => {
    renderScreen();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await screen.findByText('Omar');
  });

  it('says that an unknown conversation is unavailable', async () => {
    apiMock.onGet(conversationPath).reply(404, { code: 'not_found', message: '' });

    renderScreen();

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  });

  it('shows an error above the last message when the history fails to load', async () => {
    server.addMessages(2);
    apiMock.onGet(`${conversationPath}/messages`).networkError();

    renderScreen();

    expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  it('shows cached messages while offline', async () => {
    queryClient.setQueryData(chatKeys.conversation(CONVERSATION_ID), createConversation());
    queryClient.setQueryData(chatKeys.messages(CONVERSATION_ID), [createMessage(1)]);
    onlineManager.setOnline(false);

    renderScreen();

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('loads the previous page at the top of the history', async () => {
    server.addMessages(2 * MESSAGE_PAGE_SIZE + 10);
    await renderConversation();

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    await waitFor(() =>
      expect(getCachedMessages(queryClient, CONVERSATION_ID)).toEqual(server.messages.slice(10)),
    );
  });
});

describe('an empty conversation', () => {
  it('shows a safety tip', async () => {
    await renderConversation();

    expect(screen.getByText(/Meet in a public place/)).toBeOnTheScreen();
  });

  it('sends a suggested first message', async () => {
    await renderConversation();

    fireEvent.press(screen.getByRole('button', { name: 'Is it available?' }));

    await screen.findByTestId('status-sent');
    expect(server.messages).toMatchObject([{ text: 'Is it available?' }]);
  });
});

describe('live updates', () => {
  it.each([
    ['reserved', false, 'This item is reserved.'],
    ['reserved', true, 'This item is reserved for you.'],
    ['completed', false, 'This listing is completed.'],
    ['archived', false, 'This listing was taken down.'],
  ] as const)(
    'status %s, reserved for the viewer %p: "%s"',
    async (status, isReservedForViewer, text) => {
      await renderConversation();
      const listing = { ...server.conversation.listing, status, isReservedForViewer };
      server.conversation.listing = listing;

      server.emit('listing:update', { conversationId: CONVERSATION_ID, listing });

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it("derives each message's ticks from the other member's receipts", async () => {
    [1, 2, 3].forEach(() => server.addMessage({ senderId: VIEWER_ID }));
    await renderConversation();

    server.emit('receipt:update', {
      conversationId: CONVERSATION_ID,
      deliveredSequenceNumber: 2,
      readSequenceNumber: 1,
    });

    expect(await screen.findByLabelText(/Message 1.*Read$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Message 2.*Delivered$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Message 3.*Sent$/)).toBeOnTheScreen();
  });

  it('shows that the other member is typing until their message arrives', async () => {
    await renderConversation();
    await act(async () => server.emit('typing:update', { conversationId: CONVERSATION_ID }));
    expect(screen.getByText('typing…')).toBeOnTheScreen();

    await act(async () => server.addMessage());

    expect(screen.queryByText('typing…')).not.toBeOnTheScreen();
  });

  it('hides the text of a message that a moderator removes', async () => {
    const message = server.addMessage();
    await renderConversation();

    server.emit('message:update', { ...message, text: null, isRemoved: true });

    expect(await screen.findByText('This message was removed')).toBeOnTheScreen();
    expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
  });

  it('says that it is connecting while the socket is down', async () => {
    await renderConversation();

    act(() => socketMock.closeConnection('transport close'));

    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
  });

  it('counts the messages that arrive while the member reads older ones', async () => {
    server.addMessages(12);
    await renderConversation();
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 400 },
        contentSize: { width: 390, height: 1200 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });

    server.addMessages(2);

    expect(await screen.findByRole('button', { name: /latest message.*2/ })).toBeOnTheScreen();
  });

  it('renders only the new row when a message arrives', async () => {
    server.addMessages(12);
    const renderBody = jest.spyOn(messageBody, 'MessageBody');
    await renderConversation();
    renderBody.mockClear();

    server.addMessage();
    await screen.findByText('Message 13');

    expect(renderBody.mock.calls.map(([{ message }]) => message.clientId)).toEqual(['client-13']);
  });
});

describe('when the other member deletes their account', () => {
  beforeEach(async () => {
    await renderConversation();
    server.conversation.otherMember = { ...server.conversation.otherMember, isDeleted: true };
  });

  it('hides their name once their listing is archived', async () => {
    const listing = { ...server.conversation.listing, status: 'archived' } as const;

    server.emit('listing:update', { conversationId: CONVERSATION_ID, listing });

    expect(await screen.findByText('Deleted member')).toBeOnTheScreen();
  });

  it('replaces the composer once a message to them is refused', async () => {
    server.refusalCode = 'member_unavailable';

    fireEvent.press(screen.getByRole('button', { name: 'Is it available?' }));

    expect(await screen.findByText('This member deleted their account.')).toBeOnTheScreen();
  });
});

describe('read state', () => {
  it('marks the messages on screen as read', async () => {
    server.addMessages(3);

    await renderConversation();

    await waitFor(() => expect(server.getUnreadCount()).toBe(0));
  });

  it('leaves messages unread when the history fails to load', async () => {
    server.addMessages(3);
    apiMock.onGet(`${conversationPath}/messages`).networkError();

    await renderConversation();

    expect(socketMock.getEmittedPayloads('message:read')).toEqual([]);
  });

  it('keeps a divider above the first message that was unread on opening', async () => {
    server.addMessage({ senderId: VIEWER_ID });
    server.addMessages(2);
    await renderConversation();

    server.addMessage();
    await screen.findByText('Message 4');

    const textsNewestFirst = screen.getAllByText(/^(Message \d|New messages)$/);
    expect(textsNewestFirst.map(({ props }) => props.children)).toEqual([
      'Message 4',
      'Message 3',
      'New messages',
      'Message 2',
      'Message 1',
    ]);
  });

  it('leaves a message unread while the app is in the background', async () => {
    await renderConversation();
    act(() => focusManager.setFocused(false));

    server.addMessage();
    await screen.findByText('Message 1');

    expect(socketMock.getEmittedPayloads('message:read')).toEqual([]);
  });

  it('is the active conversation only while it is open', async () => {
    await renderConversation();
    expect(getActiveConversationId()).toBe(CONVERSATION_ID);

    screen.unmount();

    expect(getActiveConversationId()).toBeNull();
  });
});

it('separates the messages of different days', async () => {
  server.addMessage({ sentAt: '2025-01-02T12:00:00Z' });
  server.addMessages(2);

  await renderConversation();

  expect(screen.getAllByText(/^Today$|2025$/)).toHaveLength(2);
});
