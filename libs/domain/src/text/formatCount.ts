/** Formats a count with a regular English noun: "1 card", "3 cards". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
