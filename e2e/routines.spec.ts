import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getField, getText, openTab, restartApp, setOffline, tapButton } from './support/actions';
import type { TestFamily } from './support/family';
import { callAs, createFamily, expect, test } from './support/fixtures';
import { expectBalance, getCheckbox, getServerAmounts, openTasks } from './support/points';

const STEP_TITLES = ['Wash', 'Dress', 'Eat'];

async function addRoutine(family: TestFamily): Promise<TestFamily> {
  await callAs(family, 'parent', 'POST', 'routines', {
    id: randomUUID(),
    name: 'Morning',
    assignee_id: family.members.child.id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    steps: STEP_TITLES.map((title) => ({ id: randomUUID(), title })),
    points: 10,
  });
  return family;
}

async function openRoutines(page: Page): Promise<Page> {
  await openTab(await openTasks(page), 'Routines');
  return page;
}

async function checkAllThenRecheckOne(page: Page): Promise<void> {
  for (const title of STEP_TITLES) await getCheckbox(page, title).click();
  await expectBalance(page, 10);
  await getCheckbox(page, 'Dress').click();
  await expect(getText(page, '2 of 3').last()).toBeVisible();
  await getCheckbox(page, 'Dress').click();
  await expect(getText(page, 'All done!').last()).toBeVisible();
}

async function waitUntilSynced(family: TestFamily): Promise<void> {
  const getLastCheckedStep = async () => {
    const [routine] = (await callAs(family, 'child', 'GET', 'routines')).results;
    const [run] = (await callAs(family, 'child', 'GET', 'routine-runs')).results;
    return run?.completed && run.completed_steps.at(-1) === routine.steps[1].id;
  };
  await expect.poll(getLastCheckedStep).toBe(true);
}

test('acceptance 6: rechecking a step adds the points once', async ({ openPhone }) => {
  const family = await addRoutine(await createFamily({ with_records: false }));
  const child = await openRoutines(await openPhone(family, 'child'));

  await checkAllThenRecheckOne(child);

  await waitUntilSynced(family);
  await expectBalance(child, 10);
  expect(await getServerAmounts(family)).toEqual([10]);
});

test('acceptance 6, offline: the points are added once, before and after sync', async ({
  openPhone,
}) => {
  const family = await addRoutine(await createFamily({ with_records: false }));
  const child = await openRoutines(await openPhone(family, 'child'));
  await setOffline(child, true);

  await checkAllThenRecheckOne(child);
  await restartApp(child);
  await expectBalance(await openRoutines(child), 10);
  expect(await getServerAmounts(family)).toEqual([]);
  await setOffline(child, false);

  await waitUntilSynced(family);
  await expectBalance(child, 10);
  expect(await getServerAmounts(family)).toEqual([10]);
});

test('steps checked on two phones, one of them offline, merge', async ({ openPhone }) => {
  const family = await addRoutine(await createFamily({ with_records: false }));
  const child = await openRoutines(await openPhone(family, 'child'));
  const parent = await openRoutines(await openPhone(family, 'parent'));
  await tapButton(parent, 'Lena Morning');
  await setOffline(child, true);

  await getCheckbox(child, 'Wash').click();
  await getCheckbox(child, 'Dress').click();
  await getCheckbox(parent, 'Eat').click();
  await setOffline(child, false);

  await expectBalance(child, 10);
  await expect(getText(parent, '1 in a row')).toBeVisible();
});

test('a template’s steps are reordered and extended', async ({ openPhone }) => {
  const family = await createFamily({ with_records: false });
  const parent = await openRoutines(await openPhone(family, 'parent'));
  await tapButton(parent, 'Create a routine');

  await tapButton(parent, 'Bedtime');
  await tapButton(parent, 'Move step 2 up');
  await tapButton(parent, 'Remove step 4');
  await tapButton(parent, 'Add a step');
  await getField(parent, 'Step 4').fill('Lights out');
  await tapButton(parent, 'Save');

  const getStepTitles = async () => {
    const [routine] = (await callAs(family, 'child', 'GET', 'routines')).results;
    return routine?.steps.map(({ title }: { title: string }) => title);
  };
  await expect
    .poll(getStepTitles)
    .toEqual(['Pyjamas on', 'Put toys away', 'Brush teeth', 'Lights out']);
});

test('a fourth routine on Free opens the Subscription screen', async ({ openPhone }) => {
  const family = await createFamily({ tier: 'free', with_records: false });
  for (let index = 0; index < 3; index++) await addRoutine(family);
  const parent = await openRoutines(await openPhone(family, 'parent'));

  await tapButton(parent, 'New routine');

  await expect(parent.getByRole('heading', { name: 'Subscription' })).toBeVisible();
});
