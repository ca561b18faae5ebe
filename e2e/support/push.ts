import { expect, type Page } from '@playwright/test';

import type { PushNotification } from '@/services/pushService';

/** React Native for Web derives `AppState` from the document's visibility. */
export async function setAppVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

export function getSystemNotifications(page: Page): Promise<PushNotification[]> {
  return page.evaluate(() => window.fakePush.shownNotifications);
}

/** Waits for the first system notification, then taps it, which brings the app forward. */
export async function tapSystemNotification(page: Page): Promise<void> {
  await expect.poll(() => getSystemNotifications(page)).not.toEqual([]);
  await setAppVisibility(page, 'visible');
  await page.evaluate(() => {
    window.fakePush.shownNotifications.slice(0, 1).forEach(window.fakePush.openNotification);
  });
}

/** Opens Browse and waits for the socket: the app requests the list once it has connected. */
export async function openBrowseWithSocket(page: Page): Promise<void> {
  await Promise.all([page.waitForResponse(/\/notifications$/), page.goto('/')]);
}
