import type { RecordOf } from '@/lib/sync/records';

export type Note = RecordOf<'notes'>;

export const VISIBILITIES = ['private', 'family', 'members'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const MAX_BODY_LENGTH = 20_000;
export const MAX_ATTACHMENT_COUNT = 10;
