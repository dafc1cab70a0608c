import { buildField } from '../../../../test/builders';
import { buildTemplateCard } from '../../../../test/packBuilders';
import { describeFields, describeMissingFields, listMissingCardFields } from './missingFields';

it('lists the empty required fields of a card outside every pack', () => {
  const card = buildTemplateCard('receipt', { merchant: 'Northway Sports' });

  expect(listMissingCardFields(card)).toMatchObject([{ key: 'purchaseDate' }]);
});

it('lists a required field that was removed from a pack card', () => {
  const card = buildTemplateCard('shoeSize', {}, { fields: [] });

  expect(listMissingCardFields(card)).toMatchObject([{ key: 'size' }]);
});

it('uses the label of a renamed field', () => {
  const card = buildTemplateCard(
    'shoeSize',
    {},
    { fields: [buildField({ key: 'size', label: 'Größe' })] },
  );

  expect(listMissingCardFields(card)).toMatchObject([{ label: 'Größe' }]);
});

it('joins labels in sentence case', () => {
  const fields = [buildField({ label: 'Policy number' }), buildField({ label: 'End date' })];

  expect(describeFields(fields)).toBe('Policy number, end date');
});

it('keeps the capitals of an acronym', () => {
  const fields = [buildField({ label: 'ID number' }), buildField({ label: 'Expiry date' })];

  expect(describeMissingFields(fields)).toBe('Missing: ID number, expiry date');
});
