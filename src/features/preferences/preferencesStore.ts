import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/api/types';
import { onMemberDataReset } from '@/features/session/memberData';
import type { Language } from '@/lib/i18n';

type ServerPreferences = Schemas['PreferencesResponse'];

export type Preferences = Omit<ServerPreferences, 'userId' | 'updatedAt'>;

interface PreferencesState extends Preferences {
  /** Changes that the server has not confirmed. They take precedence over its copy. */
  unsyncedChanges: Partial<Preferences> | null;
  /** `updatedAt` of the newest server copy that was applied, in epoch milliseconds. */
  serverUpdateTime: number;
}

/** What a sign-out resets. The language and theme stay with the device. */
const MEMBER_DEFAULTS = {
  notifyMessages: true,
  notifyListings: true,
  unsyncedChanges: null,
  serverUpdateTime: 0,
};

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (): PreferencesState => ({
      language: getDeviceLanguage(),
      theme: 'system',
      ...MEMBER_DEFAULTS,
    }),
    {
      name: 'basta.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

onMemberDataReset(() => usePreferencesStore.setState(MEMBER_DEFAULTS));

/** Returns the first of the device's preferred languages that the app speaks. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'ar' || code === 'en') ?? 'en';
}

/** Reads the cached preferences. Await it before the first render. */
export async function loadPreferences(): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
}

export function getPreferences(): Preferences {
  const { language, theme, notifyMessages, notifyListings } = usePreferencesStore.getState();
  return { language, theme, notifyMessages, notifyListings };
}

/** Applies `changes` at once. `usePreferencesSync` sends them when it can. */
export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(({ unsyncedChanges }) => ({
    ...changes,
    unsyncedChanges: { ...unsyncedChanges, ...changes },
  }));
}

/** Adopts the server's copy, unless it is a late response that a newer copy has overtaken. */
export function applyServerPreferences(serverPreferences: ServerPreferences): void {
  const { language, theme, notifyMessages, notifyListings, updatedAt } = serverPreferences;
  const { unsyncedChanges, serverUpdateTime } = usePreferencesStore.getState();
  if (Date.parse(updatedAt) < serverUpdateTime) return;

  usePreferencesStore.setState({
    language,
    theme,
    notifyMessages,
    notifyListings,
    ...unsyncedChanges,
    serverUpdateTime: Date.parse(updatedAt),
  });
}

/** Marks `sentChanges` as synced, unless the member has changed something since they were sent. */
export function confirmChanges(sentChanges: Partial<Preferences>): void {
  if (usePreferencesStore.getState().unsyncedChanges === sentChanges) {
    usePreferencesStore.setState({ unsyncedChanges: null });
  }
}
