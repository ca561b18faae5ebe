import { defineConfig } from '@playwright/test';

import type { SceneOptions } from './sceneTest';
import { createConfig } from '../support/createConfig';

const SMALL_VIEWPORT = { width: 320, height: 568 };

export default defineConfig<SceneOptions>(createConfig({ hasDemoData: true }), {
  testMatch: '*.scenes.ts',
  globalSetup: './contactSheets.ts',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en-light', use: { language: 'en', colorScheme: 'light' } },
    { name: 'en-dark', use: { language: 'en', colorScheme: 'dark' } },
    { name: 'ar-light', use: { language: 'ar', colorScheme: 'light' } },
    { name: 'ar-dark', use: { language: 'ar', colorScheme: 'dark' } },
    ...(['en', 'ar'] as const).map((language) => ({
      name: `${language}-small`,
      grep: /@main/,
      use: { language, viewport: SMALL_VIEWPORT, safeAreaInsets: { top: 20, bottom: 0 } },
    })),
    ...(['en', 'ar'] as const).map((language) => ({
      name: `${language}-large-text`,
      grep: /@main/,
      use: { language, fontScale: 2 },
    })),
  ],
});
