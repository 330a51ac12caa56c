export interface ParsedItem {
  name: string;
  quantity: string;
}

const NUMBER = String.raw`(?:\d+\s)?\d+/\d+|\d+(?:[.,]\d+)?(?:-\d+)?|\d?[½¼¾]`;
const UNIT = [
  'kg|g|gr|dag|mg|l|dl|cl|ml|lbs?|oz',
  'lit(?:er|re|ro)s?|litar|litr[ae]|kilos?|kil[ae]|grams?|gramm|gramos|grama',
  'packs?|cans?|bottles?|bags?|box(?:es)?|jars?|dozen|pcs',
  'packung(?:en)?|pck|dosen?|flaschen?|becher|bund|stück|stk',
  'pakovanj[ae]|konzerv[ae]|flaš[ae]|boc[ae]|kom|komada?',
  'paquetes?|latas?|botellas?|bolsas?|cajas?|docenas?|uds?',
].join('|');

const LIST_MARKER = /^(?:[-*•–◦☐☑✓]\s*|\d+[.)]\s+)?(?:\[[ x]?\]\s*)?/i;
const LEADING_MULTIPLIER = new RegExp(String.raw`^(\d+)\s?[x×]\s+(.+)$`, 'i');
const LEADING_QUANTITY = new RegExp(
  String.raw`^((?:${NUMBER})(?:\s?(?:${UNIT})\.?)?)\s+(?:(?:of|de)\s+)?(.+)$`,
  'i',
);
// A bare trailing number stays in the name: "Omega 3", "Nappies size 4".
const TRAILING_QUANTITY = new RegExp(
  String.raw`^(.+?),?\s+(?:[x×]\s?(\d+)|(\d+)\s?[x×]|((?:${NUMBER})\s?(?:${UNIT})))$`,
  'i',
);

function parseLine(line: string): ParsedItem {
  const leading = LEADING_MULTIPLIER.exec(line) ?? LEADING_QUANTITY.exec(line);
  if (leading) return { quantity: leading[1] ?? '', name: leading[2] ?? '' };
  const trailing = TRAILING_QUANTITY.exec(line);
  if (!trailing) return { name: line, quantity: '' };
  return { name: trailing[1] ?? '', quantity: trailing[2] ?? trailing[3] ?? trailing[4] ?? '' };
}

/** "2 l milk" or pasted lines, as one item per line. A checklist's lines have no quantity. */
export function parseQuickEntry(text: string, { hasQuantities = true } = {}): ParsedItem[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(LIST_MARKER, ''))
    .filter((line) => line !== '')
    .map((line) => (hasQuantities ? parseLine(line) : { name: line, quantity: '' }))
    .map(({ name, quantity }) => ({ name: capitalizeName(name), quantity }));
}

/** Leaves a name with its own capitals, such as "iPhone cable", as typed. */
function capitalizeName(name: string): string {
  return name === name.toLowerCase() ? name.charAt(0).toUpperCase() + name.slice(1) : name;
}
