/** Form rules that mirror the server's. Messages are translated when a value is checked. */
import * as z from 'zod/mini';

import { parseDecimal } from './text';

import { i18n } from '@/i18n';

export const MAX_TITLE_LENGTH = 120;

export function optionalText(maxLength: number) {
  return z.string().check(
    z.trim(),
    // The server counts code points, and String.length counts an emoji twice.
    z.refine((text) => [...text].length <= maxLength, {
      error: () => i18n.t('common.tooLong', { maxLength }),
    }),
  );
}

export function requiredText(maxLength: number = MAX_TITLE_LENGTH) {
  return optionalText(maxLength).check(z.minLength(1, { error: () => i18n.t('common.required') }));
}

/** Text that holds a whole number from min to max. Convert it with parseDecimal when saving. */
export function integerText(min: number, max: number, { isOptional = false } = {}) {
  const isInRange = (text: string) => {
    const value = parseDecimal(text);
    return value !== null && Number.isInteger(value) && value >= min && value <= max;
  };
  return z.string().check(
    z.trim(),
    z.refine((text) => (isOptional && text === '') || isInRange(text), {
      error: () => i18n.t('common.integerRange', { min, max }),
    }),
  );
}
