import type { Ownership } from '@holdall/domain';
import type { Billing, KeyValueStore } from '@holdall/services';
import { readPersistedValue, writePersistedValue, type PersistedValue } from '@holdall/storage';
import { z } from 'zod';
import type { FakeOutcomes } from '../fakeOutcomes';

const PRICE = '£14.99';
const TRANSACTION_ID = '2000000417';

const purchaseStateSchema = z.enum(['none', 'pending', 'purchased', 'acknowledged']);
type PurchaseState = z.infer<typeof purchaseStateSchema>;

const PERSISTED_PURCHASE_STATE: PersistedValue<PurchaseState> = {
  key: 'fakeBilling.purchaseState',
  schema: purchaseStateSchema,
  defaultValue: 'none',
};

const OWNERSHIP_BY_STATE = {
  none: { status: 'notOwned' },
  pending: { status: 'pending' },
  purchased: { status: 'owned', transactionId: TRANSACTION_ID },
  acknowledged: { status: 'owned', transactionId: TRANSACTION_ID },
} satisfies Record<PurchaseState, Ownership>;

export interface FakeBilling extends Billing {
  getPurchaseState(): PurchaseState;
  /** Changes the store's record, as an approval or a refund does, and notifies a running app. */
  setPurchaseState(state: PurchaseState): void;
  removeListeners(): void;
}

/** `accountStore` holds the store account's purchase, which outlives the app's own data. */
export function createFakeBilling(
  outcomes: FakeOutcomes,
  accountStore: KeyValueStore,
): FakeBilling {
  const getAvailability = outcomes.declareOutcome('store', [
    'available',
    'unavailable',
    'unresponsive',
  ]);
  const getPurchaseOutcome = outcomes.declareOutcome('purchase', [
    'purchased',
    'pending',
    'cancelled',
    'failed',
  ]);
  const listeners = new Set<() => void>();

  function getPurchaseState(): PurchaseState {
    return readPersistedValue(accountStore, PERSISTED_PURCHASE_STATE);
  }

  function getOwnership(): Ownership {
    return OWNERSHIP_BY_STATE[getPurchaseState()];
  }

  async function connectToStore(): Promise<void> {
    if (getAvailability() === 'unavailable') {
      throw new Error('Outcome "store" is "unavailable"');
    }
    if (getAvailability() === 'unresponsive') {
      await new Promise<never>(() => {});
    }
  }

  return {
    async getPrice() {
      await connectToStore();
      return PRICE;
    },

    async buyPlus() {
      await connectToStore();
      const outcome = getPurchaseOutcome();
      if (outcome === 'failed') {
        throw new Error('Outcome "purchase" is "failed"');
      }
      if (outcome === 'cancelled') {
        return { status: 'cancelled' };
      }
      if (getOwnership().status !== 'owned') {
        writePersistedValue(accountStore, PERSISTED_PURCHASE_STATE, outcome);
      }
      return getOwnership();
    },

    async restorePurchase() {
      await connectToStore();
      return getOwnership();
    },

    async isPlus() {
      return getAvailability() === 'available' ? getOwnership() : { status: 'unknown' };
    },

    async acknowledgePurchase(transactionId) {
      await connectToStore();
      if (transactionId === TRANSACTION_ID && getPurchaseState() === 'purchased') {
        writePersistedValue(accountStore, PERSISTED_PURCHASE_STATE, 'acknowledged');
      }
    },

    addPurchaseListener: (listener) => listeners.add(listener),
    removeListeners: () => listeners.clear(),
    getPurchaseState,

    setPurchaseState(state) {
      writePersistedValue(accountStore, PERSISTED_PURCHASE_STATE, state);
      listeners.forEach((listener) => listener());
    },
  };
}
