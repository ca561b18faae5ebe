import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryObserver } from '@tanstack/react-query';

import { configureApiClient } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { getCachedMessages } from '@/features/chat/chatCache';
import { getMessageSummary } from '@/features/chat/messageContent';
import { startMessageOutbox } from '@/features/chat/outbox/messageOutbox';
import { getOutboxMessages, useOutboxStore } from '@/features/chat/outbox/outboxStore';
import { createMessagesQuery, unreadTotalQuery } from '@/features/chat/queries';
import { buildTimeline } from '@/features/chat/timeline';
import { startRealtime } from '@/features/realtime/realtime';
import { resetMemberData } from '@/features/session/memberData';
import { useSessionStore } from '@/features/session/sessionStore';

import { CONVERSATION_ID, createConversation, VIEWER_ID } from './chatFactories';
import { createAccount } from './createAccount';
import { createMockServices } from './mockServices';

/** The app's chat logic without React, with the conversation and the tab badge on screen. */
export class ChatClient {
  readonly services = createMockServices();
  private stopFunctions: (() => void)[] = [];
  private stopObservingMessages: (() => void) | undefined;

  start(): void {
    const { apiUrl, photoStore } = this.services;
    configureApiClient({ apiUrl, onRefreshRefused: jest.fn() });
    useSessionStore.setState({ account: createAccount() });
    queryClient.mount();
    this.stopFunctions = [
      startMessageOutbox({ queryClient, photoStore, senderId: VIEWER_ID }),
      startRealtime(queryClient),
      new QueryObserver(queryClient, unreadTotalQuery).subscribe(jest.fn()),
    ];
    const messagesObserver = new QueryObserver(queryClient, createMessagesQuery(CONVERSATION_ID));
    this.stopObservingMessages = messagesObserver.subscribe(jest.fn());
  }

  closeConversation(): void {
    this.stopObservingMessages?.();
  }

  /** Kills the app and launches it again with only what the outbox had written to storage. */
  async restart(): Promise<void> {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    this.stop();
    useOutboxStore.setState(useOutboxStore.getInitialState());
    await AsyncStorage.multiSet(storedEntries.map(([key, value]) => [key, value ?? '']));
    await useOutboxStore.persist.rehydrate();
    this.start();
  }

  async dispose(): Promise<void> {
    this.stop();
    onlineManager.setOnline(true);
    await resetMemberData();
  }

  getShownMessages(): { text: string; status: string | null }[] {
    return buildTimeline({
      messages: getCachedMessages(queryClient, CONVERSATION_ID),
      outboxMessages: getOutboxMessages(),
      receipts: createConversation(),
      viewerId: VIEWER_ID,
    }).map(({ message, status }) => ({ text: getMessageSummary(message), status }));
  }

  getShownTexts(): string[] {
    return this.getShownMessages().map(({ text }) => text);
  }

  private stop(): void {
    this.closeConversation();
    this.stopFunctions.forEach((stop) => stop());
    queryClient.unmount();
    queryClient.clear();
  }
}
