import { chooseAisle } from './aisles';
import { parseQuickEntry } from './quickEntry';
import { findSuggestions, indexSuggestions } from './selectors';
import type { ItemSuggestion } from './types';

test.each([
  ['2 l milk', 'Milk', '2 l'],
  ['500g Hackfleisch', 'Hackfleisch', '500g'],
  ['1,5 kg krompira', 'Krompira', '1,5 kg'],
  ['2 l de leche', 'Leche', '2 l'],
  ['1 1/2 kg flour', 'Flour', '1 1/2 kg'],
  ['3 lemons', 'Lemons', '3'],
  ['2x bread', 'Bread', '2'],
  ['eggs x12', 'Eggs', '12'],
  ['milk, 2 l', 'Milk', '2 l'],
  ['  - [ ]  rice\u00a0', 'Rice', ''],
  ['1. apples', 'Apples', ''],
  ['7up', '7up', ''],
  ['Omega 3', 'Omega 3', ''],
  ['iPhone cable', 'iPhone cable', ''],
])('"%s" is read as %s', (text, name, quantity) => {
  expect(parseQuickEntry(text)).toEqual([{ name, quantity }]);
});

test('pasted lines give one item each, with any line ending', () => {
  const names = parseQuickEntry('milk\r\n\r\n• bread\n').map(({ name }) => name);

  expect(names).toEqual(['Milk', 'Bread']);
});

test('a checklist line keeps its leading number', () => {
  const items = parseQuickEntry('10 minutes of tidying', { hasQuantities: false });

  expect(items).toEqual([{ name: '10 minutes of tidying', quantity: '' }]);
});

function buildSuggestion(name: string, fields: Partial<ItemSuggestion> = {}): ItemSuggestion {
  const last_used_at = '2027-01-01T00:00:00Z';
  return { id: name, list_id: null, name, aisle: 'other', use_count: 1, last_used_at, ...fields };
}

test.each([
  ['Cherry tomatoes', 'produce'],
  ['Käse', 'dairy'],
  ['Ćevapi', 'meat'],
  ['Orange juice', 'drinks'],
  ['Light bulb', 'other'],
])('%s is guessed to be in %s', (name, expectedAisle) => {
  expect(chooseAisle(name, new Map())).toBe(expectedAisle);
});

test('the family’s latest aisle outranks the guess', () => {
  const index = indexSuggestions([
    buildSuggestion('milk', { aisle: 'pantry', last_used_at: '2027-01-02T00:00:00Z' }),
    buildSuggestion('Milk', { aisle: 'drinks' }),
  ]);

  expect(chooseAisle('MILK', index)).toBe('pantry');
});

test('suggestions match a word’s start, most used first, without listed items', () => {
  const index = indexSuggestions([
    buildSuggestion('Oat milk'),
    buildSuggestion('Mince', { use_count: 5 }),
    buildSuggestion('Mint'),
    buildSuggestion('Salami'),
  ]);

  const suggestions = findSuggestions(index, new Set(['mint']), 'mi');

  expect(suggestions.map(({ name }) => name)).toEqual(['Mince', 'Oat milk']);
});
