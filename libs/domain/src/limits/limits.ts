export type Plan = 'free' | 'plus';

/** The one table behind every limit check and the comparison on the Upgrade screen. */
export const PLAN_LIMITS = {
  cards: { free: 25, plus: Infinity },
  reminders: { free: 3, plus: Infinity },
  packs: { free: 2, plus: Infinity },
  systemSearch: { free: 10, plus: Infinity },
  batchCapture: { free: 0, plus: Infinity },
  backup: { free: 0, plus: Infinity },
  export: { free: 0, plus: Infinity },
} as const satisfies Record<string, Record<Plan, number>>;

export type LimitName = keyof typeof PLAN_LIMITS;

/** Returns whether `plan` forbids one more than `currentCount`. A Plus feature has a limit of 0. */
export function isLimitReached(limitName: LimitName, plan: Plan, currentCount = 0): boolean {
  return currentCount >= PLAN_LIMITS[limitName][plan];
}
