import type { Feature } from '@/lib/feature';

export const searchFeature: Feature = {};
