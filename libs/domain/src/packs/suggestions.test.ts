import { buildCompletePassport, buildTemplateCard } from '../../../../test/packBuilders';
import { computeCompleteness, listPackProgress } from './completeness';
import { findNextItem, listSuggestedItems } from './suggestions';

function listFreeProgress(cards, selectedPackIds: string[] = []) {
  return listPackProgress(cards, { selectedPackIds, dismissedPackItemIds: [] }, 'free');
}

describe('listSuggestedItems', () => {
  it('suggests the next two unsaved items of a selected pack', () => {
    const suggestions = listSuggestedItems(listFreeProgress([buildCompletePassport()], ['travel']));

    expect(suggestions.map(({ item }) => item.title)).toEqual([
      'Travel insurance',
      'Visa or travel permit',
    ]);
  });

  it('suggests nothing from a pack that is not selected', () => {
    expect(listSuggestedItems(listFreeProgress([buildCompletePassport()]))).toEqual([]);
  });

  it('suggests nothing from a locked pack', () => {
    expect(listSuggestedItems(listFreeProgress([], ['sizes']))).toEqual([]);
  });
});

describe('findNextItem', () => {
  it('returns the first incomplete item', () => {
    const completeness = computeCompleteness(listFreeProgress([buildCompletePassport()]));

    expect(findNextItem(completeness)?.item.title).toBe('Travel insurance');
  });

  it('returns only the user’s own card from a locked pack', () => {
    const completeness = computeCompleteness(listFreeProgress([buildTemplateCard('shoeSize')]));

    expect(findNextItem(completeness)?.item.title).toBe('Shoe size');
  });
});
