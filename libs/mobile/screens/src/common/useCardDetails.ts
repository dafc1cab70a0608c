import type { CardSummary } from '@holdall/domain';
import {
  loadCardDetails,
  reportFailure,
  useAppDispatch,
  type CardDetails,
} from '@holdall/features';
import { useEffect, useState } from 'react';

type CardDetailsState = { status: 'loading' | 'failed' } | ({ status: 'ready' } & CardDetails);

/** Loads a card's notes, scanned text and attachments, and again whenever `summary` changes. */
export function useCardDetails(summary: CardSummary): CardDetailsState {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<CardDetailsState>({ status: 'loading' });
  useEffect(() => {
    // Storage answers in call order, so an earlier load cannot overwrite a later one.
    dispatch(loadCardDetails(summary.id)).then(
      (details) => setState({ status: 'ready', ...details }),
      (error) => {
        dispatch(reportFailure('loadCard', error));
        setState({ status: 'failed' });
      },
    );
  }, [dispatch, summary]);
  return state;
}
