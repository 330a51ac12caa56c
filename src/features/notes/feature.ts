import type { Feature } from '@/lib/feature';

export const notesFeature: Feature = {};
