import {
  addCalendarDays,
  addCalendarMonths,
  MAX_CALENDAR_DATE,
  type CalendarDate,
} from '../../dates/calendarDate';
import { createDetail, type ExtractedDetail, type ExtractedDetails } from '../extraction';
import {
  DURATION_UNITS,
  NUMBER_WORDS,
  RETURN_KEYWORD,
  WARRANTY_KEYWORD,
} from '../keywords/receiptKeywords';
import { createRow, type TextRow } from '../layout/groupRows';
import { sliceCell } from '../layout/labelledCells';
import type { ParsedDocument } from '../parseDocument';
import { findDates } from '../values/findDates';

type TermKey = 'returnDate' | 'warrantyEndDate';

const COUNT_BY_WORD = new Map(
  Object.entries(NUMBER_WORDS).flatMap(([count, words]) =>
    words.split(' ').map((word) => [word, Number(count)] as const),
  ),
);
const COUNT_SOURCE = String.raw`(?<![\d.,])[1-9]\d{0,2}|(?<![a-z])(?:${[...COUNT_BY_WORD.keys()].join('|')})`;
const UNIT_SOURCE = Object.values(DURATION_UNITS)
  .map((unit) => unit.source)
  .join('|');
/** "30 days", "two-year", "(14) calendar days". The groups are the count and the unit. */
const DURATION = new RegExp(`(${COUNT_SOURCE})[ )-]{0,2}(?:calendar )?(${UNIT_SOURCE})`);
/** A deadline for something else: "payment within 14 days", "survey", "zahlbar". */
const UNRELATED_TERM = /pay|due|survey|offer|zahl|paie|pag[ao]|betal/;
/** The time that a refund needs: "refunds take 5 days", "allow 10 days". */
const PROCESSING_TIME = /(?:takes?|allow|processed|credited)(?: up to| within| in)? \d+(?:-\d+)?/;
/** The gap between two clauses: ". " in "30 days. warranty". */
const CLAUSE_BOUNDARY = /(?<=[a-z]{4})[.,;] (?!\d{4})/;

/** Gives each term of "Returns: 30 days. Warranty: 2 years" a row of its own. */
function splitTerms(row: TextRow): TextRow[] {
  if (!RETURN_KEYWORD.test(row.foldedText) || !WARRANTY_KEYWORD.test(row.foldedText)) {
    return [row];
  }
  return row.cells
    .flatMap((cell) => {
      const index = cell.foldedText.search(CLAUSE_BOUNDARY);
      return index < 0 ? [cell] : [sliceCell(cell, 0, index), sliceCell(cell, index)];
    })
    .map((cell) => createRow([cell]));
}

function addDuration(startDate: CalendarDate, count: number, unit: string): CalendarDate {
  if (DURATION_UNITS.day.test(unit)) {
    return addCalendarDays(startDate, count);
  }
  if (DURATION_UNITS.week.test(unit)) {
    return addCalendarDays(startDate, count * 7);
  }
  return addCalendarMonths(startDate, DURATION_UNITS.year.test(unit) ? count * 12 : count);
}

/** A "money-back guarantee" is a return window, so the return keywords come first. */
function classifyTerm(foldedText: string | undefined): TermKey | undefined {
  if (RETURN_KEYWORD.test(foldedText ?? '')) {
    return 'returnDate';
  }
  return WARRANTY_KEYWORD.test(foldedText ?? '') ? 'warrantyEndDate' : undefined;
}

/** A sentence can wrap, so a row without a keyword takes that of a neighbour without a duration. */
function findTermKey(rows: readonly TextRow[], rowIndex: number): TermKey | undefined {
  const foldedText = rows[rowIndex]?.foldedText ?? '';
  const ownKey = classifyTerm(foldedText);
  if (ownKey || UNRELATED_TERM.test(foldedText)) {
    return ownKey;
  }
  return [rows[rowIndex - 1], rows[rowIndex + 1]]
    .filter((row) => row && !DURATION.test(row.foldedText))
    .map((row) => classifyTerm(row?.foldedText))
    .find((key) => key !== undefined);
}

function findPrintedEndDate(
  row: TextRow,
  document: ParsedDocument,
  startDate: CalendarDate,
): ExtractedDetail | undefined {
  const date = row.cells
    .flatMap((cell) => findDates(cell, document.dateOrder))
    .find(({ value }) => value > startDate);
  return (
    date &&
    createDetail(date.value, date.isOrderSettled && classifyTerm(row.foldedText) !== undefined, [
      date,
    ])
  );
}

/** The result is low confidence, because shops differ on the day from which a term counts. */
function computeEndDate(row: TextRow, startDate: CalendarDate): ExtractedDetail | undefined {
  const [, count, unit] = DURATION.exec(row.foldedText.replace(PROCESSING_TIME, '')) ?? [];
  if (count === undefined || unit === undefined) {
    return undefined;
  }
  const endDate = addDuration(startDate, COUNT_BY_WORD.get(count) ?? Number(count), unit);
  return endDate <= MAX_CALENDAR_DATE
    ? { ...createDetail(endDate, false, row.cells), isDerived: true }
    : undefined;
}

/** Finds the ends of the return window and the warranty. A printed date overrides a duration. */
export function findTermDates(
  document: ParsedDocument,
  purchaseDate: CalendarDate,
): ExtractedDetails {
  const printedDates: ExtractedDetails = {};
  const computedDates: ExtractedDetails = {};
  const rows = document.rows.flatMap(splitTerms);
  rows.forEach((row, rowIndex) => {
    const key = findTermKey(rows, rowIndex);
    if (key) {
      printedDates[key] ??= findPrintedEndDate(row, document, purchaseDate);
      computedDates[key] ??= computeEndDate(row, purchaseDate);
    }
  });
  return {
    returnDate: printedDates.returnDate ?? computedDates.returnDate,
    warrantyEndDate: printedDates.warrantyEndDate ?? computedDates.warrantyEndDate,
  };
}
