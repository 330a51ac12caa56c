import { buildTask } from '@dev/testing/points';

import { presentResult } from './presentResult';

import { i18n } from '@/i18n';

test.each([
  ['done', 'Waiting for approval'],
  ['approved', 'Done'],
] as const)('a task with the status %s is described as "%s"', (status, expected) => {
  const result = { collection: 'tasks', record: buildTask({ status }) } as const;

  expect(presentResult(result, {}, i18n.t).details?.filter(Boolean)).toEqual([expected]);
});
