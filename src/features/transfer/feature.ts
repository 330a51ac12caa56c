import type { Feature } from '@/lib/feature';

export const transferFeature: Feature = {};
