import type { Clock } from '@holdall/services';
import { addDays } from 'date-fns/addDays';

export interface FakeClock extends Clock {
  /** Moves the clock and calls the minute listeners once. */
  setNow(instant: Date): void;
  advanceDays(dayCount: number): void;
}

export function createFakeClock(startInstant: Date): FakeClock {
  const listeners: (() => void)[] = [];
  let now = startInstant;

  function setNow(instant: Date): void {
    now = instant;
    listeners.forEach((listener) => listener());
  }

  return {
    getNow: () => new Date(now),
    addMinuteListener: (listener) => listeners.push(listener),
    setNow,
    advanceDays: (dayCount) => setNow(addDays(now, dayCount)),
  };
}
