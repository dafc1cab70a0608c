import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeStoreResult = {
  /** "owned", "pending", "notOwned", "unknown" or, after a prompt, "cancelled". */
  status: string;
  /** Set with "owned": the StoreKit transaction id, or the Play purchase token. */
  transactionId?: string;
};

export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  purchaseProduct(productId: string): Promise<NativeStoreResult>;
  restorePurchase(productId: string): Promise<NativeStoreResult>;
  /** Resolves with "unknown" when the store is unavailable. */
  getOwnership(productId: string): Promise<NativeStoreResult>;
  acknowledgePurchase(transactionId: string): Promise<void>;
  /** `onPurchaseChange` emits nothing before this call. */
  observePurchases(): void;
  readonly onPurchaseChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HoldallBilling');
