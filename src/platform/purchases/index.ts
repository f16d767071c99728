import type { PurchaseService } from '../types';
import { StorePurchases } from './storePurchases';

export function createPurchaseService(): PurchaseService {
  if (__DEV__) {
    // A release build drops this branch, and with it the only way to have PRO without paying.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const local: typeof import('./localPurchases') = require('./localPurchases');
    return local.createLocalPurchases();
  }
  return new StorePurchases();
}
