import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemberStore } from './createMemberStore';
import { resetMemberData } from './memberData';

const INITIAL_STATE = { notes: [] as string[] };

beforeEach(async () => {
  await AsyncStorage.clear();
  const previousStore = createMemberStore({ notes: ['old'] }, { name: 'notes', version: 1 });
  await previousStore.persist.rehydrate();
  await previousStore.setState({ notes: ['stored'] });
});

it('restores the state of the same version', async () => {
  const store = createMemberStore(INITIAL_STATE, { name: 'notes', version: 1 });

  await store.persist.rehydrate();

  expect(store.getState()).toEqual({ notes: ['stored'] });
});

it('discards the state of another version', async () => {
  const store = createMemberStore(INITIAL_STATE, { name: 'notes', version: 2 });

  await store.persist.rehydrate();

  expect(store.getState()).toEqual(INITIAL_STATE);
});

it('converts the state of another version with migrate', async () => {
  const store = createMemberStore(INITIAL_STATE, {
    name: 'notes',
    version: 2,
    migrate: (state, version) => ({
      notes: (state as typeof INITIAL_STATE).notes.map((note) => `${note} in version ${version}`),
    }),
  });

  await store.persist.rehydrate();

  expect(store.getState()).toEqual({ notes: ['stored in version 1'] });
});

it("resets only the stored fields with the member's data", async () => {
  const store = createMemberStore(
    { ...INITIAL_STATE, isLoaded: false },
    { name: 'notes', version: 1, partialize: ({ notes }) => ({ notes }) },
  );
  await store.persist.rehydrate();
  await store.setState({ isLoaded: true });

  await resetMemberData();

  expect(store.getState()).toEqual({ notes: [], isLoaded: true });
});
