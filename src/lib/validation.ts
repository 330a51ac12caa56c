/** Form rules that mirror the server's. Messages are translated when a value is checked. */
import { z } from 'zod/v3';

import { parseDecimal } from './text';

import { i18n } from '@/i18n';

export const MAX_TITLE_LENGTH = 120;

/** Counts code points, as the server does. String.length counts an emoji twice. */
export function optionalText(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => [...text].length <= maxLength,
      () => ({ message: i18n.t('common.tooLong', { maxLength }) }),
    );
}

export function requiredText(maxLength: number = MAX_TITLE_LENGTH) {
  return optionalText(maxLength).refine(
    ({ length }) => length > 0,
    () => ({ message: i18n.t('common.required') }),
  );
}

/** Text that holds a whole number from min to max. Convert it with parseDecimal when saving. */
export function integerText(min: number, max: number, { isOptional = false } = {}) {
  const isInRange = (text: string) => {
    const value = parseDecimal(text);
    return value !== null && Number.isInteger(value) && value >= min && value <= max;
  };
  return z
    .string()
    .trim()
    .refine(
      (text) => (isOptional && text === '') || isInRange(text),
      () => ({ message: i18n.t('common.integerRange', { min, max }) }),
    );
}
