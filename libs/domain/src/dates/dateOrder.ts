export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

// Constructing an Intl formatter crosses into native code on Hermes.
const dateOrderCache = new Map<string, DateOrder>();

function detectDateOrder(locale: string): DateOrder {
  const formatter = new Intl.DateTimeFormat(locale, {
    calendar: 'gregory',
    numberingSystem: 'latn',
  });
  const sample = formatter.format(new Date(2033, 10, 22, 12));
  if (sample.indexOf('33') < sample.indexOf('11')) {
    return 'yearFirst';
  }
  return sample.indexOf('11') < sample.indexOf('22') ? 'monthFirst' : 'dayFirst';
}

/** Returns the component order of a numeric date in the BCP 47 `locale`. */
export function getDateOrder(locale: string): DateOrder {
  const dateOrder = dateOrderCache.get(locale) ?? detectDateOrder(locale);
  dateOrderCache.set(locale, dateOrder);
  return dateOrder;
}
