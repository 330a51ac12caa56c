import { getField, getText, openTab, openTile, tapButton } from './support/actions';
import { callAs, createFamily, expect, test } from './support/fixtures';

test('a parent’s grade 2,5 reaches the child as typed, and averages 2.5', async ({
  family,
  openPhone,
}) => {
  const child = await openPhone(family, 'child');
  await openTile(child, 'School');
  await openTab(child, 'Grades');
  const parent = await openPhone(family, 'parent');
  await openTile(parent, 'School');
  await openTab(parent, 'Grades');

  await tapButton(parent, 'New grade');
  await parent.getByRole('radio', { name: 'Art' }).click();
  await getField(parent, 'Grade').fill('2,5');
  await tapButton(parent, 'Save');

  await expect(getText(child, /^Average 2\.5$/)).toBeVisible();
  await expect(getText(child, /^2,5$/)).toHaveCount(2);
});

test('quick entry fills consecutive lessons', async ({ openPhone }) => {
  const family = await createFamily({ with_records: false });
  const parent = await openPhone(family, 'parent');
  await openTile(parent, 'School');
  await tapButton(parent, 'New lesson');

  await getField(parent, 'Subject').fill('Maths');
  await tapButton(parent, 'Save and add the next lesson');
  await parent.getByRole('radio', { name: 'Maths' }).click();
  await parent.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => (await callAs(family, 'child', 'GET', 'school-periods')).results)
    .toMatchObject([
      { subject: 'Maths', start_time: '08:45:00' },
      { subject: 'Maths', start_time: '08:00:00' },
    ]);
});

test('revoking school_visible empties the area on the child’s phone', async ({
  family,
  openPhone,
}) => {
  const child = await openPhone(family, 'child');
  await openTile(child, 'School');
  await expect(getText(child, 'Room 14').first()).toBeVisible();

  const route = `members/${family.members.child.id}/set-permissions`;
  await callAs(family, 'parent', 'POST', route, { school_visible: false });

  await expect(getText(child, 'School isn’t shared with you')).toBeVisible();
  await expect
    .poll(() => child.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Room 14|Geometry test|Hoffmann|packed lunch/);
});
