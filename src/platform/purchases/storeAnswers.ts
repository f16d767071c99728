import { ErrorCode, type ActiveSubscription, type ProductSubscription, type Purchase } from 'expo-iap';
import type { Offer } from '../types';
import { PRODUCTS } from './listing';

export const PRODUCT_IDS = PRODUCTS.map((product) => product.id);

export interface StoreOffer extends Offer {
  /** Google Play's name for the plan to buy. */
  offerToken?: string;
}

export function offersIn(products: readonly ProductSubscription[]): StoreOffer[] {
  return PRODUCTS.flatMap((listed): StoreOffer[] => {
    const product = products.find(({ id }) => id === listed.id);
    if (!product) return [];
    if (product.platform === 'ios') return [{ ...listed, price: product.displayPrice }];
    // The base plan has one phase. An offer with a trial has more, and its first price is not the one billed.
    const plan = product.subscriptionOffers.find(
      (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    return plan?.offerTokenAndroid
      ? [{ ...listed, price: plan.displayPrice, offerToken: plan.offerTokenAndroid }]
      : [];
  });
}

/** Apple counts a subscriber whose renewal is in its grace period, but `isActive` goes by the expiry date alone. */
export function isInForceOnApple({ isActive, renewalInfoIOS }: ActiveSubscription): boolean {
  return isActive || (renewalInfoIOS?.gracePeriodExpirationDate ?? 0) > Date.now();
}

export function isPaidFor(purchase: Purchase): boolean {
  const isSuspended = 'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid;
  return PRODUCT_IDS.includes(purchase.productId) && purchase.purchaseState === 'purchased' && !isSuspended;
}

export function isFinished(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** `owned` is the store's word that something was bought, which the subscription's state must then confirm. */
export type SheetResult = 'owned' | 'pending' | 'cancelled' | 'unavailable';

export function resultOfError(error: unknown): SheetResult {
  switch (error instanceof Object && 'code' in error ? error.code : undefined) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'pending';
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return 'owned';
    default:
      return 'unavailable';
  }
}
