/** Earliest first. Parsed, because the server omits fractional seconds that are zero. */
export function compareTimestamps(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/** Oldest first. */
export function compareByCreation(
  first: { created_at: string },
  second: { created_at: string },
): number {
  return compareTimestamps(first.created_at, second.created_at);
}
