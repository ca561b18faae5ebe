import { getPreferences, loadPreferences } from '@/features/preferences/preferencesStore';
import { restoreSession } from '@/features/session/session';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/services/services';

/** Loads the session and the preferences from the device. It makes no network request. */
export async function restoreAppState(services: Services): Promise<void> {
  await Promise.all([restoreSession(services), loadPreferences()]);
  await i18n.changeLanguage(getPreferences().language);
}
