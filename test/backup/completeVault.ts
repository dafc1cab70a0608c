import { computeFireTime, type Attachment, type Card, type VaultContent } from '@holdall/domain';
import { buildCard, buildField, buildKeyDateField, buildSerialField } from '../builders';

export const KAYAK: Card = buildCard({
  id: '11111111-1111-4111-8111-111111111111',
  title: 'Søren’s kayak',
  categoryId: 'cccccccc-cccc-4ccc-8ccc-cccccccccccc',
  templateId: 'appliance',
  packItemId: 'home.appliance',
  fields: [
    buildKeyDateField('2031-03-01', { required: true, previousValues: ['2026-03-01'] }),
    buildSerialField('000731', { isSensitivitySetByUser: true }),
    buildField({ key: 'price', label: 'Price', type: 'money', value: '899.00', currency: 'NOK' }),
    buildField({ key: 'size', label: 'Size', type: 'choice', value: 'L', options: ['M', 'L'] }),
  ],
  notes: 'Rinse after use.\nПаспорт, 保証書, 🛶',
  scannedText: 'FJORD SPORT AS',
  isIndexed: true,
  createdAt: '2026-05-01T08:00:00.000Z',
});

export const SHOES: Card = buildCard({
  id: '22222222-2222-4222-8222-222222222222',
  title: 'Shoes',
  categoryId: 'sizes',
  isIndexed: true,
});

export function buildScan(card: Card, overrides: Partial<Attachment> = {}): Attachment {
  const id = overrides.id ?? crypto.randomUUID();
  return {
    id,
    cardId: card.id,
    kind: 'image',
    localPath: `attachments/${id}.jpg`,
    mime: 'image/jpeg',
    bytes: 300,
    pageOrder: 0,
    createdAt: '2027-01-03T12:00:00.000Z',
    displayName: 'scan.jpg',
    ...overrides,
  };
}

/** Covers every byte value, and differs between attachments. */
export function getAttachmentBytes({ id, bytes }: Attachment) {
  return Uint8Array.from({ length: bytes }, (_, index) => index + id.charCodeAt(index % id.length));
}

/** Every optional property is set, and no value is its default. */
export const COMPLETE_VAULT: VaultContent = {
  cards: [KAYAK, SHOES],
  attachments: [
    buildScan(KAYAK, {
      id: 'aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa',
      pageOrder: 1,
      recognizedText: 'FJORD SPORT AS',
    }),
  ],
  reminders: [
    {
      id: 'bbbbbbbb-bbbb-4bbb-8bbb-bbbbbbbbbbbb',
      cardId: KAYAK.id,
      fieldKey: 'expiryDate',
      fireAt: computeFireTime({ keyDate: '2031-03-01', leadDays: 14, now: new Date(0) }).fireAt,
      leadDays: 14,
      repeat: 'yearly',
      state: 'snoozed',
      notificationId: 'bbbbbbbb-bbbb-4bbb-8bbb-bbbbbbbbbbbb',
      repeatInterval: 2,
      anchorDate: '2031-03-01',
      dueDate: '2031-03-01',
      fireDate: '2031-02-15',
      isLate: true,
    },
  ],
  customCategories: [{ id: KAYAK.categoryId, name: 'Boats', icon: 'wrench', builtIn: false }],
  selectedPackIds: ['travel'],
  dismissedPackItemIds: ['travel.visa'],
  settings: {
    spotlightEnabled: false,
    defaultLeadDays: 7,
    lastExportAt: '2026-12-24T18:00:00.000Z',
    appearance: 'dark',
  },
};
