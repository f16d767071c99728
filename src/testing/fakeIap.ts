import type { ActiveSubscription, MutationRequestPurchaseArgs, Purchase } from 'expo-iap';
import { Platform } from 'react-native';

// Stands in for expo-iap and the store behind it, as the library's types and sources describe them:
// jest.mock('expo-iap', () => jest.requireActual('@/testing/fakeIap'))

export const { ErrorCode } = jest.requireActual<typeof import('expo-iap')>('expo-iap/build/types');

type Call =
  'initConnection' | 'fetchProducts' | 'owned' | 'requestPurchase' | 'finish' | 'restore' | 'deepLink';

function newStore() {
  return {
    /** Calls that never answer, or that reject with an error code. */
    trouble: {} as Partial<Record<Call, string>>,
    onSale: ['pro_yearly', 'pro_monthly'],
    owned: [] as (Partial<ActiveSubscription> & Partial<Purchase>)[],
    /** What the user does in the store's sheet: `pay`, `leavePending`, or an error code. */
    sheet: 'pay',
    requests: [] as MutationRequestPurchaseArgs[],
    finished: [] as string[],
    deepLinks: [] as unknown[],
    onPurchase: [] as ((purchase: unknown) => void)[],
    onError: [] as ((error: unknown) => void)[],
  };
}

export const store = newStore();

export function resetStore(): void {
  Object.assign(store, newStore());
}

export function aPurchase(values: (typeof store.owned)[number] = {}): (typeof store.owned)[number] {
  const android = Platform.OS === 'android' && { isAcknowledgedAndroid: false };
  return {
    id: 'order-1',
    productId: 'pro_yearly',
    purchaseState: 'purchased',
    isActive: true,
    ...android,
    ...values,
  };
}

export function announce(purchase: (typeof store.owned)[number]): void {
  store.owned = [purchase];
  for (const listener of store.onPurchase) listener(purchase);
}

const errorWith = (code: string) => Object.assign(new Error(code), { code });

async function answer<T>(call: Call, value: () => T): Promise<T> {
  const trouble = store.trouble[call];
  if (trouble === 'hang') await new Promise(() => {});
  if (trouble) throw errorWith(trouble);
  return value();
}

function productOf(id: string) {
  const displayPrice = id === 'pro_yearly' ? '19,99 €' : '2,99 €';
  if (Platform.OS === 'ios') return { id, type: 'subs', platform: 'ios', displayPrice };
  const offer = (name: string, prices: string[]) => ({
    displayPrice: prices[0],
    offerTokenAndroid: `${id}-${name}`,
    pricingPhasesAndroid: { pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })) },
  });
  const subscriptionOffers = [offer('trial', ['Free', displayPrice]), offer('base', [displayPrice])];
  return { id, type: 'subs', platform: 'android', displayPrice: 'Free', subscriptionOffers };
}

export const purchaseUpdatedListener = (listener: (purchase: unknown) => void) =>
  store.onPurchase.push(listener);
export const purchaseErrorListener = (listener: (error: unknown) => void) => store.onError.push(listener);
export const initConnection = () => answer('initConnection', () => true);
export const fetchProducts = () => answer('fetchProducts', () => store.onSale.map(productOf));
export const getActiveSubscriptions = () => answer('owned', () => store.owned);
export const getAvailablePurchases = () => answer('owned', () => store.owned);
export const restorePurchases = () => answer('restore', () => undefined);
export const deepLinkToSubscriptions = (options: unknown) =>
  answer('deepLink', () => store.deepLinks.push(options));

export const finishTransaction = ({ purchase }: { purchase: Purchase }) =>
  answer('finish', () => {
    store.finished.push(purchase.id);
    if ('isAcknowledgedAndroid' in purchase) purchase.isAcknowledgedAndroid = true;
  });

export const requestPurchase = (request: MutationRequestPurchaseArgs) =>
  answer('requestPurchase', () => {
    store.requests.push(request);
    const isPendingOnAndroid = store.sheet === 'leavePending' && Platform.OS === 'android';
    if (store.sheet === 'pay' || isPendingOnAndroid) {
      announce(aPurchase(isPendingOnAndroid ? { purchaseState: 'pending' } : {}));
      return store.owned;
    }
    // An error comes both ways: to the listener, and as a rejection.
    const error = errorWith(store.sheet === 'leavePending' ? ErrorCode.DeferredPayment : store.sheet);
    for (const listener of store.onError) listener(error);
    throw error;
  });
