import type { Feature } from '@/lib/feature';

export const billingFeature: Feature = {};
