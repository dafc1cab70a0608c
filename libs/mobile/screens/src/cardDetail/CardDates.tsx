import { listKeyDates, type CardSummary, type Reminder } from '@holdall/domain';
import { selectCardReminders, useAppSelector } from '@holdall/features';
import { ListGroup } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { HibernationOfferSheet } from '../reminders/HibernationSheet';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { FieldRow } from './FieldRow';
import { ReminderLine, ReminderOfferLine } from './ReminderLines';

/** A panel for each key date with its reminders, then one for the card's other reminders. */
export function CardDates({ card }: { card: CardSummary }): ReactElement {
  const reminders = useAppSelector((state) => selectCardReminders(state, card.id));
  const [selectedReminderId, setSelectedReminderId] = useState<string>();
  const keyDates = listKeyDates(card);
  const otherReminders = reminders.filter(
    ({ fieldKey }) => !keyDates.some(({ key }) => key === fieldKey),
  );

  function renderReminder(reminder: Reminder): ReactElement {
    return (
      <ReminderLine
        key={reminder.id}
        reminder={reminder}
        onPress={() => setSelectedReminderId(reminder.id)}
      />
    );
  }

  return (
    <>
      {keyDates.map((field) => {
        const fieldReminders = reminders.filter(({ fieldKey }) => fieldKey === field.key);
        return (
          <ListGroup key={field.key}>
            <FieldRow field={field} />
            {fieldReminders.map(renderReminder)}
            {fieldReminders.length === 0 && <ReminderOfferLine card={card} field={field} />}
          </ListGroup>
        );
      })}
      {otherReminders.length > 0 && <ListGroup>{otherReminders.map(renderReminder)}</ListGroup>}
      {reminders.length > 0 && <NotificationBanner />}
      {reminders.length > 0 && <HibernationOfferSheet />}
      {selectedReminderId !== undefined && (
        <ReminderSheet
          reminderId={selectedReminderId}
          initialView="menu"
          onClose={() => setSelectedReminderId(undefined)}
        />
      )}
    </>
  );
}
