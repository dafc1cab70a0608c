/** "GB" in "en-GB" and "TW" in "zh-Hant-TW". */
const REGION_SUBTAG = /^[a-z]{2,3}(?:-[A-Z][a-z]{3})?-([A-Z]{2}|\d{3})(?:-|$)/;
/** Returns the region of the BCP 47 `locale`, if it has one. */
export function findRegion(locale: string): string | undefined {
  return REGION_SUBTAG.exec(locale)?.[1];
}
