import { useOutboxStore } from './outbox/outboxStore';

export function useHasUnsentMessages(): boolean {
  return useOutboxStore((state) => state.messages.length > 0);
}
