import { randomUUID } from 'node:crypto';

import { getField, openTab, setOffline, tapButton } from '../support/actions';
import { callAs, createFamily } from '../support/family';
import { test } from '../support/screenshots';

for (const name of ['parent', 'child', 'adult', 'service_worker', 'observer'] as const) {
  test(`home, ${name}`, async ({ family, openPhone, capture, t }) => {
    const page = await openPhone(family, name);
    await capture(page, `home-${name}`);
    if (name === 'parent' || name === 'child') {
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 650);
      await capture(page, `home-${name}-scrolled`);
    }
    await openTab(page, t('more.title'));
    await capture(page, `more-${name}`);
  });
}

test('home, first run', async ({ openPhone, capture }) => {
  const family = await createFamily({ with_records: false });
  const id = randomUUID();
  const body = { id, name: 'Maple House', display_name: 'Amina', time_zone: 'Europe/Berlin' };
  await callAs(family, 'parent', 'POST', '/api/v1/families', body);
  await capture(await openPhone({ ...family, id }, 'parent'), 'home-first-run');
});

test('search', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await tapButton(page, t('search.title'));
  await capture(page, 'search-empty');
  await getField(page, t('search.placeholder')).fill('sch');
  await capture(page, 'search-results');
  await getField(page, t('search.placeholder')).fill('xylophone');
  await capture(page, 'search-no-results');
});

test('a refused write', async ({ family, openPhone, capture, t }) => {
  const id = randomUUID();
  await callAs(family, 'parent', 'POST', 'lists', { id, title: 'Party', kind: 'shopping' });
  const page = await openPhone(family, 'parent');
  await openTab(page, t('more.title'));
  await tapButton(page, t('lists.title'));
  await tapButton(page, 'Party');
  await setOffline(page, true);
  await getField(page, t('lists.newItem')).fill('20 balloons');
  await tapButton(page, t('lists.addItem'));
  await callAs(family, 'parent', 'DELETE', `lists/${id}`);
  await setOffline(page, false);
  await page.getByText(t('common.missingHeading')).waitFor();
  await capture(page, 'sync-missing-record');
  await tapButton(page, t('sync.review'));
  await capture(page, 'sync-failed-writes');
});
