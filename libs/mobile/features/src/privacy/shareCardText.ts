import type { ShareText } from '@holdall/domain';
import type { ShareOutcome } from '@holdall/services';
import { runSystemInteraction } from '../app/lifecycle';
import type { AppThunk } from '../store/types';
import { recordDiagnosticEvent } from './diagnostics';

/** Takes the previewed text and not a card, so that exactly that text is sent. */
export function shareCardText({ text }: ShareText): AppThunk<ShareOutcome> {
  return async (dispatch, _getState, { shareSheet }) => {
    const outcome = await dispatch(runSystemInteraction(() => shareSheet.shareText(text)));
    if (outcome === 'shared') {
      dispatch(recordDiagnosticEvent({ name: 'cardShared' }));
    }
    return outcome;
  };
}
