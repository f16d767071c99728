import type { Offer } from '../types';

// Everything that must agree with App Store Connect and the Play Console. See docs/pro.md.

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.hybridplanner';

/** The subscriptions that grant PRO, in the order shown. One that a store does not sell is left out there. */
export const PRODUCTS: readonly Omit<Offer, 'price'>[] = [
  { id: 'pro_yearly', period: 'year' },
  { id: 'pro_monthly', period: 'month' },
];

/** The hosted pages named in the store listings. Without one, the app shows its own copy of that text. */
export const POLICY_URLS: Record<'privacy' | 'terms', string | undefined> = {
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  terms: process.env.EXPO_PUBLIC_TERMS_URL,
};
