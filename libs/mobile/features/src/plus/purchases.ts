import { applyOwnership, isPurchasePending, type Ownership } from '@holdall/domain';
import type { StorePromptResult } from '@holdall/services';
import { writePersistedValue } from '@holdall/storage';
import { reportFailure } from '../app/actions';
import { selectNow } from '../app/appSlice';
import { runSystemInteraction } from '../app/lifecycle';
import type { AppThunk, RootState, SyncThunk } from '../store/types';
import { PERSISTED_ENTITLEMENT, selectEntitlement, setEntitlement } from './entitlementSlice';

export type PurchaseStatus = StorePromptResult['status'];

export function selectIsPurchasePending(state: RootState): boolean {
  return isPurchasePending(selectEntitlement(state), selectNow(state));
}

/** Persists before it acknowledges, so the store redelivers a purchase that a crash interrupts. */
function recordOwnership(ownership: Ownership): SyncThunk {
  return (dispatch, getState, { billing, clock, keyValueStore }) => {
    const entitlement = applyOwnership(selectEntitlement(getState()), ownership, clock.getNow());
    writePersistedValue(keyValueStore, PERSISTED_ENTITLEMENT, entitlement);
    dispatch(setEntitlement(entitlement));
    if (ownership.status === 'owned') {
      // The next refreshEntitlement repeats an acknowledgement that fails.
      billing
        .acknowledgePurchase(ownership.transactionId)
        .catch((error) => dispatch(reportFailure('buyPlus', error)));
    }
  };
}

function runStorePrompt(showPrompt: () => Promise<StorePromptResult>): AppThunk<PurchaseStatus> {
  return async (dispatch) => {
    const result = await dispatch(runSystemInteraction(showPrompt));
    if (result.status !== 'cancelled') {
      dispatch(recordOwnership(result));
    }
    return result.status;
  };
}

export function buyPlus(): AppThunk<PurchaseStatus> {
  return (dispatch, _getState, { billing }) => dispatch(runStorePrompt(() => billing.buyPlus()));
}

export function restorePurchase(): AppThunk<PurchaseStatus> {
  return (dispatch, _getState, { billing }) =>
    dispatch(runStorePrompt(() => billing.restorePurchase()));
}

/** Asks the store without a prompt, which completes a pending purchase and detects a refund. */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState, { billing }) => {
    const initialEntitlement = selectEntitlement(getState());
    const ownership = await billing.isPlus();
    const { transactionId, pendingAt } = selectEntitlement(getState());
    // On Android, closing the purchase sheet starts a query whose answer can predate the purchase.
    const isStale =
      transactionId !== initialEntitlement.transactionId ||
      pendingAt !== initialEntitlement.pendingAt;
    if (ownership.status === 'owned' || !isStale) {
      dispatch(recordOwnership(ownership));
    }
  };
}
