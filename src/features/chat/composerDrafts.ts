import { createMemberStore } from '@/features/session/createMemberStore';

interface ComposerDraftState {
  /** The text that was typed but not sent, by conversation ID. */
  drafts: Record<string, string | undefined>;
}

const useComposerDraftStore = createMemberStore<ComposerDraftState>(
  { drafts: {} },
  { name: 'composerDrafts', version: 1 },
);

export function useComposerDraft(conversationId: string): string {
  return useComposerDraftStore((state) => state.drafts[conversationId] ?? '');
}

export function setComposerDraft(conversationId: string, text: string): void {
  useComposerDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [conversationId]: text || undefined },
  }));
}
