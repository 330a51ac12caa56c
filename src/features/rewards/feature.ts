import type { Feature } from '@/lib/feature';

export const rewardsFeature: Feature = {};
