import type { SearchFilters } from '@holdall/domain';
import { searchCards, type AppStore } from '@holdall/features';

/** Returns the titles of the first page of results, in rank order. */
export async function searchTitles(store: AppStore, query: string, filters?: SearchFilters) {
  const { cards } = await store.dispatch(searchCards({ query, filters }));
  return cards.map((card) => card.title);
}
