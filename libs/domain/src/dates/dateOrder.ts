import { findRegion } from '../text/findRegion';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

const MONTH_FIRST_REGIONS = new Set('AS FM GU MH MP PA PH PR PW UM US VI'.split(' '));
const YEAR_FIRST_REGIONS = new Set('CA CN HU IR JP KP KR LT MN SE TW'.split(' '));
const DEFAULT_REGIONS = new Map(Object.entries({ en: 'US', ja: 'JP', ko: 'KR', zh: 'CN' }));

/**
 * Returns the component order of a numeric date in the region of `locale`. Intl is no help: it
 * ignores the region of a pair that it has no data for, such as en-GR.
 */
export function getDateOrder(locale: string): DateOrder {
  const region = findRegion(locale) ?? DEFAULT_REGIONS.get(locale) ?? '';
  if (MONTH_FIRST_REGIONS.has(region)) {
    return 'monthFirst';
  }
  return YEAR_FIRST_REGIONS.has(region) ? 'yearFirst' : 'dayFirst';
}
