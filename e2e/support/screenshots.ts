import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { de } from '../../src/i18n/de';
import { en } from '../../src/i18n/en';

import { test as base } from './fixtures';

const SETTLE_DELAY_MS = 400;

export const test = base.extend<{
  /** The app's strings in the project's language, for finding controls. */
  t: TFunction;
  /** Saves screenshots/<project>/<name>.png. */
  capture(page: Page, name: string): Promise<void>;
}>({
  t: async ({ locale }, use) => {
    const t = await createInstance().init({
      lng: locale?.slice(0, 2),
      resources: { en: { translation: en }, de: { translation: de } },
      interpolation: { escapeValue: false },
    });
    await use(t);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  capture: ({}, use, { project }) =>
    use(async (page, name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    }),
});
