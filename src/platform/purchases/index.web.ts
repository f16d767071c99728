export { createLocalPurchases as createPurchaseService } from './localPurchases';
