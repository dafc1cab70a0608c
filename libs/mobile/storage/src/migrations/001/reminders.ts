export const REMINDER_STATEMENTS: string[] = [];
