interface TextSegment {
  text: string;
  /** Set for a link. Always http or https. */
  url?: string;
}

const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[\p{L}\p{N}][^\s<>"“”„«»]*/giu;
const TRAILING_PUNCTUATION = ".,;:!?…'’]";

/** Drops the punctuation of the surrounding sentence, and keeps a link's own parentheses. */
function trimLink(candidate: string): string {
  let unmatchedCount = candidate.split(')').length - candidate.split('(').length;
  let end = candidate.length;
  for (; end > 0; end--) {
    const character = candidate.charAt(end - 1);
    if (character === ')' && unmatchedCount > 0) unmatchedCount--;
    else if (!TRAILING_PUNCTUATION.includes(character)) break;
  }
  return candidate.slice(0, end);
}

/** Splits text at its web links. The segments' texts join to the original. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = trimLink(match[0]);
    // Android matches the scheme case-sensitively, and keyboards capitalize the first word.
    const url = /^www\./i.test(link)
      ? `https://${link}`
      : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    segments.push({ text: text.slice(offset, match.index) }, { text: link, url });
    offset = match.index + link.length;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
