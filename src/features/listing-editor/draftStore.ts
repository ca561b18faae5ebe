import { createMemberStore } from '@/features/session/createMemberStore';

import { hasContent, type ListingFormValues } from './formValues';

interface DraftState {
  draft: ListingFormValues | null;
  /** False until the stored draft has been read. */
  isLoaded: boolean;
}

export const useDraftStore = createMemberStore<DraftState>(
  { draft: null, isLoaded: false },
  {
    name: 'draft',
    version: 1,
    partialize: ({ draft }) => ({ draft }),
    onRehydrateStorage: () => markLoaded,
  },
);

/** Stores a copy of `values`, or no draft if they have no content. */
export function saveDraft(values: ListingFormValues): void {
  useDraftStore.setState({ draft: hasContent(values) ? { ...values } : null });
}

export function clearDraft(): void {
  useDraftStore.setState({ draft: null });
}

function markLoaded(): void {
  useDraftStore.setState({ isLoaded: true });
}
