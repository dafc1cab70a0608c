import { buildCompletePassport, buildTemplateCard } from '../../../../test/packBuilders';
import { computeCompleteness, listOtherIncompleteCards, listPackProgress } from './completeness';

const NO_CHOICES = { selectedPackIds: [], dismissedPackItemIds: [] };

function getTravelProgress(cards, dismissedPackItemIds: string[] = []) {
  return listPackProgress(cards, { ...NO_CHOICES, dismissedPackItemIds }, 'free')[0];
}

function getCompleteness({ cards = [], selectedPackIds = [], plan = 'free' }) {
  return computeCompleteness(listPackProgress(cards, { ...NO_CHOICES, selectedPackIds }, plan));
}

function listCoveredPackIds(vault) {
  return getCompleteness(vault).packs.map(({ pack }) => pack.id);
}

describe('a pack', () => {
  it('counts every key of an item without a card as missing', () => {
    expect(getTravelProgress([])).toMatchObject({ percent: 0, missingKeyCount: 8 });
  });

  it('is 25% with one of four items filled', () => {
    expect(getTravelProgress([buildCompletePassport()]).percent).toBe(25);
  });

  it('rounds 1 of 8 keys down to 12%', () => {
    expect(
      getTravelProgress([buildTemplateCard('passport', { documentNumber: 'X1' })]).percent,
    ).toBe(12);
  });

  it('ignores optional fields', () => {
    expect(getTravelProgress([buildTemplateCard('passport', { fullName: 'Maya' })]).percent).toBe(
      0,
    );
  });

  it('counts the fullest card of an item', () => {
    const cards = [
      buildTemplateCard('passport'),
      buildCompletePassport(),
      buildTemplateCard('passport'),
    ];

    expect(getTravelProgress(cards).percent).toBe(25);
  });

  it('does not add up the keys of two cards of one item', () => {
    const cards = [
      buildTemplateCard('passport', { documentNumber: 'X1' }),
      buildTemplateCard('passport', { expiryDate: '2031-03-01' }),
    ];

    expect(getTravelProgress(cards).percent).toBe(12);
  });

  it('removes a dismissed item from the total', () => {
    expect(getTravelProgress([buildCompletePassport()], ['travel.visa']).percent).toBe(33);
  });

  it('counts a dismissed item again once it has a card', () => {
    expect(getTravelProgress([buildCompletePassport()], ['travel.passport']).percent).toBe(25);
  });

  it('is 100% with every item dismissed', () => {
    const itemIds = [
      'travel.passport',
      'travel.travelInsurance',
      'travel.visa',
      'travel.packingList',
    ];

    expect(getTravelProgress([], itemIds).percent).toBe(100);
  });

  it('ignores a packItemId that the catalog lacks', () => {
    expect(
      getTravelProgress([buildCompletePassport({ packItemId: 'pets.passport' })]).percent,
    ).toBe(0);
  });
});

describe('overall completeness', () => {
  it('covers the selected packs and those with a card', () => {
    const vault = { cards: [buildTemplateCard('shoeSize')], selectedPackIds: ['home'] };

    expect(listCoveredPackIds(vault)).toEqual(['home', 'sizes']);
  });

  it('covers the free packs when none is started', () => {
    expect(listCoveredPackIds({ plan: 'free' })).toEqual(['travel', 'home']);
  });

  it('covers every pack with Plus when none is started', () => {
    expect(listCoveredPackIds({ plan: 'plus' })).toHaveLength(6);
  });

  it('weights packs by their required keys', () => {
    const completeness = getCompleteness({
      cards: [buildCompletePassport()],
      selectedPackIds: ['home'],
    });

    expect(completeness).toMatchObject({ percent: 9, missingKeyCount: 19 });
  });
});

describe('listOtherIncompleteCards', () => {
  function listTitles(cards) {
    return listOtherIncompleteCards(cards, getCompleteness({ cards })).map(({ title }) => title);
  }

  it('lists an incomplete card outside every pack', () => {
    expect(listTitles([buildTemplateCard('receipt')])).toEqual(['Receipt']);
  });

  it('lists an incomplete second card of a complete item', () => {
    const cards = [
      buildCompletePassport(),
      buildTemplateCard('passport', {}, { title: 'Leo’s passport' }),
    ];

    expect(listTitles(cards)).toEqual(['Leo’s passport']);
  });

  it('lists the last added card first', () => {
    const cards = [buildTemplateCard('receipt'), buildTemplateCard('pet')];

    expect(listTitles(cards)).toEqual(['Pet', 'Receipt']);
  });

  it('omits the card that counts for its item', () => {
    expect(listTitles([buildTemplateCard('passport')])).toEqual([]);
  });
});
