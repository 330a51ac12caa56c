export { canWriteNotes } from './permissions';
export { searchNotes, sortNotes } from './selectors';
export type { Note } from './types';
