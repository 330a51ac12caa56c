import type { Feature } from '@/lib/feature';

export const tasksFeature: Feature = {};
