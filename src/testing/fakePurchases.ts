import type { Entitlement, Offer, PurchaseOutcome, PurchaseService } from '@/platform/types';

export interface FakePurchases extends PurchaseService {
  /** What the store says when asked. */
  entitlement: Entitlement;
  /** How the next purchase ends. */
  outcome: PurchaseOutcome;
  onSale: Offer[];
  /** A purchase that arrives by itself, such as one that a parent approved. */
  grant(): void;
}

export function createFakePurchases(): FakePurchases {
  const listeners = new Set<() => void>();
  const fake: FakePurchases = {
    seller: 'appStore',
    entitlement: 'notEntitled',
    outcome: 'purchased',
    onSale: [
      { id: 'pro_yearly', price: '$19.99', period: 'year' },
      { id: 'pro_monthly', price: '$2.99', period: 'month' },
    ],
    offers: async () => fake.onSale,
    async purchase() {
      if (fake.outcome === 'purchased') fake.entitlement = 'entitled';
      return fake.outcome;
    },
    check: async () => fake.entitlement,
    restore: async () => fake.entitlement,
    manage: async () => fake.entitlement !== 'unknown',
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    grant() {
      fake.entitlement = 'entitled';
      listeners.forEach((listener) => listener());
    },
  };
  return fake;
}
