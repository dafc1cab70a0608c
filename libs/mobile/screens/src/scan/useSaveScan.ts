import type { ReminderOffer } from '@holdall/domain';
import {
  saveScan,
  selectCanAddReminders,
  useAppStore,
  type SaveScanResult,
  type Scan,
  type ScanPlan,
} from '@holdall/features';
import { useRetryAfterUpgrade } from '../plus/useRetryAfterUpgrade';
import { useUpgradeRequest } from '../plus/useUpgradeRequest';
import { useAddKeyDateReminder } from '../reminders/useAddKeyDateReminder';

type SaveReviewedScan = (
  scan: Scan,
  plan: ScanPlan,
) => Promise<{ result: SaveScanResult; cardId: string }>;

/** Returns a function that saves a scan and its reminders, opening Upgrade at either limit. */
export function useSaveScan(): SaveReviewedScan {
  const { dispatch, getState } = useAppStore();
  const requestUpgrade = useUpgradeRequest();
  const retryAfterUpgrade = useRetryAfterUpgrade();
  const addReminder = useAddKeyDateReminder();

  /** Stops at a declined Upgrade, so that a second offer does not open it again. */
  async function addAcceptedReminders(cardId: string, offers: ReminderOffer[]): Promise<void> {
    for (const { fieldKey, leadDays } of offers.filter((offer) => offer.isAccepted)) {
      if (!selectCanAddReminders(getState(), 1) && !(await requestUpgrade('reminders'))) {
        return;
      }
      await addReminder({ cardId, fieldKey, leadDays });
    }
  }

  return async (scan, { updatedCard, reminderOffers }) => {
    const cardId = updatedCard?.id ?? scan.attachment.cardId;
    const result = await retryAfterUpgrade(() => dispatch(saveScan(scan, updatedCard?.id)));
    if (result === 'saved') {
      await addAcceptedReminders(cardId, reminderOffers);
    }
    return { result, cardId };
  };
}
