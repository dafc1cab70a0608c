import { MILLISECONDS_PER_DAY } from '../dates/calendarDate';

/** Days that a deleted card stays in Recently deleted. */
export const TOMBSTONE_RETENTION_DAYS = 30;

/** Returns 0 once the tombstone is due to be purged. */
export function countDaysUntilPurge(deletedAt: string, now: Date): number {
  const elapsedDayCount = Math.trunc(
    (now.getTime() - Date.parse(deletedAt)) / MILLISECONDS_PER_DAY,
  );
  return Math.max(0, TOMBSTONE_RETENTION_DAYS - elapsedDayCount);
}
