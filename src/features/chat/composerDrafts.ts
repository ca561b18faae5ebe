import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getMemberStorageKey, onMemberDataReset } from '@/features/session/memberData';

interface ComposerDraftState {
  /** The text that was typed but not sent, by conversation ID. */
  drafts: Record<string, string | undefined>;
}

const useComposerDraftStore = create<ComposerDraftState>()(
  persist((): ComposerDraftState => ({ drafts: {} }), {
    name: getMemberStorageKey('composerDrafts'),
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onMemberDataReset(() => useComposerDraftStore.setState({ drafts: {} }));

export function useComposerDraft(conversationId: string): string {
  return useComposerDraftStore((state) => state.drafts[conversationId] ?? '');
}

export function setComposerDraft(conversationId: string, text: string): void {
  useComposerDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [conversationId]: text || undefined },
  }));
}
