import type { Feature } from '@/lib/feature';

export const safetyFeature: Feature = {};
