import { foldText } from '@/lib/text';

/** "America/Argentina/Buenos_Aires" becomes Buenos Aires, in "America, Argentina". */
export function describeTimeZone(name: string): { city: string; region: string } {
  const parts = name.replace(/_/g, ' ').split('/');
  return { city: parts.at(-1) ?? name, region: parts.slice(0, -1).join(', ') };
}

export function filterTimeZones(names: readonly string[], query: string): string[] {
  const foldedQuery = foldText(query);
  return names.filter((name) => foldText(name.replace(/_/g, ' ')).includes(foldedQuery));
}
