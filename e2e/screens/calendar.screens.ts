import { getField, openTab, pickDateTime, setOffline, tapButton } from '../support/actions';
import { getDate, getRows } from '../support/calendar';
import { createFamily } from '../support/family';
import { test } from '../support/screenshots';

test('calendar', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTab(page, t('calendar.title'));
  await capture(page, 'calendar-month');
  await openTab(page, t('calendar.views.week'));
  await tapButton(page, t('calendar.nextWeek'));
  await capture(page, 'calendar-week');
  await tapButton(page, t('calendar.goToToday'));
  await page.getByRole('tab', { name: t('calendar.views.agenda'), exact: true }).click();
  await capture(page, 'calendar-agenda');

  await getRows(page, 'Swimming').first().click();
  await capture(page, 'calendar-event');
  await tapButton(page, t('calendar.editEvent'));
  await capture(page, 'calendar-editor');
  await tapButton(page, t('calendar.repeat'));
  await capture(page, 'calendar-editor-repeat');
  await tapButton(page, t('common.done'));
  await pickDateTime(page, t('calendar.startTime'), '18:30');
  await page.getByRole('checkbox', { name: 'Amina' }).click();
  await getField(page, t('calendar.notes')).scrollIntoViewIfNeeded();
  await capture(page, 'calendar-editor-busy');
  await tapButton(page, t('common.save'));
  await capture(page, 'calendar-editor-scope');
});

test('calendar, empty', async ({ openPhone, capture, t }) => {
  const page = await openPhone(await createFamily({ with_records: false }), 'parent');
  await openTab(page, t('calendar.title'));
  await page.getByRole('tab', { name: t('calendar.views.agenda'), exact: true }).click();
  await capture(page, 'calendar-empty');

  await openTab(page, t('calendar.views.month'));
  await setOffline(page, true);
  await pickDateTime(page, t('calendar.goToDate'), '2019-09-15');
  await capture(page, 'calendar-older-offline');

  await tapButton(page, t('calendar.newEvent'));
  await pickDateTime(page, t('calendar.startDate'), getDate(1));
  await pickDateTime(page, t('calendar.endDate'), getDate(0));
  await tapButton(page, t('common.save'));
  await capture(page, 'calendar-editor-error');
});
