import {
  addCalendarDays,
  calendarDateSchema,
  getLocalDate,
  toLocalInstant,
  type CalendarDate,
} from '../dates/calendarDate';
import { leadDaysSchema, MAX_LEAD_DAYS } from './reminder';

export const FIRE_HOUR = 9;

/** Returns 09:00 on `fireDate` in the device's time zone, as an ISO instant. */
export function toFireAt(fireDate: CalendarDate): string {
  return toLocalInstant(fireDate, FIRE_HOUR).toISOString();
}

export function isFireTimeAhead(fireDate: CalendarDate, now: Date): boolean {
  return toLocalInstant(fireDate, FIRE_HOUR) > now;
}

/** Returns 09:00 local time `leadDays` before `keyDate`, or the next 09:00 when that has passed. */
export function computeFireTime({
  keyDate,
  leadDays,
  now,
}: {
  keyDate: CalendarDate;
  leadDays: number;
  now: Date;
}): { fireAt: string; isLate: boolean } {
  if (!calendarDateSchema.safeParse(keyDate).success) {
    throw new RangeError(`keyDate "${keyDate}" is not a YYYY-MM-DD date from 1900 to 2200`);
  }
  if (!leadDaysSchema.safeParse(leadDays).success) {
    throw new RangeError(`leadDays ${leadDays} is not an integer from 0 to ${MAX_LEAD_DAYS}`);
  }
  const fireDate = addCalendarDays(keyDate, -leadDays);
  if (isFireTimeAhead(fireDate, now)) {
    return { fireAt: toFireAt(fireDate), isLate: false };
  }
  const today = getLocalDate(now);
  const lateFireDate = isFireTimeAhead(today, now) ? today : addCalendarDays(today, 1);
  return { fireAt: toFireAt(lateFireDate), isLate: true };
}
