import type { Page } from '@playwright/test';

import { getField, openTile, setOffline, tapButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { callAs } from '../support/family';
import { test } from '../support/screenshots';

async function scrollToEnd(page: Page, lastButton: string): Promise<void> {
  await page.getByRole('button', { name: lastButton }).last().scrollIntoViewIfNeeded();
}

test('members and invites', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('members.title'));
  await capture(page, 'members-list');

  await tapButton(page, t('members.addMember'));
  await capture(page, 'members-add');
  await tapButton(page, t('members.invite.title'));
  await page.getByRole('radio').nth(1).click();
  await capture(page, 'members-invite');
  await tapButton(page, t('members.invite.create'));
  await scrollToEnd(page, t('members.invite.share'));
  await capture(page, 'members-invite-code');
});

test('a member’s page', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('members.title'));
  await tapButton(page, 'Lena');
  await capture(page, 'members-child');
  await scrollToEnd(page, t('members.deleteChild.title'));
  await capture(page, 'members-child-end');

  await tapButton(page, t('members.editProfile'));
  await capture(page, 'members-editor');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('members.password.title'));
  await capture(page, 'members-password');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('members.deleteChild.title'));
  await capture(page, 'members-delete-child');
});

test('a removed child', async ({ family, openPhone, capture, t }) => {
  await callAs(family, 'parent', 'DELETE', `members/${family.members.child.id}`);
  const page = await openPhone(family, 'parent');
  await openTile(page, t('members.title'));
  await scrollToEnd(page, 'Lena');
  await capture(page, 'members-removed-child');

  await tapButton(page, 'Lena');
  await capture(page, 'members-erase-records');
});

test('family settings', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('members.title'));
  await tapButton(page, 'Maple House');
  await capture(page, 'members-family');

  await tapButton(page, t('members.family.timeZone'));
  await scrollToEnd(page, 'Abidjan');
  await capture(page, 'members-time-zone');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('members.deleteFamily.title'));
  await setOffline(page, true);
  await getField(page, t('members.deletion.confirmation')).fill('DELETE');
  await tapButton(page, t('members.deleteFamily.submit'));
  await capture(page, 'members-delete-family-offline');
});

test('family switcher', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'service_worker');
  await tapButton(page, t('members.switchFamily', { name: 'Maple House' }));
  await capture(page, 'members-switcher');
});

test('settings', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('more.settings'));
  await capture(page, 'settings-start');
  await scrollToEnd(page, t('settings.deleteAccount.title'));
  await capture(page, 'settings-end');

  await tapButton(page, t('settings.privacy.title'));
  await capture(page, 'settings-privacy');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('settings.deleteAccount.title'));
  await capture(page, 'settings-delete-owner');
  await tapButton(page, t('members.transfer.title'));
  await capture(page, 'settings-transfer');
});

test('legal and deletion pages', async ({ createPage, capture }) => {
  const page = await createPage();
  for (const path of ['privacy', 'terms', 'accounts/delete']) {
    await page.goto(`${API_URL}/${path}`);
    await capture(page, `settings-web-${path.replace('/', '-')}`);
  }
});
