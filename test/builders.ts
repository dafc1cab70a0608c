import type { Card, CardDraft, Field } from '@holdall/domain';
import { createBlankDraft } from '@holdall/domain';

export function buildField(overrides: Partial<Field> = {}): Field {
  return {
    key: crypto.randomUUID(),
    label: 'Model',
    type: 'text',
    value: '',
    isSensitive: false,
    isKeyDate: false,
    required: false,
    ...overrides,
  };
}

export function buildKeyDateField(value: string, overrides: Partial<Field> = {}): Field {
  return buildField({
    key: 'expiryDate',
    label: 'Expiry date',
    type: 'date',
    value,
    isKeyDate: true,
    ...overrides,
  });
}

export function buildSerialField(value: string, overrides: Partial<Field> = {}): Field {
  return buildField({
    key: 'serialNumber',
    label: 'Serial number',
    type: 'serial',
    value,
    isSensitive: true,
    ...overrides,
  });
}

export function buildCard(overrides: Partial<Card> = {}): Card {
  return {
    id: crypto.randomUUID(),
    title: 'Dishwasher',
    categoryId: 'home',
    fields: [],
    notes: '',
    scannedText: '',
    isIndexed: false,
    createdAt: '2027-01-03T12:00:00.000Z',
    updatedAt: '2027-01-03T12:00:00.000Z',
    ...overrides,
  };
}

export function buildCards(cardCount: number): Card[] {
  return Array.from({ length: cardCount }, (_, index) => buildCard({ title: `Card ${index + 1}` }));
}

export function buildDraft(overrides: Partial<CardDraft> = {}): CardDraft {
  return { ...createBlankDraft(crypto.randomUUID()), title: 'Dishwasher', ...overrides };
}
