/** The first half of an emoji that was cut in two: "\ud83d". */
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Keeps at most `maxLength` code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, Math.max(0, maxLength)).replace(TRAILING_HIGH_SURROGATE, '');
}
