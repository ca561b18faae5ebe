import type { Conversation, Message } from '@/api/conversations';
import type { ClientEvents, ServerEvents } from '@/api/socket';

import { apiMock } from './apiMock';
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
  messagePhoto,
  OTHER_MEMBER_ID,
  VIEWER_ID,
} from './chatFactories';
import { socketMock } from './socketMock';

/** Carries a frame or a response. A test replaces it to delay, repeat or drop the delivery. */
type Transmit = (deliver: () => void, name: string) => void;

/** Serves one conversation to the default account, over `apiMock` and `socketMock`. */
export class FakeChatServer {
  readonly messages: Message[] = [];
  conversation: Conversation = createConversation();
  /** While set, every `message:send` is refused with this error code. */
  refusalCode: string | undefined;
  transmit: Transmit = (deliver) => void Promise.resolve().then(deliver);
  private viewerReadSequenceNumber = 0;

  constructor() {
    const path = `/conversations/${CONVERSATION_ID}`;
    this.serve('/conversations', () => ({ items: [this.getConversation()], nextCursor: null }));
    this.serve('/conversations/unread-count', () => ({ totalUnreadCount: this.getUnreadCount() }));
    this.serve(path, () => this.getConversation());
    this.serve(`${path}/offers`, () => ({ items: [], nextCursor: null }));
    this.serve(`${path}/deal`, () => ({ deal: null }));
    this.serve(`${path}/messages`, ({ afterSequenceNumber, pageSize = 0 }) => ({
      items:
        afterSequenceNumber === undefined
          ? this.messages.slice(-pageSize).reverse()
          : this.messages.slice(afterSequenceNumber, afterSequenceNumber + pageSize),
    }));

    socketMock.emit.mockImplementation((name, payload, onAck) =>
      this.transmit(() => {
        if (name === 'message:send') this.handleSend(payload as ClientEvents['message:send']);
        if (name === 'message:read') this.handleRead(payload as ClientEvents['message:read']);
        if (onAck) this.transmit(onAck, 'ack');
      }, name),
    );
  }

  getUnreadCount(): number {
    const unreadMessages = this.messages.slice(this.viewerReadSequenceNumber);
    return unreadMessages.filter(({ senderId }) => senderId === OTHER_MEMBER_ID).length;
  }

  /** Stores and announces a message, which is from the other member by default. */
  addMessage(overrides: Partial<Message> = {}): Message {
    const message = createMessage(this.messages.length + 1, overrides);
    this.messages.push(message);
    this.emit('message:new', message);
    this.emitUnreadCount();
    return message;
  }

  /** Erases the content of a message, as moderation does, and announces it. */
  removeMessage(sequenceNumber: number): void {
    const message = createMessage(sequenceNumber, { isRemoved: true, text: null });
    this.messages[sequenceNumber - 1] = message;
    this.emit('message:update', message);
  }

  addMessages(messageCount: number): void {
    for (let index = 0; index < messageCount; index += 1) this.addMessage();
  }

  emit<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void {
    if (socketMock.connected) this.transmit(() => socketMock.receive(name, payload), name);
  }

  private getConversation(): Conversation {
    const lastMessage = this.messages.at(-1) ?? null;
    return { ...this.conversation, lastMessage, unreadCount: this.getUnreadCount() };
  }

  private serve(path: string, getBody: (params: Record<string, number>) => unknown): void {
    apiMock.onGet(path).reply(({ params }) => {
      const body = getBody(params);
      return new Promise((resolve) => this.transmit(() => resolve([200, body]), 'response'));
    });
  }

  private handleSend(request: ClientEvents['message:send']): void {
    const { clientId, conversationId, photoUrl } = request;
    if (this.refusalCode) {
      return this.emit('message:error', { clientId, code: this.refusalCode, message: 'Refused.' });
    }

    const photo = photoUrl ? messagePhoto : null;
    const { id, sequenceNumber, sentAt } =
      this.messages.find((message) => message.clientId === clientId) ??
      this.addMessage({ text: null, ...request, photo, senderId: VIEWER_ID });
    this.emit('message:ack', { clientId, id, conversationId, sequenceNumber, sentAt });
  }

  private handleRead({ sequenceNumber = 0 }: ClientEvents['message:read']): void {
    this.viewerReadSequenceNumber = Math.max(this.viewerReadSequenceNumber, sequenceNumber);
    this.emitUnreadCount();
  }

  private emitUnreadCount(): void {
    const unreadCount = this.getUnreadCount();
    this.emit('unread:update', {
      conversationId: CONVERSATION_ID,
      unreadCount,
      totalUnreadCount: unreadCount,
    });
  }
}
