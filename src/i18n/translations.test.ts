import { bs } from './bs';
import { de } from './de';
import { en } from './en';
import { es } from './es';

import { i18n } from '.';

function flattenStrings(tree: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : Object.entries(flattenStrings(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

/** A singular form may spell out its count. */
function getPlaceholders(text: string): string[] {
  return [...new Set(text.match(/\{\{\w+/g))].filter((name) => name !== '{{count').sort();
}

const english = flattenStrings(en);

test.each(Object.entries({ de, bs, es }))('%s keeps the English placeholders', (_name, tree) => {
  const mismatchedKeys = Object.entries(flattenStrings(tree))
    .filter(([key, text]) => {
      const expected = getPlaceholders(english[key.replace(/_few$/, '_other')]);
      return getPlaceholders(text).join() !== expected.join();
    })
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});

test('Bosnian has a "few" form for every plural', () => {
  const bosnian = flattenStrings(bs);
  const expectedKeys = Object.keys(english)
    .filter((key) => key.endsWith('_other'))
    .map((key) => key.replace(/_other$/, '_few'));

  expect(expectedKeys.filter((key) => !(key in bosnian))).toEqual([]);
});

test('Bosnian "one" forms show their count, because they also serve 21 and 31', () => {
  const keysWithoutCount = Object.entries(flattenStrings(bs))
    .filter(
      ([key]) =>
        key.endsWith('_one') && english[key.replace(/_one$/, '_other')].includes('{{count'),
    )
    .filter(([, text]) => !text.includes('{{count'))
    .map(([key]) => key);

  expect(keysWithoutCount).toEqual([]);
});

test.each([
  [21, '21 lista'],
  [3, '3 liste'],
])('Bosnian pluralizes %i', (count, expected) => {
  expect(i18n.t('lists.listCount', { count, lng: 'bs' })).toBe(expected);
});
