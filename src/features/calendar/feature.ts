import type { Feature } from '@/lib/feature';

export const calendarFeature: Feature = {};
