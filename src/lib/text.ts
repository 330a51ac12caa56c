/** Lower case without accents, for matching what people type: "Ćevapi" becomes "cevapi". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'dj')
    .replace(/ß/g, 'ss')
    .trim();
}

/** Reads "2,5" and "2.5" alike. Returns null for anything that is not a plain number. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.');
  return /^-?\d+(\.\d+)?$/.test(normalized) ? Number(normalized) : null;
}

export function compareStrings(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}
