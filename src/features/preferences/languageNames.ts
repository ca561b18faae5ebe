import type { Language } from '@/lib/i18n';

/** Each name is in its own language, so that a member who cannot read the other one finds it. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };
