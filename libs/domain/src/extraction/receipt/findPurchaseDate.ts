import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../../dates/calendarDate';
import { createDetail, type ExtractedDetail } from '../extraction';
import { PURCHASE_DATE_LABEL, UNRELATED_DATE_LABEL } from '../keywords/receiptKeywords';
import type { ParsedDocument } from '../parseDocument';
import { findDates, listLabelledDates, type DateMatch } from '../values/findDates';

const SCORES = { purchaseLabel: 4, timeOfDay: 2, dateLabel: 1, unrelatedLabel: -3, future: -4 };
const MAX_AGE_MONTHS = 40 * 12;
/** "15:42" */
const TIME_OF_DAY = /\d:[0-5]\d/;
/** "date", "datum", "data", "fecha" */
const DATE_LABEL = /dat[eua]|fecha/;

function scoreRow(foldedText: string): number {
  return (
    (TIME_OF_DAY.test(foldedText) ? SCORES.timeOfDay : 0) +
    (DATE_LABEL.test(foldedText) ? SCORES.dateLabel : 0) +
    (UNRELATED_DATE_LABEL.test(foldedText) ? SCORES.unrelatedLabel : 0)
  );
}

/** A purchase is never in the future, which can rule out one reading of an ambiguous date. */
function preferPastReading(date: DateMatch, latestDate: CalendarDate): DateMatch {
  return date.value > latestDate && date.alternativeValue <= latestDate
    ? { ...date, value: date.alternativeValue, isOrderSettled: false }
    : date;
}

function listCandidates(document: ParsedDocument): { date: DateMatch; score: number }[] {
  const [labelledDate] = listLabelledDates(document, PURCHASE_DATE_LABEL);
  const candidates = document.rows.flatMap((row) =>
    row.cells
      .flatMap((cell) => findDates(cell, document.dateOrder))
      .map((date) => ({ date, score: scoreRow(row.foldedText) })),
  );
  return labelledDate
    ? [{ date: labelledDate, score: SCORES.purchaseLabel }, ...candidates]
    : candidates;
}

export function findPurchaseDate(document: ParsedDocument): ExtractedDetail | undefined {
  const earliestDate = addCalendarMonths(document.today, -MAX_AGE_MONTHS);
  // The shop's time zone can be a day ahead of the phone's.
  const latestDate = addCalendarDays(document.today, 1);
  const candidates = listCandidates(document)
    .map(({ date, score }) => {
      const reading = preferPastReading(date, latestDate);
      return { ...reading, score: score + (reading.value > latestDate ? SCORES.future : 0) };
    })
    .filter(({ value }) => value >= earliestDate)
    .sort((first, second) => second.score - first.score);
  const [best] = candidates;
  if (!best) {
    return undefined;
  }
  const isTied = candidates.some(
    ({ value, score }) => value !== best.value && score === best.score,
  );
  return createDetail(best.value, best.isOrderSettled && best.score >= 0 && !isTied, [best]);
}
