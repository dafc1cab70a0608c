export { PERSISTED_ENTITLEMENT, selectPlan } from './entitlementSlice';
