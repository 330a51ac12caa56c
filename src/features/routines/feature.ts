import type { Feature } from '@/lib/feature';

export const routinesFeature: Feature = {};
