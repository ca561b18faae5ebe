import AsyncStorage from '@react-native-async-storage/async-storage';

type ResetCallback = () => unknown;

const MEMBER_KEY_PREFIX = 'basta.member.';

const resetCallbacks = new Set<ResetCallback>();

/** Returns an AsyncStorage key that is erased with the member's data, even if its store is not loaded. */
export function getMemberStorageKey(name: string): string {
  return `${MEMBER_KEY_PREFIX}${name}`;
}

/**
 * Registers `callback` to erase a feature's data at sign-out, and when a different member signs in
 * after an expired session. Call it at module level, beside the store that it clears.
 */
export function onMemberDataReset(callback: ResetCallback): () => void {
  resetCallbacks.add(callback);
  return () => resetCallbacks.delete(callback);
}

export async function resetMemberData(): Promise<void> {
  // A failing callback must not leave the rest of the member's data on the device.
  await Promise.allSettled([...resetCallbacks].map(async (callback) => callback()));

  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(MEMBER_KEY_PREFIX)));
}
