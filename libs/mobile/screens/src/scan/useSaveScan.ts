import {
  saveScan,
  useAppDispatch,
  type SaveScanResult,
  type Scan,
  type ScanPlan,
} from '@holdall/features';
import { useUpgradeRequest } from '../plus/useUpgradeRequest';
import { useAddKeyDateReminder } from '../reminders/useAddKeyDateReminder';

type SaveReviewedScan = (
  scan: Scan,
  plan: ScanPlan,
) => Promise<{ result: SaveScanResult; cardId: string }>;

/** Returns a function that saves a scan and its reminders, opening Upgrade at either limit. */
export function useSaveScan(): SaveReviewedScan {
  const dispatch = useAppDispatch();
  const requestUpgrade = useUpgradeRequest();
  const addReminder = useAddKeyDateReminder();

  return async (scan, { updatedCard, reminderOffers }) => {
    const cardId = updatedCard?.id ?? scan.attachment.cardId;
    let result = await dispatch(saveScan(scan, updatedCard?.id));
    if (result === 'cardLimitReached' && (await requestUpgrade('cards'))) {
      result = await dispatch(saveScan(scan, updatedCard?.id));
    }
    if (result === 'saved') {
      for (const { fieldKey, leadDays } of reminderOffers.filter((offer) => offer.isAccepted)) {
        await addReminder({ cardId, fieldKey, leadDays });
      }
    }
    return { result, cardId };
  };
}
