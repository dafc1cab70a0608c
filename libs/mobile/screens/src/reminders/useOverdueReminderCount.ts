export function useOverdueReminderCount(): number {
  return 0;
}
