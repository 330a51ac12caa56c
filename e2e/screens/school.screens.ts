import { openTab, openTile, tapButton } from '../support/actions';
import { test } from '../support/screenshots';

test('school', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTile(page, t('school.title'));
  await capture(page, 'school-timetable');
  await page.getByRole('radio', { name: t('school.timetable.week') }).click();
  await capture(page, 'school-timetable-week');
  await tapButton(page, t('school.timetable.add'));
  await capture(page, 'school-lesson-editor');
  await tapButton(page, t('common.close'));

  for (const tab of ['grades', 'contacts', 'notes'] as const) {
    await openTab(page, t(`school.${tab}.tab`));
    await capture(page, `school-${tab}`);
    await tapButton(page, t(`school.${tab}.add`));
    await capture(page, `school-${tab}-editor`);
    await tapButton(page, t('common.close'));
  }

  await openTab(page, t('school.timetable.tab'));
  await page.getByRole('radio', { name: 'Mateo' }).click();
  await capture(page, 'school-timetable-empty');
});
