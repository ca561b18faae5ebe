import { test as base, expect, type Page } from '@playwright/test';

import type { Coordinates } from '@/services/coordinates';

import { type Member, type MemberOptions, registerMember } from './api';
import { takeIsolatedPoint } from './coordinates';
import { createDevice, type DeviceOptions } from './device';

interface Fixtures {
  /** A point that only this test uses. Its country's currency is SAR. */
  home: Coordinates;
  /** Registers a member who lives at `home`, unless the options say otherwise. */
  createMember: (options?: Partial<MemberOptions>) => Promise<Member>;
  /** Returns a new device's blank page. An uncaught error in the app fails the test. */
  createPage: (options?: DeviceOptions) => Promise<Page>;
  /** Launches the app at `pathname` on a new device. */
  openApp: (pathname: string, options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  home: ({}, provide) => provide(takeIsolatedPoint()),

  createMember: ({ home }, provide) => provide((options) => registerMember({ home, ...options })),

  createPage: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];
    await provide(async (options = {}) => {
      const page = await createDevice(browser, options);
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: ({ createPage }, provide) =>
    provide(async (pathname, options) => {
      const page = await createPage(options);
      await page.goto(pathname);
      return page;
    }),
});

export { expect };
