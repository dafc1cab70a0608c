import {
  computeFireTime,
  formatCount,
  formatFireTime,
  type DateContext,
  type ReminderOffer,
} from '@holdall/domain';
import { selectDateContext, selectNow, useAppSelector } from '@holdall/features';
import { CategoryIcon, ListGroup, SwitchItem } from '@holdall/ui';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

/** Replaces the labels that are not nouns. */
const DATE_NAMES: Partial<Record<string, string>> = {
  returnDate: 'return date',
  warrantyEndDate: 'warranty’s last day',
};

interface ReminderOffersProps {
  offers: ReminderOffer[];
  onChange: (scannedFieldKey: string, isOn: boolean) => void;
}

function describeOffer(
  { scannedField, leadDays }: ReminderOffer,
  now: Date,
  context: DateContext,
): string {
  const dateName = DATE_NAMES[scannedField.key] ?? scannedField.label.toLowerCase();
  const { fireAt, isLate } = computeFireTime({ keyDate: scannedField.value, leadDays, now });
  if (isLate) {
    return `About the ${dateName}, ${formatFireTime(fireAt, context)}`;
  }
  return leadDays === 0
    ? `On the ${dateName}`
    : `${formatCount(leadDays, 'day')} before the ${dateName}`;
}

export function ReminderOffers({ offers, onChange }: ReminderOffersProps): ReactElement | null {
  const now = useAppSelector(selectNow);
  const context = useAppSelector(selectDateContext);
  if (offers.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {offers.map((offer, index) => (
        <SwitchItem
          key={offer.scannedField.key}
          leading={<CategoryIcon icon={Bell} />}
          title={index === 0 ? 'Remind me' : 'Also remind me'}
          subtitle={describeOffer(offer, new Date(now), context)}
          isOn={offer.isAccepted}
          onChange={(isOn) => onChange(offer.scannedField.key, isOn)}
        />
      ))}
    </ListGroup>
  );
}
