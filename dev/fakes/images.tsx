import type { Images } from '@/platform/interfaces/images';

export const fakeImages: Images = {};
