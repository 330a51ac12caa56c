import { buildFamily, buildMember } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { ItemSuggestion, List, ListItem } from './types';

import * as RowModule from '@/components/Row';
import { navigationRef } from '@/lib/navigation';

const list: List = {
  id: 'list',
  title: 'Groceries',
  kind: 'shopping',
  is_family_visible: true,
  shared_with_ids: [],
  created_by_id: 'author',
  created_at: '2027-01-01T09:00:00Z',
};

function buildItem(name: string, fields: Partial<ListItem> = {}): ListItem {
  const defaults = { quantity: '', position: 0, checked: false, checked_by_id: null };
  return { ...defaults, id: name, list_id: list.id, name, aisle: 'dairy', ...fields };
}

function buildSuggestion(name: string, list_id: string | null = list.id): ItemSuggestion {
  const fields = { aisle: 'dairy', use_count: 1, last_used_at: list.created_at } as const;
  return { ...fields, id: `${list_id}/${name}`, list_id, name };
}

function renderList(items: ListItem[], member = buildMember(), suggestions: ItemSuggestion[] = []) {
  const records = { lists: [list], 'list-items': items, 'item-suggestions': suggestions };
  return renderApp({ member, records, destination: { name: 'List', params: { listId: list.id } } });
}

// On a busy machine, the real clock could end an Undo's five seconds in the middle of a test.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('pasted lines become one pending item each', async () => {
  await renderList([]);

  fireEvent.changeText(screen.getByLabelText('New item'), '2 l milk\nbread');
  await userEvent.press(screen.getByRole('button', { name: 'Add item' }));

  expect(await screen.findAllByText('Pending sync')).toHaveLength(2);
});

test('an item that is too long keeps the typed text', async () => {
  await renderList([]);
  const text = 'x'.repeat(121);

  fireEvent.changeText(screen.getByLabelText('New item'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Add item' }));

  expect(screen.getByText('An item can have up to 120 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New item')).toHaveDisplayValue(text);
});

test.each([
  ['milk', []],
  ['2 l milk', []],
  ['1 l milk', ['Milk · 1 l']],
  ['bread', ['Bread']],
  ['milk\neggs', ['Eggs']],
])('with 2 l of milk open and bread checked, typing %j adds %j', async (text, expected) => {
  const items = [buildItem('Milk', { quantity: '2 l' }), buildItem('Bread', { checked: true })];
  const { replica } = await renderList(items);

  fireEvent.changeText(screen.getByLabelText('New item'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Add item' }));

  expect(replica.store.getState().unsentMutations.map(({ label }) => label)).toEqual(expected);
});

test('a check renders only the touched row', async () => {
  await renderList([buildItem('Butter'), buildItem('Cheese'), buildItem('Milk')]);
  const renderRow = jest.spyOn(RowModule, 'Row');

  await userEvent.press(screen.getByRole('checkbox', { name: 'Cheese' }));

  expect(new Set(renderRow.mock.calls.map(([props]) => props.title))).toEqual(new Set(['Cheese']));
  renderRow.mockRestore();
});

test('Undo withdraws "Clear checked" before it is sent', async () => {
  const { replica } = await renderList([buildItem('Milk', { checked: true })]);
  await userEvent.press(screen.getByRole('button', { name: 'Clear checked' }));

  await userEvent.press(await screen.findByText('Undo'));

  expect(screen.getByText('Milk')).toBeOnTheScreen();
  expect(replica.store.getState().unsentMutations).toEqual([]);
});

test('deleting a suggestion removes its name from every list’s records, and no other', async () => {
  const suggestions = [
    buildSuggestion('Mlik'),
    buildSuggestion('Mlik', null),
    buildSuggestion('Eggs'),
  ];
  await renderList([], buildMember(), suggestions);
  await userEvent.press(screen.getByRole('button', { name: 'Edit suggestions' }));

  await userEvent.press(screen.getByRole('button', { name: 'Stop suggesting “Mlik”' }));

  expect(screen.getAllByRole('button', { name: /^Stop suggesting/ })).toEqual([
    screen.getByRole('button', { name: 'Stop suggesting “Eggs”' }),
  ]);
});

test('a child is offered suggestions, and cannot edit them', async () => {
  await renderList([], buildMember({ role: 'child' }), [buildSuggestion('Eggs')]);

  expect(screen.getByRole('button', { name: 'Add Eggs' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit suggestions' })).toBeNull();
});

test('an observer can neither add nor check', async () => {
  await renderList([buildItem('Milk')], buildMember({ role: 'observer' }));

  expect(screen.queryByLabelText('New item')).toBeNull();
  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeDisabled();
});

test('tapping Save twice creates one list', async () => {
  const { replica } = await renderApp({ destination: { name: 'ListEditor', params: {} } });
  fireEvent.changeText(screen.getByLabelText('List name'), 'Hardware');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Nothing on this list');
  expect(replica.store.getState().unsentMutations).toHaveLength(1);
});

test('closing an editor with changes asks first', async () => {
  await renderApp({ destination: { name: 'ListEditor', params: {} } });
  await userEvent.type(screen.getByLabelText('List name'), 'Hardware');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a fourth list on Free opens the Subscription screen, offline too', async () => {
  await renderApp({
    family: buildFamily({ tier: 'free' }),
    records: { lists: ['a', 'b', 'c'].map((id) => ({ ...list, id })) },
    destination: { name: 'Lists', params: undefined },
  });

  await userEvent.press(screen.getByRole('button', { name: 'New list' }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Subscription',
    params: { limit: 'lists' },
  });
});
