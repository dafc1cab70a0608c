import type { Clock } from '@holdall/services';

const MILLISECONDS_PER_MINUTE = 60_000;

function addMinuteListener(listener: () => void): void {
  const delay = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
  setTimeout(() => {
    addMinuteListener(listener);
    listener();
  }, delay);
}

export const systemClock: Clock = { getNow: () => new Date(), addMinuteListener };
