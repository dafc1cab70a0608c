import { selectOverdueReminderCount, useAppSelector } from '@holdall/features';

export function useOverdueReminderCount(): number {
  return useAppSelector(selectOverdueReminderCount);
}
