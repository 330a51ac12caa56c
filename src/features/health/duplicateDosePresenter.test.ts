import { buildDoseLog, buildHealthItem } from '@dev/testing/healthRecords';
import { buildMember, buildTables } from '@dev/testing/records';

import { duplicateDosePresenter } from './duplicateDosePresenter';
import type { DoseLog } from './types';

import { i18n } from '@/i18n';

const item = buildHealthItem();
const log = buildDoseLog(item, '2027-01-12 08:00');

function describeNotification(cachedLogs: DoseLog[]) {
  const members = [buildMember({ id: item.member_id, display_name: 'Mateo' })];
  return duplicateDosePresenter.describe({
    refId: log.id,
    params: { item_id: item.id },
    actorName: '',
    tables: buildTables({ members, 'health-items': [item], 'dose-logs': cachedLogs }),
    t: i18n.t,
  });
}

test('names the dose and opens it', () => {
  expect(describeNotification([log])).toMatchObject({
    detail: 'Mateo · Amoxicillin · 08:00',
    destination: { name: 'Dose', params: { itemId: item.id, date: '2027-01-12', time: '08:00' } },
  });
});

test('opens the medication once the log has left the cache', () => {
  expect(describeNotification([]).destination).toEqual({
    name: 'HealthItem',
    params: { itemId: item.id },
  });
});
