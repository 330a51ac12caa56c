import type { Feature } from '@/lib/feature';

export const membersFeature: Feature = {};
