import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { Language } from '@/lib/i18n';
import type { Coordinates } from '@/services/coordinates';

import type { Member } from './api';
import { API_URL, PREVIEW_URL } from './environment';
import {
  API_URL_STORAGE_KEY,
  DIRECTION_STORAGE_KEY,
  FONT_SCALE_STORAGE_KEY,
  TOKENS_STORAGE_KEY,
} from '../../dev/browser/storageKeys';

export interface DeviceOptions {
  /** The member who is signed in. Without one, the app is freshly installed. */
  member?: Member;
  /** The device's language. For a member, it also pins the app to it and to the system theme. */
  language?: Language;
  /** The position of the device. Without one, the location permission is denied. */
  position?: Coordinates;
  /** The system's text size setting, such as 2 for 200%. */
  fontScale?: number;
}

/** Returns a blank page in a browser context of its own, which stands for one phone. */
export async function createDevice(browser: Browser, options: DeviceOptions): Promise<Page> {
  const { language, position } = options;
  const context = await browser.newContext({
    locale: language ?? 'en',
    permissions: position ? ['geolocation'] : [],
    geolocation: position && { latitude: position.lat, longitude: position.lng },
    storageState: createStorageState(options),
  });
  return context.newPage();
}

function createStorageState({
  member,
  language,
  fontScale = 1,
}: DeviceOptions): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: API_URL_STORAGE_KEY, value: API_URL },
    { name: DIRECTION_STORAGE_KEY, value: language === 'ar' ? 'rtl' : 'ltr' },
    { name: FONT_SCALE_STORAGE_KEY, value: String(fontScale) },
  ];
  if (member) {
    const state = { account: member.account, isExpired: false, dataOwnerId: member.account.id };
    localStorage.push(
      { name: TOKENS_STORAGE_KEY, value: JSON.stringify(member.tokens) },
      { name: 'basta.session', value: JSON.stringify({ state, version: 0 }) },
    );
  }
  if (member && language) {
    // The app ignores the server's preferences when they are older than `serverUpdateTime`.
    const state = { language, serverUpdateTime: Number.MAX_SAFE_INTEGER };
    localStorage.push({ name: 'basta.preferences', value: JSON.stringify({ state, version: 0 }) });
  }
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}
