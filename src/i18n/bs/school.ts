import type { school as english } from '../en/school';
import type { Translation } from '../translation';

export const school: Translation<typeof english> = {};
