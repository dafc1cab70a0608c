import {
  buildCard,
  buildField,
  buildKeyDateField,
  buildSerialField,
} from '../../../../test/builders';
import { buildSystemSearchEntry } from './systemSearchEntry';

const FORMAT = { locale: 'en-GB', isTitleOnly: false };

it('describes the filled template fields', () => {
  const card = buildCard({
    templateId: 'product',
    fields: [
      buildField({ key: 'brand', label: 'Brand', value: 'Miele' }),
      buildField({ key: 'model', label: 'Model' }),
      buildKeyDateField('2029-01-09', { key: 'warrantyEndDate', label: 'Warranty ends' }),
    ],
  });

  const entry = buildSystemSearchEntry(card, FORMAT);

  expect(entry.description).toBe('Brand: Miele · Warranty ends: 9 Jan 2029');
});

it.each([
  ['a sensitive template field', buildSerialField('SN-4471')],
  ['a field that the user added', buildField({ label: 'Door code', value: '1984' })],
])('leaves out %s', (_name, field) => {
  const card = buildCard({ templateId: 'product', fields: [field] });

  expect(buildSystemSearchEntry(card, FORMAT).description).toBe('');
});
