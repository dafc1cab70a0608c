import type { CardSummary, Field } from '../../cards/card';
import { listKeyDates } from '../../cards/keyDates';
import type { CalendarDate } from '../../dates/calendarDate';
import { getSuggestedLeadDays } from '../../reminders';
import { findCorrespondingField } from './matchingCard';
import { listReviewedFields, type ScanReview } from './scanReview';

export interface ReminderOffer {
  scannedField: Field;
  /** The key of the date on the saved card. */
  fieldKey: string;
  leadDays: number;
  isAccepted: boolean;
}

/** Offers a reminder for each key date after `today`. The earliest is accepted by default. */
export function listReminderOffers(
  review: ScanReview,
  updatedCard: CardSummary | undefined,
  { today, defaultLeadDays }: { today: CalendarDate; defaultLeadDays: number },
): ReminderOffer[] {
  const templateId = updatedCard?.templateId ?? review.typeId;
  return listKeyDates({ fields: listReviewedFields(review) })
    .filter(({ value }) => value > today)
    .map((scannedField, index) => {
      const { key } =
        findCorrespondingField(updatedCard?.fields ?? [], scannedField) ?? scannedField;
      return {
        scannedField,
        fieldKey: key,
        leadDays: getSuggestedLeadDays({ templateId }, key, defaultLeadDays),
        isAccepted: review.reminderChoices[scannedField.key] ?? index === 0,
      };
    });
}
