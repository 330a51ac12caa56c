import { execFileSync } from 'node:child_process';

import { renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FEATURES } from './features';

import { type Destination, navigationRef, openDestination } from '@/lib/navigation';

const SCREEN_NAMES = FEATURES.flatMap(({ screens, editors, accountScreens }) =>
  Object.keys({ ...screens, ...editors, ...accountScreens }),
);
const TAB_NAMES = [...FEATURES.flatMap(({ tab }) => tab?.name ?? []), 'More'];

let snapshots;

beforeAll(() => {
  const output = execFileSync('server/.venv/bin/python', ['-m', 'dev.print_demo_snapshots'], {
    env: { ...process.env, PYTHONPATH: 'server', DATABASE_SUFFIX: `_jest_${Platform.OS}` },
  });
  snapshots = JSON.parse(output.toString());
}, 180_000);

/** One set of ids serves all screens, because each reads only its own parameters. */
function buildParams(screenName: string) {
  const { records } = snapshots.parent;
  const childId = snapshots.child.member_id;
  const medication = records['health-items'].find(({ schedule_times }) => schedule_times.length);
  return {
    childId,
    memberId: childId,
    eventId: records.events[0].id,
    inviteId: records.invites[0].id,
    itemId: screenName === 'ItemEditor' ? records['list-items'][0].id : medication.id,
    listId: records.lists[0].id,
    noteId: records.notes.find(({ author_id }) => author_id === snapshots.parent.member_id).id,
    placeId: records['safe-places'][0].id,
    rewardId: records.rewards[0].id,
    routineId: records.routines[0].id,
    taskId: records.tasks.find(({ status }) => status === 'open').id,
    threadId: records.threads.find(({ is_family }) => is_family).id,
    mediaKeys: [records.tasks.find(({ photo_key }) => photo_key).photo_key],
    index: 0,
    time: medication.schedule_times[0],
    type: 'medication',
  };
}

async function renderDestination(role: 'parent' | 'child', destination: object) {
  const { records, member_id } = snapshots[role];
  const member = records.members.find(({ id }) => id === member_id);
  const crashReporter = { reportError: jest.fn() };
  await renderApp({ member, records, family: records.families[0], services: { crashReporter } });
  await act(async () => openDestination(destination as Destination));
  return {
    routeName: navigationRef.getCurrentRoute()?.name,
    errors: crashReporter.reportError.mock.calls,
    isMissing: screen.queryByText('This isn’t here any more') !== null,
  };
}

test.each(SCREEN_NAMES)('%s renders for a parent', async (name) => {
  const result = await renderDestination('parent', { name, params: buildParams(name) });

  expect(result).toEqual({ routeName: name, errors: [], isMissing: false });
});

test.each(['Rewards', 'School', 'Safety'])('%s renders for a child', async (name) => {
  const result = await renderDestination('child', { name });

  expect(result).toEqual({ routeName: name, errors: [], isMissing: false });
});

describe.each(['parent', 'child'] as const)('for a %s', (role) => {
  test.each(TAB_NAMES)('the %s tab renders', async (name) => {
    const result = await renderDestination(role, { name: 'Tabs', params: { screen: name } });

    expect(result).toEqual({ routeName: name, errors: [], isMissing: false });
  });
});
