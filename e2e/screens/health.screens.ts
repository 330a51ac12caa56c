import { randomUUID } from 'node:crypto';

import { openTile, setOffline, tapButton } from '../support/actions';
import { callAs, createFamily } from '../support/family';
import { test } from '../support/screenshots';

test('health', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('health.title'));
  await page.getByRole('radio', { name: 'Mateo' }).click();
  await capture(page, 'health');

  await tapButton(page, t('health.vaccination.title'));
  await capture(page, 'health-vaccinations');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('health.appointment.title'));
  await tapButton(page, 'Dentist');
  await capture(page, 'health-appointment');
  await tapButton(page, t('common.edit'));
  await capture(page, 'health-appointment-editor');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.back'));
  await tapButton(page, t('common.back'));

  await tapButton(page, t('health.medication.title'));
  await tapButton(page, 'Amoxicillin');
  await capture(page, 'health-medication');
  await tapButton(page, t('common.edit'));
  await capture(page, 'health-medication-editor');
});

test('health, one dose', async ({ family, openPhone, capture, t }) => {
  const { results } = await callAs(family, 'parent', 'GET', 'dose-logs');
  const page = await openPhone(family, 'parent');
  await openTile(page, t('health.title'));
  await page.getByRole('radio', { name: 'Mateo' }).click();
  await tapButton(page, t('health.medication.title'));
  await tapButton(page, 'Amoxicillin');
  await page.getByRole('button', { name: /Jonas/ }).first().click();
  await capture(page, 'health-dose-given');

  for (const log of results) {
    await callAs(family, 'parent', 'POST', 'dose-logs', { ...log, id: randomUUID() });
  }
  await page.getByText(t('health.markedTwiceMessage')).waitFor();
  await capture(page, 'health-dose-marked-twice');

  await tapButton(page, t('common.back'));
  await setOffline(page, true);
  await page
    .getByRole('button', { name: t('health.notRecorded') })
    .first()
    .click();
  await capture(page, 'health-dose-offline');
});

test('health, Free', async ({ openPhone, capture, t }) => {
  const family = await createFamily({ tier: 'free', with_records: false });
  const page = await openPhone(family, 'parent');
  await openTile(page, t('health.title'));
  await capture(page, 'health-free');

  await tapButton(page, t('health.allergy.title'));
  await capture(page, 'health-allergies-empty');
});
