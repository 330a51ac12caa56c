import type { Feature } from '@/lib/feature';

export const schoolFeature: Feature = {};
