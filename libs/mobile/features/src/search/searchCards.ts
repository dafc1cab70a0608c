import {
  parseQueryAlternatives,
  toCardCriteria,
  type Card,
  type SearchFilters,
} from '@holdall/domain';
import { selectLocale, selectToday } from '../app/appSlice';
import type { AppThunk } from '../store/types';

const SEARCH_PAGE_SIZE = 50;

export interface SearchRequest {
  query: string;
  filters?: SearchFilters;
  pageCount?: number;
}

export interface SearchResults {
  cards: Card[];
  hasMore: boolean;
}

/** Returns the first `pageCount` pages of ranked results. Filters apply before the cut. */
export function searchCards({
  query,
  filters = {},
  pageCount = 1,
}: SearchRequest): AppThunk<SearchResults> {
  return async (_dispatch, getState, { searchRepository }) => {
    const alternatives = parseQueryAlternatives(query, selectLocale(getState()));
    const criteria = toCardCriteria(filters, selectToday(getState()));
    const limit = pageCount * SEARCH_PAGE_SIZE;
    const cards = await searchRepository.searchCards(alternatives, criteria, limit + 1);
    return { cards: cards.slice(0, limit), hasMore: cards.length > limit };
  };
}
