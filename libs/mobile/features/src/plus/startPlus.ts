import { readPersistedValue } from '@holdall/storage';
import { isAnyOf } from '@reduxjs/toolkit';
import { completeLaunch, enterForeground, reportFailure } from '../app/actions';
import type { FeatureContext } from '../store/types';
import { PERSISTED_ENTITLEMENT, setEntitlement } from './entitlementSlice';
import { refreshEntitlement } from './purchases';

export function startPlus({ dispatch, dependencies, startListening }: FeatureContext): void {
  function requestRefresh(): void {
    dispatch(refreshEntitlement()).catch((error) =>
      dispatch(reportFailure('restorePurchase', error)),
    );
  }

  dispatch(setEntitlement(readPersistedValue(dependencies.keyValueStore, PERSISTED_ENTITLEMENT)));
  dependencies.billing.addPurchaseListener(requestRefresh);
  startListening({ matcher: isAnyOf(completeLaunch, enterForeground), effect: requestRefresh });
}
