import { buildEvent } from '@dev/testing/events';
import { buildMember, buildTables } from '@dev/testing/records';

import { searchRecords } from './searchIndex';

import type { RecordOf } from '@/lib/sync/records';

function buildNote(title: string, body = '') {
  return { id: title, title, body } as RecordOf<'notes'>;
}

function findNoteIds(notes: RecordOf<'notes'>[], query: string): string[] {
  return searchRecords(buildTables({ notes }), query).flatMap(({ results }) =>
    results.map(({ record }) => record.id),
  );
}

test.each([
  ['cevapi', 'Ćevapi'],
  ['ĆEVAPI', 'cevapi'],
  ['djak', 'Đak'],
  ['strasse', 'Straße'],
  ['  nino ', 'Niño'],
  ['cafe\u0301', 'Café'],
  ['(2+)', 'Maths (2+)'],
])('"%s" finds "%s"', (query, title) => {
  expect(findNoteIds([buildNote(title)], query)).toEqual([title]);
});

test('every word must match, in any field and order', () => {
  const notes = [buildNote('Wi-Fi', 'guest password'), buildNote('Guest room')];

  expect(findNoteIds(notes, 'guest wi-fi')).toEqual(['Wi-Fi']);
});

test('a title match outranks a text match', () => {
  const notes = [
    buildNote('Packing', 'swim things'),
    buildNote('Go swimming'),
    buildNote('Swim club'),
  ];

  expect(findNoteIds(notes, 'swim')).toEqual(['Swim club', 'Go swimming', 'Packing']);
});

test('a blank query finds nothing', () => {
  expect(findNoteIds([buildNote('Packing')], '  ')).toEqual([]);
});

test('a removed member is not found', () => {
  const tables = buildTables({
    members: [buildMember({ display_name: 'Rosa', status: 'removed' })],
  });

  expect(searchRecords(tables, 'rosa')).toEqual([]);
});

test.each([
  [['2027-03-03'], 1],
  [['2027-03-03', '2027-03-10'], 0],
])('a series of two weeks without %j is found %i times', (excluded_dates, expectedCount) => {
  const rule = { recurrence: 'weekly', recurrence_end_date: '2027-03-10' } as const;
  const tables = buildTables({ events: [buildEvent({ ...rule, excluded_dates })] });

  expect(searchRecords(tables, 'swimming')).toHaveLength(expectedCount);
});
