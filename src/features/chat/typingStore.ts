import { create } from 'zustand';

/** A typing member's device repeats `typing:start` at this interval. */
export const TYPING_EVENT_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = TYPING_EVENT_INTERVAL_MS + 2_000;

/** The timer that hides the indicator, by the ID of each conversation that shows one. */
type TypingState = Record<string, ReturnType<typeof setTimeout> | undefined>;

const useTypingStore = create<TypingState>(() => ({}));

export function showTypingIndicator(conversationId: string): void {
  clearTimeout(useTypingStore.getState()[conversationId]);
  const timer = setTimeout(() => hideTypingIndicator(conversationId), TYPING_TIMEOUT_MS);
  useTypingStore.setState({ [conversationId]: timer });
}

export function hideTypingIndicator(conversationId: string): void {
  clearTimeout(useTypingStore.getState()[conversationId]);
  useTypingStore.setState({ [conversationId]: undefined });
}

export function useIsOtherMemberTyping(conversationId: string): boolean {
  return useTypingStore((state) => state[conversationId] !== undefined);
}
