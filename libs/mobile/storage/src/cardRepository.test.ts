import { toCardSummary, type Card } from '@holdall/domain';
import {
  buildCard,
  buildField,
  buildKeyDateField,
  buildSerialField,
} from '../../../../test/builders';
import { createTestDevice } from '../../../../test/testDevice';
import { createStorage } from './storage';

const card = buildCard({
  title: 'Monitor 27" \\ [𠮷], null',
  templateId: 'appliance',
  packItemId: 'home.appliance',
  fields: [
    buildSerialField('000731', { previousValues: ['000730'], isSensitivitySetByUser: true }),
    buildKeyDateField('2028-02-29'),
    buildField({ type: 'money', value: '899.00', currency: 'NOK', required: true }),
    buildField({ type: 'choice', value: 'Matt', options: ['Matt', 'Gloss'] }),
  ],
  notes: 'Line one\nLine two',
  scannedText: 'TOTAL 899,00',
  isIndexed: true,
  updatedAt: '2027-01-04T12:00:00.000Z',
  deletedAt: '2027-01-05T12:00:00.000Z',
});

async function openRepository(cards: Card[]) {
  const { fakes } = await createTestDevice({ cards });
  return createStorage(fakes.database).cardRepository;
}

it('reads back every property of a card', async () => {
  const repository = await openRepository([card]);

  expect(await repository.findCard(card.id)).toEqual(card);
});

it('lists summaries without notes or scanned text', async () => {
  const cards = [card, buildCard()];
  const repository = await openRepository(cards);

  expect(await repository.listCardSummaries()).toEqual(cards.map(toCardSummary));
});

it('lists no summaries in a new database', async () => {
  const repository = await openRepository([]);

  expect(await repository.listCardSummaries()).toEqual([]);
});
