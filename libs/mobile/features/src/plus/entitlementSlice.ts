import { entitlementSchema, type Entitlement, type Plan } from '@holdall/domain';
import type { PersistedValue } from '@holdall/storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const PERSISTED_ENTITLEMENT: PersistedValue<Entitlement> = {
  key: 'entitlement',
  schema: entitlementSchema,
  defaultValue: { plus: false },
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: PERSISTED_ENTITLEMENT.defaultValue,
  reducers: { setEntitlement: (_state, action: PayloadAction<Entitlement>) => action.payload },
  selectors: { selectPlan: (state): Plan => (state.plus ? 'plus' : 'free') },
});

export const { setEntitlement } = entitlementSlice.actions;
export const { selectPlan } = entitlementSlice.selectors;
export const selectEntitlement = entitlementSlice.selectSlice;
