import {
  formatCalendarDate,
  getKeyDateBadge,
  listKeyDates,
  type CardSummary,
} from '@holdall/domain';
import { selectDateContext, useAppSelector } from '@holdall/features';
import { AppText, DateBadge, ListGroup, ListRowLayout } from '@holdall/ui';
import type { ReactElement } from 'react';

export function CardDates({ card }: { card: CardSummary }): ReactElement[] {
  const { today, locale } = useAppSelector(selectDateContext);
  return listKeyDates(card).map((field) => (
    <ListGroup key={field.key}>
      <ListRowLayout trailing={<DateBadge {...getKeyDateBadge(field.value, today)} />}>
        <AppText variant="overline" color="secondaryText">
          {field.label}
        </AppText>
        <AppText variant="title">
          {formatCalendarDate(field.value, locale, 'weekdayMedium')}
        </AppText>
      </ListRowLayout>
    </ListGroup>
  ));
}
