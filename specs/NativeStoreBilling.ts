import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface StoreProduct {
  productId: string;
  displayPrice: string;
  price: number;
}

/** Times are milliseconds since the Unix epoch. */
export interface StorePurchase {
  productId: string;
  /** The StoreKit transaction id or the Google Play purchase token. */
  transactionId: string;
  state: 'active' | 'pending' | 'suspended' | 'expired' | 'revoked';
  purchasedAt: number;
  /** Reported only by the App Store, for subscriptions. */
  expiresAt?: number;
}

export interface StorePurchaseOutcome {
  status: 'purchased' | 'cancelled' | 'pending' | 'failed' | 'alreadyOwned';
  /** Present when `status` is `purchased`. */
  purchase?: StorePurchase;
}

/** A method rejects when a store request fails. */
export interface Spec extends TurboModule {
  /** Omits unknown products. The order is unspecified. */
  getProducts(
    subscriptionIds: string[],
    oneTimeIds: string[],
  ): Promise<StoreProduct[]>;
  /** Google Play lists all purchases of the app and ignores `productIds`. */
  getPurchases(productIds: string[]): Promise<StorePurchase[]>;
  /** The `replaced` parameters identify the Google Play subscription that a plan switch ends. */
  purchaseProduct(
    productId: string,
    isSubscription: boolean,
    replacedProductId: string | null,
    replacedTransactionId: string | null,
  ): Promise<StorePurchaseOutcome>;
  /** May prompt for the store account's password. Dismissing the prompt is not an error. */
  syncPurchases(): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeStoreBilling');
