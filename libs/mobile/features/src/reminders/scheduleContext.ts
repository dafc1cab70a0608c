import type { PlannedNotification, ScheduleContext } from '@holdall/domain';
import { readPersistedValue, writePersistedValue, type PersistedValue } from '@holdall/storage';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import type { Dependencies } from '../store/types';

/** After a change of time zone, only this record tells which repeats the system has delivered. */
const PERSISTED_FIRE_TIMES: PersistedValue<Record<string, string>> = {
  key: 'scheduledFireTimes',
  schema: z.record(z.string(), z.iso.datetime()),
  defaultValue: {},
};

export function readScheduleContext({ clock, keyValueStore }: Dependencies): ScheduleContext {
  return {
    now: clock.getNow().toISOString(),
    scheduledFireTimes: readPersistedValue(keyValueStore, PERSISTED_FIRE_TIMES),
  };
}

export function writeScheduledFireTimes(
  { keyValueStore }: Dependencies,
  notifications: PlannedNotification[],
): void {
  const fireTimes = Object.fromEntries(notifications.map(({ id, fireAt }) => [id, fireAt]));
  if (!shallowEqual(fireTimes, readPersistedValue(keyValueStore, PERSISTED_FIRE_TIMES))) {
    writePersistedValue(keyValueStore, PERSISTED_FIRE_TIMES, fireTimes);
  }
}
