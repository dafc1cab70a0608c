import type { CardSummary } from '../cards/card';
import { EXPIRING_SOON_DAYS, isFilledKeyDate } from '../cards/keyDates';
import {
  addCalendarDays,
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
  type CalendarDate,
} from '../dates/calendarDate';

export interface SearchFilters {
  categoryId?: string;
  hasDate?: boolean;
  isExpiringSoon?: boolean;
}

/** What a card must satisfy on a given day. An absent property allows every card. */
export interface CardCriteria {
  categoryId?: string;
  /** One of the card's key dates lies in this inclusive range. */
  keyDateRange?: { firstDate: CalendarDate; lastDate: CalendarDate };
}

export function hasActiveFilter({ categoryId, hasDate, isExpiringSoon }: SearchFilters): boolean {
  return categoryId !== undefined || hasDate === true || isExpiringSoon === true;
}

export function toCardCriteria(
  { categoryId, hasDate, isExpiringSoon }: SearchFilters,
  today: CalendarDate,
): CardCriteria {
  if (isExpiringSoon) {
    const lastDate = addCalendarDays(today, EXPIRING_SOON_DAYS);
    return { categoryId, keyDateRange: { firstDate: today, lastDate } };
  }
  return hasDate
    ? { categoryId, keyDateRange: { firstDate: MIN_CALENDAR_DATE, lastDate: MAX_CALENDAR_DATE } }
    : { categoryId };
}

export function matchesCriteria(
  card: CardSummary,
  { categoryId, keyDateRange }: CardCriteria,
): boolean {
  if (categoryId !== undefined && card.categoryId !== categoryId) {
    return false;
  }
  return (
    keyDateRange === undefined ||
    card.fields
      .filter(isFilledKeyDate)
      .some(({ value }) => value >= keyDateRange.firstDate && value <= keyDateRange.lastDate)
  );
}
