import {
  countDaysBetween,
  MILLISECONDS_PER_DAY,
  getLocalDate,
  type CalendarDate,
} from '../dates/calendarDate';
import type { BackupRecord } from './backupRecord';

const MAX_RECENT_BACKUP_AGE_DAYS = 7;

interface LaunchConditions {
  latestRecord: BackupRecord | undefined;
  /** Backup is set up, and its switch is on. */
  isAutomatic: boolean;
  isOnWifi: boolean;
  now: Date;
}

type LaunchBackupAction = 'none' | 'retry' | 'backUpIfChanged';

export function getLaunchBackupAction({
  latestRecord,
  isAutomatic,
  isOnWifi,
  now,
}: LaunchConditions): LaunchBackupAction {
  const canRunAutomatically = isAutomatic && isOnWifi;
  if (latestRecord?.state === 'failed' && latestRecord.error !== 'cancelled') {
    return latestRecord.trigger === 'manual' || canRunAutomatically ? 'retry' : 'none';
  }
  // The absolute value keeps a record from a wrongly set clock from suspending backups.
  const elapsedMs = latestRecord
    ? Math.abs(now.getTime() - Date.parse(latestRecord.startedAt))
    : Infinity;
  return canRunAutomatically && elapsedMs >= MILLISECONDS_PER_DAY ? 'backUpIfChanged' : 'none';
}

export function isRecentBackup(createdAt: string, today: CalendarDate): boolean {
  const ageDays = countDaysBetween(getLocalDate(new Date(createdAt)), today);
  return ageDays <= MAX_RECENT_BACKUP_AGE_DAYS;
}

export function hasLostMostCards(cardCount: number, backedUpCardCount: number): boolean {
  return cardCount < backedUpCardCount / 2;
}
