import { formatCount, PACKS, PLAN_LIMITS, type LimitName, type Plan } from '@holdall/domain';
import type { PlatformName } from '@holdall/services';

export const LIMIT_LABELS = {
  cards: 'Cards',
  reminders: 'Reminders',
  packs: 'Guided packs',
  systemSearch: 'In phone search',
  batchCapture: 'Batch capture',
  backup: 'Cloud backup',
  export: 'Export',
} satisfies Record<LimitName, string>;

/** Tells the user which limit opened Upgrade. */
export const LIMIT_MESSAGES = {
  cards: `You’ve used all ${PLAN_LIMITS.cards.free} free cards. This card is kept while you decide.`,
  reminders: `The free plan has room for ${PLAN_LIMITS.reminders.free} reminders. With Plus, every date can have its own.`,
  packs: `The free plan has ${PLAN_LIMITS.packs.free} guided packs. Plus opens all ${PACKS.length}, and lifts every other limit too.`,
  systemSearch: `Phone search finds your ${PLAN_LIMITS.systemSearch.free} latest cards for free. Plus lifts that limit.`,
  batchCapture: 'Batch capture is part of Plus. Photograph a whole pile of papers in one go.',
  backup: 'Cloud backup is part of Plus. Keep an encrypted copy in case you lose your phone.',
  export: 'Export is part of Plus. Take a copy of every card and attachment.',
} satisfies Record<LimitName, string>;

/** Returns the text of a comparison cell, or whether `plan` has a feature that is not counted. */
export function describeAllowance(
  limitName: LimitName,
  plan: Plan,
  platform: PlatformName,
): string | boolean {
  const limit: number = PLAN_LIMITS[limitName][plan];
  const isUnlimited = limit === Infinity;
  switch (limitName) {
    case 'cards':
    case 'reminders':
      return isUnlimited ? 'Unlimited' : String(limit);
    case 'packs':
      return isUnlimited ? `All ${PACKS.length}` : String(limit);
    case 'systemSearch':
      // Android caps the number of entries per app, and the cap differs between phones.
      if (platform === 'android') {
        return isUnlimited ? 'All that fit' : `Up to ${limit}`;
      }
      return isUnlimited ? 'Every card' : formatCount(limit, 'card');
    case 'batchCapture':
    case 'backup':
    case 'export':
      return limit > 0;
  }
}
