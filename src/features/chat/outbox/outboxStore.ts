import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api/types';
import { createMemberStore } from '@/features/session/createMemberStore';
import type { StoredPhoto } from '@/services/photoStore';

export type OutboxContent =
  | { kind: 'text'; text: string }
  | { kind: 'photo'; file: StoredPhoto; upload?: Schemas['Photo'] }
  | { kind: 'location'; lat: number; lng: number };

/** A message that the server has not acknowledged. */
export interface OutboxMessage {
  /** The same on every attempt, which lets the server store the message once. */
  clientId: string;
  conversationId: string;
  content: OutboxContent;
  createdAt: string;
  status: 'queued' | 'failed';
  failedAttemptCount: number;
  /** The error code with which the server refused the message. */
  refusalCode?: string;
}

interface OutboxState {
  /** In the order in which the member wrote them. */
  messages: OutboxMessage[];
}

export const useOutboxStore = createMemberStore<OutboxState>(
  { messages: [] },
  { name: 'messageOutbox', version: 1 },
);

export function getOutboxMessages(): OutboxMessage[] {
  return useOutboxStore.getState().messages;
}

export function enqueueMessage(conversationId: string, content: OutboxContent): void {
  const message: OutboxMessage = {
    clientId: randomUUID(),
    conversationId,
    content,
    createdAt: new Date().toISOString(),
    status: 'queued',
    failedAttemptCount: 0,
  };
  useOutboxStore.setState({ messages: [...getOutboxMessages(), message] });
}

export function updateOutboxMessage(clientId: string, changes: Partial<OutboxMessage>): void {
  const messages = getOutboxMessages().map((message) =>
    message.clientId === clientId ? { ...message, ...changes } : message,
  );
  useOutboxStore.setState({ messages });
}

export function retryMessage({ clientId, content, refusalCode }: OutboxMessage): void {
  // The server deletes uploads that stay unattached, so a refused photo is uploaded again.
  const isUploadStale = content.kind === 'photo' && refusalCode !== undefined;
  updateOutboxMessage(clientId, {
    content: isUploadStale ? { ...content, upload: undefined } : content,
    status: 'queued',
    failedAttemptCount: 0,
    refusalCode: undefined,
  });
}

export function removeOutboxMessage(clientId: string): void {
  const messages = getOutboxMessages().filter((message) => message.clientId !== clientId);
  useOutboxStore.setState({ messages });
}
