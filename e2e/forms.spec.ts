import type { Page } from '@playwright/test';

import { openTab, openTile, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

/** 360 × 640, less the height of a keyboard. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 340 };
/** Tall enough for a virtualized list to render the rows that lead to an editor. */
const NAVIGATION_VIEWPORT = { width: 360, height: 1200 };

/** Opens the editor behind buttonName, checks it, and closes it. */
async function expectReachableForm(page: Page, buttonName: string): Promise<void> {
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await tapButton(page, buttonName);
  await saveButton.waitFor();
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  const lastField = page.getByRole('textbox').last();

  await lastField.blur();
  await lastField.focus();

  await expect(lastField, `the last field after "${buttonName}"`).toBeInViewport();
  await expect(saveButton, `Save after "${buttonName}"`).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(NAVIGATION_VIEWPORT);
  await tapButton(page, 'Close');
  await saveButton.waitFor({ state: 'hidden' });
}

test.use({ viewport: NAVIGATION_VIEWPORT });

test('each planning editor keeps its last field and Save above the keyboard', async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family, 'parent');

  await openTab(page, 'Calendar');
  await expectReachableForm(page, 'New event');
  await openTab(page, 'Tasks');
  await expectReachableForm(page, 'New task');
  await openTab(page, 'Routines');
  await expectReachableForm(page, 'New routine');
  await openTile(page, 'Rewards');
  await expectReachableForm(page, 'New reward');
  await expectReachableForm(page, 'Adjust points');
  await tapButton(page, 'Back');
  await openTile(page, 'Notes');
  await expectReachableForm(page, 'New note');
  await tapButton(page, 'Back');
  await openTile(page, 'Lists');
  await expectReachableForm(page, 'New list');
  await tapButton(page, 'Groceries');
  await expectReachableForm(page, 'Milk');
});

test('each school and health editor keeps its last field and Save above the keyboard', async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family, 'parent');

  await openTile(page, 'School');
  await expectReachableForm(page, 'New lesson');
  await openTab(page, 'Grades');
  await expectReachableForm(page, 'New grade');
  await openTab(page, 'Contacts');
  await expectReachableForm(page, 'New contact');
  await openTab(page, 'Notes');
  await expectReachableForm(page, 'New note');
  await tapButton(page, 'Back');
  await openTile(page, 'Health');
  await tapButton(page, 'Medications');
  await expectReachableForm(page, 'New medication');
});
