import type { RecordOf } from '@/lib/sync/records';

export type List = RecordOf<'lists'>;
export type ListItem = RecordOf<'list-items'>;
export type ItemSuggestion = RecordOf<'item-suggestions'>;
export type Aisle = ListItem['aisle'];

export const MAX_QUANTITY_LENGTH = 40;
