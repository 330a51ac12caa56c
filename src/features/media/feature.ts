import type { Feature } from '@/lib/feature';

export const mediaFeature: Feature = {};
