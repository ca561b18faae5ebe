import type { Conversation, Message } from '@/api/conversations';
import type { Schemas } from '@/api/types';

import { createAccount } from './createAccount';

export const CONVERSATION_ID = 'conversation-1';
export const VIEWER_ID = createAccount().id;
export const OTHER_MEMBER_ID = 'member-2';

export const messagePhoto: Schemas['Photo'] = {
  url: '/media/photo.jpg',
  thumbnailUrl: '/media/photo-thumbnail.jpg',
  placeholder: 'data:image/jpeg;base64,',
  width: 1600,
  height: 1200,
};

/** Returns a text message from the other member. */
export function createMessage(sequenceNumber: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequenceNumber}`,
    conversationId: CONVERSATION_ID,
    sequenceNumber,
    senderId: OTHER_MEMBER_ID,
    clientId: `client-${sequenceNumber}`,
    kind: 'text',
    text: `Message ${sequenceNumber}`,
    photoUrl: null,
    photo: null,
    lat: null,
    lng: null,
    offerId: null,
    isRemoved: false,
    sentAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

/** Returns a conversation in which the default account asks Omar about his listing. */
export function createConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: CONVERSATION_ID,
    listingId: 'listing-1',
    sellerId: OTHER_MEMBER_ID,
    buyerId: VIEWER_ID,
    listing: {
      id: 'listing-1',
      title: 'Blue reading chair',
      type: 'sale',
      status: 'active',
      priceMinor: 45_000,
      currency: 'JOD',
      photo: null,
      isReservedForViewer: false,
    },
    otherMember: {
      id: OTHER_MEMBER_ID,
      displayName: 'Omar',
      avatarUrl: null,
      ratingAverage: 4.8,
      ratingCount: 7,
      isDeleted: false,
      createdAt: '2026-01-01T09:00:00Z',
    },
    lastMessage: null,
    lastMessageText: '',
    lastMessageAt: '2027-01-05T09:00:00Z',
    unreadBySeller: 0,
    unreadByBuyer: 0,
    unreadCount: 0,
    deliveredSequenceNumber: 0,
    readSequenceNumber: 0,
    isBlockedByViewer: false,
    ...overrides,
  };
}
