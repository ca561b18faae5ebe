import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/api/types';

export type Account = Schemas['Account'];

interface SessionState {
  /** The signed-in member, or null for a guest. */
  account: Account | null;
  /** Whether the server ended the most recent session, in which case the app opens Sign in. */
  isExpired: boolean;
  /** The member whose draft and unsent messages are on this device. */
  dataOwnerId: string | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ account: null, isExpired: false, dataOwnerId: null }), {
    name: 'basta.session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Returns the signed-in member's account, or null for a guest. */
export function getAccount(): Account | null {
  return useSessionStore.getState().account;
}

/** Replaces the cached account. A late response for a member who has signed out is ignored. */
export function setAccount(account: Account): void {
  if (getAccount()?.id === account.id) useSessionStore.setState({ account });
}
