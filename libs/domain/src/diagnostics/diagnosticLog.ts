import { z } from 'zod';
import { ERROR_CODES, OPERATION_NAMES } from './failure';

export const MAX_DIAGNOSTIC_RECORD_COUNT = 200;

/** Every property except `time` is an enumeration, so a record cannot hold content or an identifier. */
export const diagnosticRecordSchema = z.object({
  /** UTC, to the minute: "2027-01-09T09:41Z". */
  time: z.iso.datetime({ precision: -1 }),
  name: z.enum(['appLaunched', 'appUnlocked', 'cardShared', 'operationFailed', 'uncaughtError']),
  operation: z.enum(OPERATION_NAMES).optional(),
  errorCode: z.enum(ERROR_CODES).optional(),
});

export type DiagnosticRecord = z.infer<typeof diagnosticRecordSchema>;
export type DiagnosticEvent = Omit<DiagnosticRecord, 'time'>;

/** "2027-01-09T09:41Z operationFailed saveCard diskFull" */
export function formatDiagnosticRecord({
  time,
  name,
  operation,
  errorCode,
}: DiagnosticRecord): string {
  return [time, name, operation, errorCode].filter((part) => part !== undefined).join(' ');
}

/**
 * `records` has the latest first. It is returned unchanged when it has `event` in the same minute,
 * so that a repeating failure does not displace the other records.
 */
export function addDiagnosticRecord(
  records: DiagnosticRecord[],
  event: DiagnosticEvent,
  now: Date,
): DiagnosticRecord[] {
  const newRecord = { time: `${now.toISOString().slice(0, 16)}Z`, ...event };
  const newLine = formatDiagnosticRecord(newRecord);
  if (records.some((record) => formatDiagnosticRecord(record) === newLine)) {
    return records;
  }
  return [newRecord, ...records].slice(0, MAX_DIAGNOSTIC_RECORD_COUNT);
}
