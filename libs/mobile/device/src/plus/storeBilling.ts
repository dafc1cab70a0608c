import type { Ownership } from '@holdall/domain';
import type { Billing, StorePromptResult } from '@holdall/services';
import type { NativeStoreResult, Spec } from '../specs/NativeBilling';

/** A non-consumable in App Store Connect, and a one-time product in the Play Console. */
const PLUS_PRODUCT_ID = 'app.holdall.plus';

function toOwnership({ status, transactionId }: NativeStoreResult): Ownership {
  if (status === 'owned' && transactionId !== undefined) {
    return { status, transactionId };
  }
  return { status: status === 'pending' || status === 'notOwned' ? status : 'unknown' };
}

function toPromptResult(result: NativeStoreResult): StorePromptResult {
  return result.status === 'cancelled' ? { status: 'cancelled' } : toOwnership(result);
}

export function createStoreBilling(nativeBilling: Spec): Billing {
  return {
    getPrice: () => nativeBilling.getPrice(PLUS_PRODUCT_ID),
    buyPlus: () => nativeBilling.purchaseProduct(PLUS_PRODUCT_ID).then(toPromptResult),
    restorePurchase: () => nativeBilling.restorePurchase(PLUS_PRODUCT_ID).then(toPromptResult),
    isPlus: () => nativeBilling.getOwnership(PLUS_PRODUCT_ID).then(toOwnership),
    acknowledgePurchase: (transactionId) => nativeBilling.acknowledgePurchase(transactionId),
    addPurchaseListener(listener) {
      nativeBilling.onPurchaseChange(listener);
      nativeBilling.observePurchases();
    },
  };
}
