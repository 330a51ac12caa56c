import type { Feature } from '@/lib/feature';

export const healthFeature: Feature = {};
