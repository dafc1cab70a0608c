import {
  appendAbsentFields,
  listMissingCardFields,
  type CardDraft,
  type CardSummary,
} from '@holdall/domain';
import { selectDefaultCurrency } from '../app/appSlice';
import { prepareEditDraft } from '../drafts';
import type { AppThunk } from '../store/types';

/** Prepares `card` for editing at its first missing field. A removed required field is added back. */
export function prepareCompletionDraft(
  card: CardSummary,
): AppThunk<{ draft: CardDraft; focusFieldKey: string | undefined }> {
  return async (dispatch, getState) => {
    const missingFields = listMissingCardFields(card);
    const draft = await dispatch(prepareEditDraft(card.id));
    const fields = appendAbsentFields(
      draft.fields,
      missingFields,
      selectDefaultCurrency(getState()),
    );
    return { draft: { ...draft, fields }, focusFieldKey: missingFields[0]?.key };
  };
}
