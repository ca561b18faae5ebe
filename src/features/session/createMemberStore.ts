import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import { getMemberStorageKey, onMemberDataReset } from './memberData';

interface MemberStoreOptions<State> extends Pick<
  PersistOptions<State, Partial<State>>,
  'name' | 'migrate' | 'partialize' | 'onRehydrateStorage'
> {
  /**
   * Increase this when the stored state changes shape. `migrate` converts the state of another
   * version; without it, that state is discarded.
   */
  version: number;
}

type MemberStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', Partial<State>]]>
>;

/** Returns a store that survives a restart, and whose stored state is erased at sign-out. */
export function createMemberStore<State extends object>(
  initialState: State,
  {
    name,
    migrate = () => ({}),
    partialize = (state) => state,
    ...options
  }: MemberStoreOptions<State>,
): MemberStore<State> {
  const store = create<State>()(
    persist<State, [], [], Partial<State>>(() => initialState, {
      name: getMemberStorageKey(name),
      storage: createJSONStorage(() => AsyncStorage),
      migrate,
      partialize,
      ...options,
    }),
  );
  onMemberDataReset(() => store.setState(partialize(initialState)));
  return store;
}
