import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getMemberStorageKey, onMemberDataReset } from '@/features/session/memberData';

import { hasContent, type ListingFormValues } from './formValues';

interface DraftState {
  draft: ListingFormValues | null;
  /** False until the stored draft has been read. */
  isLoaded: boolean;
}

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ draft: null, isLoaded: false }), {
    name: getMemberStorageKey('draft'),
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ draft }) => ({ draft }),
    onRehydrateStorage: () => markLoaded,
  }),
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

onMemberDataReset(clearDraft);
