import type { Entitlement, Offer, PurchaseOutcome, PurchaseService } from '@/platform/types';

export interface Notice {
  look: 'quiet' | 'danger';
  title: string;
  message?: string;
}

export const STORE_UNAVAILABLE: Notice = { look: 'danger', title: 'Store unavailable, try again' };

export const PURCHASE_NOTICES: Record<PurchaseOutcome, Notice | null> = {
  purchased: null,
  cancelled: null,
  unavailable: STORE_UNAVAILABLE,
  pending: {
    look: 'quiet',
    title: 'Waiting for the payment',
    message: 'PRO turns on by itself once the store confirms it.',
  },
};

export const RESTORE_NOTICES: Record<Entitlement, Notice> = {
  entitled: { look: 'quiet', title: 'PRO restored' },
  notEntitled: { look: 'quiet', title: 'No subscription to restore' },
  unknown: STORE_UNAVAILABLE,
};

export const PLAN_NAMES: Record<Offer['period'], string> = { month: 'Monthly', year: 'Yearly' };

/** "$19.99 a year". */
export function billedAmount({ price, period }: Offer): string {
  return `${price} a ${period}`;
}

export function renewalTerms(seller: Exclude<PurchaseService['seller'], 'local'>, offer: Offer): string {
  const renewal = `It renews automatically at ${billedAmount(offer)}`;
  return seller === 'appStore'
    ? `Charged to your Apple Account when you confirm. ${renewal} unless you cancel in the App Store at least 24 hours before the period ends.`
    : `Charged through Google Play when you confirm. ${renewal} until you cancel in Google Play, which you can do at any time.`;
}
