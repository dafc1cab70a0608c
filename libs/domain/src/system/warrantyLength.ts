import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../dates/calendarDate';

const NUMBER_WORDS = new Map(
  Object.entries({
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
    thirteen: 13,
    fourteen: 14,
    fifteen: 15,
    sixteen: 16,
    seventeen: 17,
    eighteen: 18,
    nineteen: 19,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
  }),
);

const UNIT_LENGTHS = new Map([
  ['day', { monthCount: 0, dayCount: 1 }],
  ['week', { monthCount: 0, dayCount: 7 }],
  ['month', { monthCount: 1, dayCount: 0 }],
  ['year', { monthCount: 12, dayCount: 0 }],
]);

/** The hyphen in "2-year", or a run of spaces. */
const WORD_SEPARATOR = /(?:\b-|\s)+/g;
/** Captures the quantity and unit of "for twenty four months." */
const WARRANTY_LENGTH = /^(?:for )?(.+?) ?(day|week|month|year)s?(?: warranty)?\.?$/;
/** "18", "1.5" */
const DECIMAL_QUANTITY = /^\d{1,4}(?:\.\d{1,2})?$/;
const HALF_PHRASE = ' and a half';

function parseQuantity(text: string): number | undefined {
  if (text === 'a') {
    return 1;
  }
  if (DECIMAL_QUANTITY.test(text)) {
    return Number(text);
  }
  const values = text.split(' ').map((word) => NUMBER_WORDS.get(word));
  const [tens = 0, ones = 0] = values;
  if (values.length === 1) {
    return values[0];
  }
  return values.length === 2 && tens >= 20 && ones >= 1 && ones <= 9 ? tens + ones : undefined;
}

/**
 * Adds a spoken length, such as "18 months" or "two and a half years", to `purchaseDate`. Returns
 * undefined unless `lengthText` is one positive, whole number of months or days.
 */
export function findWarrantyEndDate(
  purchaseDate: CalendarDate,
  lengthText: string,
): CalendarDate | undefined {
  const text = lengthText.toLowerCase().replace(WORD_SEPARATOR, ' ').trim();
  const [, quantityText = '', unitName = ''] =
    WARRANTY_LENGTH.exec(text.replace(HALF_PHRASE, '')) ?? [];
  const statedQuantity = parseQuantity(quantityText);
  const unitLength = UNIT_LENGTHS.get(unitName);
  if (!statedQuantity || !unitLength) {
    return undefined;
  }
  const quantity = statedQuantity + (text.includes(HALF_PHRASE) ? 0.5 : 0);
  const monthCount = quantity * unitLength.monthCount;
  const dayCount = quantity * unitLength.dayCount;
  return Number.isInteger(monthCount) && Number.isInteger(dayCount)
    ? addCalendarDays(addCalendarMonths(purchaseDate, monthCount), dayCount)
    : undefined;
}
