export { PERSISTED_ENTITLEMENT, selectPlan } from './entitlementSlice';
export {
  buyPlus,
  restorePurchase,
  selectIsPurchasePending,
  type PurchaseStatus,
} from './purchases';
