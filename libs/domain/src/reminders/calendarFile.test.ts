import { buildKeyDateField } from '../../../../test/builders';
import { buildPassport, buildReminder, getTestNow } from '../../../../test/reminders';
import type { Card } from '../cards/card';
import { buildCalendarFile } from './calendarFile';
import type { Reminder } from './reminder';

function listPropertyLines(propertyName: string, card: Card, reminders: Reminder[] = []) {
  const bytes = buildCalendarFile(card, { reminders, defaultLeadDays: 30, now: getTestNow() });
  const lines = new TextDecoder().decode(bytes).replaceAll('\r\n ', '').split('\r\n');
  return lines.filter((line) => line.startsWith(propertyName));
}

it('writes a key date as an all-day event', () => {
  const card = buildPassport('2027-12-31');

  expect(listPropertyLines('DTSTART', card)).toEqual(['DTSTART;VALUE=DATE:20271231']);
  expect(listPropertyLines('DTEND', card)).toEqual(['DTEND;VALUE=DATE:20280101']);
});

it('writes an alarm at 09:00 for each reminder', () => {
  const card = buildPassport();
  const reminders = [buildReminder(card, { leadDays: 14 }), buildReminder(card, { leadDays: 0 })];

  expect(listPropertyLines('TRIGGER', card, reminders)).toEqual([
    'TRIGGER:-P13DT15H',
    'TRIGGER:PT9H',
  ]);
});

it('never combines weeks and hours in a trigger, which RFC 5545 forbids', () => {
  const card = buildPassport();

  expect(listPropertyLines('TRIGGER', card, [buildReminder(card, { leadDays: 8 })])).toEqual([
    'TRIGGER:-P7DT15H',
  ]);
});

it('uses the suggested lead time for a key date without a reminder', () => {
  expect(listPropertyLines('TRIGGER', buildPassport())).toEqual(['TRIGGER:-P269DT15H']);
});

it('keeps the UID when the date and the title change', () => {
  const card = buildPassport();
  const editedCard = buildPassport('2037-01-29', { id: card.id, title: 'New passport' });

  expect(listPropertyLines('UID', editedCard)).toEqual([`UID:${card.id}-expiryDate@holdall.app`]);
});

it('keeps a title with separators and line breaks inside its property', () => {
  const card = buildPassport(undefined, { title: 'A;B,C\\\r\nEND:VEVENT' });

  expect(listPropertyLines('SUMMARY', card)).toEqual([
    'SUMMARY:A\\;B\\,C\\\\ END:VEVENT: Expiry date',
  ]);
});

it('folds a long title between characters', () => {
  const title = '保証書🧾'.repeat(24);

  expect(listPropertyLines('SUMMARY', buildPassport(undefined, { title }))).toEqual([
    `SUMMARY:${title}: Expiry date`,
  ]);
});

it('writes no event for a sensitive key date', () => {
  const fields = [
    buildKeyDateField('2027-01-29'),
    buildKeyDateField('2027-08-23', { key: 'reviewDate', isSensitive: true }),
  ];

  expect(listPropertyLines('DTSTART', buildPassport(undefined, { fields }))).toEqual([
    'DTSTART;VALUE=DATE:20270129',
  ]);
});
