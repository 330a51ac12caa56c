import type { Maps } from '@/platform/interfaces/maps';

export const fakeMaps: Maps = {};
