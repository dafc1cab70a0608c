import type { LimitName } from '@holdall/domain';
import { useUpgradeRequest } from './useUpgradeRequest';

const LIMIT_NAME_BY_RESULT: Partial<Record<string, LimitName>> = {
  cardLimitReached: 'cards',
  reminderLimitReached: 'reminders',
};

type RetryAfterUpgrade = <Result extends string>(save: () => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that calls `save`. When a limit blocks it, the function opens Upgrade, and
 * calls `save` again after a purchase. It resolves with the last result.
 */
export function useRetryAfterUpgrade(): RetryAfterUpgrade {
  const requestUpgrade = useUpgradeRequest();
  return async (save) => {
    const result = await save();
    const limitName = LIMIT_NAME_BY_RESULT[result];
    return limitName && (await requestUpgrade(limitName)) ? save() : result;
  };
}
