import { loadAsync as loadFontsAsync } from 'expo-font';

import { getLanguageDirection } from '@/lib/i18n';
import { fontAssets } from '@/lib/theme';
import type { Services } from '@/services/services';

import { startDirectionReload, takeDirectionReload } from './directionReload';
import { restoreAppState } from './restoreAppState';

export interface Launch {
  /** The screen on which the member switched the layout direction, just before this launch. */
  returnPathname: string | null;
}

/** Loads what the first screen needs. Resolves to `null` when the app is reloading instead. */
export async function launchApp(services: Services): Promise<Launch | null> {
  const [previousReload] = await Promise.all([
    takeDirectionReload(),
    restoreAppState(services),
    // The system font is a usable substitute.
    loadFontsAsync(fontAssets).catch(services.crashReporter.recordError),
  ]);

  const direction = getLanguageDirection();
  const isMismatched = direction !== services.layoutDirection.getDirection();
  // A reload that did not change the direction is not repeated, or the app would never start.
  if (isMismatched && previousReload?.direction !== direction) {
    await startDirectionReload(services.layoutDirection, { direction, pathname: null });
    return null;
  }
  return { returnPathname: previousReload?.pathname ?? null };
}
