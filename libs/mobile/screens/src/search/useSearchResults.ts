import type { SearchFilters } from '@holdall/domain';
import {
  reportFailure,
  searchCards,
  selectActiveCards,
  selectToday,
  useAppDispatch,
  useAppSelector,
  type SearchRequest,
  type SearchResults,
} from '@holdall/features';
import { useEffect, useState } from 'react';

type SearchState =
  | { status: 'loading' }
  | { status: 'failed' }
  | ({ status: 'ready'; request: Required<SearchRequest> } & SearchResults);

interface SearchSession {
  /** Keeps the previous results while the next ones load, so that typing does not flicker. */
  state: SearchState;
  loadNextPage: () => void;
  retrySearch: () => void;
}

/** Searches again whenever the query, the filters, the cards or the date change. */
export function useSearchResults(query: string, filters: SearchFilters): SearchSession {
  const dispatch = useAppDispatch();
  const activeCards = useAppSelector(selectActiveCards);
  const today = useAppSelector(selectToday);
  const [request, setRequest] = useState({ query, filters, pageCount: 1 });
  const [state, setState] = useState<SearchState>({ status: 'loading' });

  if (request.query !== query || request.filters !== filters) {
    setRequest({ query, filters, pageCount: 1 });
  }

  useEffect(() => {
    // A search runs several statements, so an earlier one can finish after a later one.
    let isCurrent = true;
    function publishState(nextState: SearchState): void {
      if (isCurrent) {
        setState(nextState);
      }
    }
    dispatch(searchCards(request)).then(
      (results) => publishState({ status: 'ready', request, ...results }),
      (error) => {
        dispatch(reportFailure('searchCards', error));
        publishState({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, request, activeCards, today]);

  function loadNextPage(): void {
    if (state.status === 'ready' && state.request === request && state.hasMore) {
      setRequest({ ...request, pageCount: request.pageCount + 1 });
    }
  }

  return { state, loadNextPage, retrySearch: () => setRequest({ ...request }) };
}
