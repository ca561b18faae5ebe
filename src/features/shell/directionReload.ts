import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Direction, LayoutDirection } from '@/services/layoutDirection';

const STORAGE_KEY = 'basta.directionReload';

/** What the app leaves for itself before it reloads to switch the layout direction. */
export interface DirectionReload {
  direction: Direction;
  /** The screen to reopen, or `null` to keep the launch screen. */
  pathname: string | null;
}

export async function startDirectionReload(
  layoutDirection: LayoutDirection,
  reload: DirectionReload,
): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(reload));
  await layoutDirection.reloadWithDirection(reload.direction);
}

/** Returns the reload that caused this launch, if any, and forgets it. */
export async function takeDirectionReload(): Promise<DirectionReload | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  await AsyncStorage.removeItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as DirectionReload);
}
