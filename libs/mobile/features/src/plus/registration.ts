import { readPersistedValue } from '@holdall/storage';
import type { FeatureContext } from '../store/types';
import { entitlementSlice, PERSISTED_ENTITLEMENT, setEntitlement } from './entitlementSlice';

export const plusReducers = { entitlement: entitlementSlice.reducer };

export function startPlus({ dispatch, dependencies }: FeatureContext): void {
  dispatch(setEntitlement(readPersistedValue(dependencies.keyValueStore, PERSISTED_ENTITLEMENT)));
}
