import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';

import { i18n, type Language, setHomeCountry } from '@/lib/i18n';
import type { en } from '@/lib/i18n/locales/en';

import { SCREENSHOT_DIRECTORY } from './contactSheets';
import demoAccounts from '../../dev/demo/accounts.json';
import { type Member, signInMember } from '../support/api';
import type { DeviceOptions } from '../support/device';
import { test as base, expect } from '../support/test';

export interface SceneOptions {
  language: Language;
  fontScale: number;
  safeAreaInsets: { top: number; bottom: number };
}

interface SceneFixtures {
  /** Translates into the variant's language, for locators: `t('browse:filters')`. */
  t: TFunction<['common', ...(keyof typeof en)[]]>;
  /** Saves `screenshots/<variant>/<name>.png`. A serious axe finding fails the scene. */
  capture: (page: Page, name: string) => Promise<void>;
}

/** All variants share the demo data. A scene that changes data creates members of its own. */
export const test = base.extend<SceneOptions & SceneFixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  t: async ({ language }, provide) => {
    setHomeCountry('JO');
    await provide(await i18n.changeLanguage(language));
  },

  createPage: ({ createPage, language, fontScale, safeAreaInsets }, provide) =>
    provide(async (options?: DeviceOptions) => {
      const page = await createPage({ language, fontScale, ...options });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      return page;
    }),

  capture: ({}, provide, { project }) =>
    provide(async (page, name) => {
      await waitForStableImage(page);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`) });
      expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
    }),
});

export { expect };

/** Signs in the member whose `key` is in dev/demo/accounts.json. */
export function signInDemoMember(key: string): Promise<Member> {
  const member = demoAccounts.members.find((candidate) => candidate.key === key);
  if (!member) throw new Error(`No demo member has the key "${key}".`);
  return signInMember(member.email, demoAccounts.password);
}

/** Waits until the visible images have loaded and nothing has moved between two polls. */
async function waitForStableImage(page: Page): Promise<void> {
  let previousLayout = '';
  await expect
    .poll(
      async () => {
        const layout = await page.evaluate(describeLayout);
        const isStable = layout !== '' && layout === previousLayout;
        previousLayout = layout;
        return isStable;
      },
      { intervals: [300] },
    )
    .toBe(true);
}

/** Runs in the page. Returns an empty string while a visible image is loading. */
function describeLayout(): string {
  const isLoading = [...document.images].some(
    (image) =>
      !image.complete && image.checkVisibility() && image.x < innerWidth && image.y < innerHeight,
  );
  if (isLoading) return '';
  return [...document.querySelectorAll('[dir], img')]
    .map((element) => element.getBoundingClientRect())
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    // Phones scroll by touch and by screen reader gestures, without keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}
