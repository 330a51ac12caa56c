import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import type { fakeControls as FakeControls } from '../../dev/fakeServices';

import { API_URL } from './addresses';
import { callAs, createFamily, type MemberName, type TestFamily } from './family';

declare global {
  /** Inside page.evaluate: the fakes' controls. */
  var fakeControls: typeof FakeControls;
}

interface Fixtures {
  /** This test's own Premium demo family. */
  family: TestFamily;
  /** A fresh install, at Welcome. */
  installApp(): Promise<Page>;
  /** A phone on which the member is signed in, at Home. */
  openPhone(family: TestFamily, name: MemberName): Promise<Page>;
}

export const test = base.extend<Fixtures & { createPage(): Promise<Page> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  family: async ({}, use) => use(await createFamily()),

  createPage: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript((url) => (globalThis.previewApiUrl = url), API_URL);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  installApp: ({ createPage }, use) =>
    use(async () => {
      const page = await createPage();
      await page.goto('/');
      return page;
    }),

  openPhone: ({ createPage }, use) =>
    use(async (family, name) => {
      const me = await callAs(family, name, 'GET', '/api/v1/me');
      const stored = {
        'session/v1': JSON.stringify({ me, activeFamilyId: family.id }),
        'dev/secure/tokens': JSON.stringify(family.members[name].tokens),
      };
      const page = await createPage();
      await page.goto('/metadata.json');
      await page.evaluate((entries) => Object.assign(localStorage, entries) && null, stored);
      await page.goto('/');
      await expect(page.getByRole('tab').first()).toBeVisible();
      return page;
    }),
});

export { callAs, createFamily, expect };
