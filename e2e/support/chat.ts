import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

import type { Schemas } from '@/api/types';

import type { Member } from './api';
import { API_URL } from './environment';

type MessageContent = Omit<Schemas['SendMessageRequest'], 'clientId' | 'conversationId'>;

/** Returns the ID of the buyer's conversation about the listing. */
export async function createConversation(buyer: Member, listingId: string): Promise<string> {
  const { data } = await buyer.api.post<Schemas['Conversation']>('/conversations', { listingId });
  return data.id;
}

/** Sends messages over a socket of the member's own. A string is a text message. */
export async function sendMessages(
  member: Member,
  conversationId: string,
  contents: (string | MessageContent)[],
): Promise<void> {
  const auth = { token: member.tokens.accessToken };
  const socket = io(API_URL, { auth, transports: ['websocket'], forceNew: true });
  try {
    for (const content of contents) {
      const fields = typeof content === 'string' ? { kind: 'text', text: content } : content;
      await new Promise((resolve, reject) => {
        socket.off().on('message:ack', resolve);
        socket.on('message:error', ({ message }) => reject(new Error(message)));
        socket.emit('message:send', { clientId: randomUUID(), conversationId, ...fields });
      });
    }
  } finally {
    socket.disconnect();
  }
}

/** Returns the stored messages, oldest first. */
export async function getStoredMessages(
  member: Member,
  conversationId: string,
): Promise<Schemas['Message'][]> {
  const path = `/conversations/${conversationId}/messages?afterSequenceNumber=0`;
  return (await member.api.get<Schemas['MessagePage']>(path)).data.items;
}

export async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** A bubble's name holds its sender, its content, its time and, for an own message, its status. */
export function getBubble(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('message-list').getByRole('button', { name });
}
