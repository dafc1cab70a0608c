import type { Ownership } from '@holdall/domain';

/** The result of a call that can show the store's own prompt. */
export type StorePromptResult = Ownership | { status: 'cancelled' };

/** The one-time purchase of Plus in the platform's app store. */
export interface Billing {
  /** Returns the price as the store formats it: "£14.99". Rejects when the store is unavailable. */
  getPrice(): Promise<string>;
  /** Shows the store's purchase sheet. Rejects when the purchase fails. */
  buyPlus(): Promise<StorePromptResult>;
  /** Re-reads the store receipt, and can prompt for sign-in. Rejects when the store is unavailable. */
  restorePurchase(): Promise<StorePromptResult>;
  /** Never prompts. Resolves with `unknown` when the store is unavailable. */
  isPlus(): Promise<Ownership>;
  /**
   * Confirms delivery; a repeated call does nothing. Google Play refunds a purchase that is not
   * acknowledged within 3 days.
   */
  acknowledgePurchase(transactionId: string): Promise<void>;
  /** Calls `listener` after a change outside `buyPlus`: an approval, a payment or a refund. */
  addPurchaseListener(listener: () => void): void;
}

export interface PlusServices {
  billing: Billing;
}
