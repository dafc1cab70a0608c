import {
  findMatchingCard,
  listReminderOffers,
  type CardSummary,
  type ReminderOffer,
  type ScanContext,
} from '@holdall/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectDateContext, selectDefaultCurrency, selectToday } from '../app/appSlice';
import { selectActiveCards } from '../cards/cardSelectors';
import { selectDrafts } from '../drafts/draftsSlice';
import { selectActiveReminders } from '../reminders/reminderSelectors';
import { selectSettings } from '../settings/settings';
import type { RootState } from '../store/types';
import type { Scan } from './readScan';

/** What saving a scan will do. */
export interface ScanPlan {
  matchingCard: CardSummary | undefined;
  /** `matchingCard`, unless the user has chosen a new card. */
  updatedCard: CardSummary | undefined;
  reminderOffers: ReminderOffer[];
}

export const selectScanContext = createSelector(
  [selectDateContext, selectDefaultCurrency],
  (dateContext, defaultCurrency): ScanContext => ({ ...dateContext, defaultCurrency }),
);

export const selectScanPlan = createSelector(
  [
    selectActiveCards,
    selectActiveReminders,
    selectDrafts,
    selectToday,
    selectSettings,
    (_state: RootState, scan: Scan) => scan,
  ],
  (cards, reminders, drafts, today, { defaultLeadDays }, { attachment, review }): ScanPlan => {
    // The review stays on screen after the save, while its reminder is set.
    const matchingCard = findMatchingCard(
      cards.filter(({ id }) => id !== attachment.cardId),
      review,
    );
    const updatedCard = review.shouldUpdateMatch ? matchingCard : undefined;
    // The scan then goes into the stored draft, and a reminder needs a saved date.
    if (drafts.some(({ id }) => id === updatedCard?.id)) {
      return { matchingCard, updatedCard, reminderOffers: [] };
    }
    // An existing reminder follows its date, so the date needs no other.
    const reminderOffers = listReminderOffers(review, updatedCard, {
      today,
      defaultLeadDays,
    }).filter(
      (offer) =>
        !reminders.some(
          ({ cardId, fieldKey }) => cardId === updatedCard?.id && fieldKey === offer.fieldKey,
        ),
    );
    return { matchingCard, updatedCard, reminderOffers };
  },
);
