import { SAMPLE_POSITIONS } from '@dev/fakes/location';
import { buildPlace } from '@dev/testing/safetyRecords';

import { describePosition, formatCountdown } from './descriptions';

import { i18n } from '@/i18n';

const { school, home } = SAMPLE_POSITIONS;

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  ['inside', school, 'at School'],
  ['inside by a fix less accurate than the radius', { ...school, accuracy_m: 201 }, 'near School'],
  ['inside by a fix of unknown accuracy', { ...school, accuracy_m: null }, 'near School'],
  ['outside', home, '650 m from School'],
])('a position %s', (_description, position, expectedText) => {
  expect(describePosition(position, [buildPlace()])).toBe(expectedText);
});

test('the smallest of overlapping places names the position', () => {
  const places = [buildPlace({ name: 'Town', radius_m: 2000 }), buildPlace({ lat: 48.151 })];

  expect(describePosition(school, places)).toBe('at School');
});

test('without places, the coordinates name the position', () => {
  expect(describePosition(school, [])).toBe('48.1500, 11.5600');
});

test.each([
  [600_000, '10:00'],
  [521_000, '8:41'],
  [1, '0:01'],
])('%d ms counts down as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
