import { findRegion } from '../text/findRegion';

type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

const MONTH_FIRST_REGIONS = new Set('AS FM GU MH MP PA PH PR PW UM US VI'.split(' '));
const YEAR_FIRST_REGIONS = new Set('CA CN HU IR JP KP KR LT MN SE TW'.split(' '));
/** The year-first regions that start with the day when they write the year last. */
const SECONDARY_DAY_FIRST_REGIONS = new Set('HU IR LT MN SE'.split(' '));
const DEFAULT_REGIONS = new Map(Object.entries({ en: 'US', ja: 'JP', ko: 'KR', zh: 'CN' }));

function getRegion(locale: string): string {
  return findRegion(locale) ?? DEFAULT_REGIONS.get(locale) ?? '';
}

/**
 * Returns the component order of a numeric date in the region of `locale`. Intl is no help: it
 * ignores the region of a pair that it has no data for, such as en-GR.
 */
export function getDateOrder(locale: string): DateOrder {
  const region = getRegion(locale);
  if (MONTH_FIRST_REGIONS.has(region)) {
    return 'monthFirst';
  }
  return YEAR_FIRST_REGIONS.has(region) ? 'yearFirst' : 'dayFirst';
}

/** Returns whether a numeric date that ends with the year starts with the day in `locale`. */
export function isDayBeforeMonth(locale: string): boolean {
  return getDateOrder(locale) === 'dayFirst' || SECONDARY_DAY_FIRST_REGIONS.has(getRegion(locale));
}
