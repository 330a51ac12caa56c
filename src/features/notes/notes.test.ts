import { applyDraft, getFormValues, getNoteFields, noteSchema, serializeDraft } from './form';
import { searchNotes, sortNotes } from './selectors';
import type { Note } from './types';

function buildNote(fields: Partial<Note> = {}): Note {
  return {
    id: 'note',
    author_id: 'amina',
    title: 'Dinner',
    body: '',
    attachment_keys: [],
    is_family_visible: false,
    visible_to_ids: [],
    is_pinned: false,
    edited_at: '2027-01-10T12:00:00Z',
    ...fields,
  };
}

test('pinned notes come first, then the most recently edited', () => {
  const notes = [
    buildNote({ id: 'older' }),
    buildNote({ id: 'newer', edited_at: '2027-01-10T12:00:00.500Z' }),
    buildNote({ id: 'pinned', is_pinned: true, edited_at: '2026-01-01T00:00:00Z' }),
  ];

  expect(sortNotes(notes).map(({ id }) => id)).toEqual(['pinned', 'newer', 'older']);
});

test.each([
  ['', 1],
  ['CEVAPI dinner', 1],
  ['cevapi lunch', 0],
  ['.*', 0],
])('the query %j has %i matches', (query, expectedCount) => {
  expect(searchNotes([buildNote({ body: 'Ćevapi for six' })], query)).toHaveLength(expectedCount);
});

test('making a note private drops its chosen members', () => {
  const values = getFormValues(buildNote({ visible_to_ids: ['lena'] }));

  const fields = getNoteFields({ ...values, visibility: 'private' });

  expect(fields).toMatchObject({ is_family_visible: false, visible_to_ids: [] });
});

test('sharing with chosen members needs at least one', () => {
  const result = noteSchema.safeParse({ ...getFormValues(buildNote()), visibility: 'members' });

  expect(result.error?.issues).toMatchObject([{ path: ['visible_to_ids'] }]);
});

test('an unchanged form leaves no draft', () => {
  expect(serializeDraft(getFormValues(buildNote()), getFormValues(buildNote()))).toBe('');
});

test('a restored draft keeps a field that another phone changed meanwhile', () => {
  const initialValues = getFormValues(buildNote());
  const draft = serializeDraft({ ...initialValues, body: 'Typed' }, initialValues);

  const values = applyDraft(draft, getFormValues(buildNote({ title: 'Renamed' })));

  expect(values).toMatchObject({ title: 'Renamed', body: 'Typed' });
});
