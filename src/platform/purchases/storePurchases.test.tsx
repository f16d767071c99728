import { Platform } from 'react-native';
import { announce, aPurchase, ErrorCode, resetStore, store } from '@/testing/fakeIap';
import { createPurchaseService } from '.';
import { APP_ID } from './listing';
import { StorePurchases } from './storePurchases';

jest.mock('expo-iap', () => jest.requireActual('@/testing/fakeIap'));

const DAY_MS = 24 * 3600 * 1000;
const OUTAGES = [
  'hang',
  ErrorCode.NetworkError,
  ErrorCode.ServiceError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceTimeout,
  ErrorCode.BillingUnavailable,
  ErrorCode.InitConnection,
  ErrorCode.NotPrepared,
];
const on = (platform: string) => (Platform.OS === platform ? test : () => {});

let service: StorePurchases;

async function eventually<T>(answer: Promise<T>) {
  await jest.runAllTimersAsync();
  return answer;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetStore();
  service = new StorePurchases();
});

test('a development build has the local service, and a release build the store', () => {
  expect(createPurchaseService().seller).toBe('local');
  const flag = jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false);
  expect(createPurchaseService().seller).toBe(Platform.OS === 'ios' ? 'appStore' : 'googlePlay');
  flag.restore();
});

describe('offers', () => {
  test("carry the store's billed price, not a trial's", async () => {
    expect(await service.offers()).toMatchObject([
      { id: 'pro_yearly', price: '19,99 €', period: 'year' },
      { id: 'pro_monthly', price: '2,99 €', period: 'month' },
    ]);
  });

  test('leave out what the store does not sell', async () => {
    store.onSale = ['pro_monthly'];
    expect(await service.offers()).toMatchObject([{ id: 'pro_monthly' }]);
  });
});

describe('a check', () => {
  test('finds a subscriber, and one who is not', async () => {
    expect(await service.check()).toBe('notEntitled');
    store.owned = [aPurchase()];
    expect(await service.check()).toBe('entitled');
  });

  test('does not trust an empty list from a store that names no prices', async () => {
    store.onSale = [];
    expect(await service.check()).toBe('unknown');
  });

  test.each(['initConnection', 'owned', 'fetchProducts'] as const)(
    'is unknown on any outage of %s',
    async (call) => {
      for (const outage of OUTAGES) {
        store.trouble = { [call]: outage };
        expect(await eventually(service.check())).toBe('unknown');
      }
      store.trouble = {};
      expect(await service.check()).toBe('notEntitled');
    },
  );

  on('ios')('counts the grace period, but not a billing retry after it', async () => {
    const lapsed = (graceMs: number) => {
      const gracePeriodExpirationDate = Date.now() + graceMs;
      const renewalInfoIOS = { gracePeriodExpirationDate, isInBillingRetry: true, willAutoRenew: true };
      store.owned = [aPurchase({ isActive: false, renewalInfoIOS })];
      return service.check();
    };
    expect(await lapsed(DAY_MS)).toBe('entitled');
    expect(await lapsed(-DAY_MS)).toBe('notEntitled');
  });

  on('android')('counts nothing suspended, pending or unknown to the app', async () => {
    store.owned = [
      aPurchase({ isSuspendedAndroid: true }),
      aPurchase({ purchaseState: 'pending' }),
      aPurchase({ productId: 'other' }),
    ];
    expect(await service.check()).toBe('notEntitled');
    expect(store.finished).toEqual([]);
  });

  on('android')('finishes a purchase that was left unfinished, once', async () => {
    store.owned = [aPurchase()];
    await service.check();
    await service.check();
    expect(store.finished).toEqual(['order-1']);
  });
});

describe('a purchase', () => {
  test('asks for the chosen plan, and is finished', async () => {
    expect(await service.purchase('pro_yearly')).toBe('purchased');
    const google = { subscriptionOffers: [{ sku: 'pro_yearly', offerToken: 'pro_yearly-base' }] };
    const request = Platform.OS === 'ios' ? { apple: { sku: 'pro_yearly' } } : { google };
    expect(store.requests).toMatchObject([{ type: 'subs', request }]);
    expect(store.finished).toEqual(['order-1']);
  });

  test('that is cancelled is no error', async () => {
    store.sheet = ErrorCode.UserCancelled;
    expect(await service.purchase('pro_yearly')).toBe('cancelled');
  });

  test('that is pending grants and finishes nothing until it is approved', async () => {
    const onChange = jest.fn();
    service.onChange(onChange);
    store.sheet = 'leavePending';
    expect(await service.purchase('pro_yearly')).toBe('pending');
    expect([await service.check(), store.finished, onChange.mock.calls]).toEqual(['notEntitled', [], []]);

    announce(aPurchase());
    expect([await service.check(), store.finished, onChange.mock.calls]).toEqual([
      'entitled',
      ['order-1'],
      [[]],
    ]);
  });

  test('of what is already owned counts only if the store confirms it', async () => {
    store.sheet = ErrorCode.AlreadyOwned;
    expect(await service.purchase('pro_yearly')).toBe('unavailable');
    store.owned = [aPurchase()];
    expect(await service.purchase('pro_yearly')).toBe('purchased');
  });

  test('stands when finishing it fails or hangs', async () => {
    for (const finish of ['hang', ErrorCode.NetworkError]) {
      store.trouble = { finish };
      expect(await service.purchase('pro_yearly')).toBe('purchased');
    }
  });

  test.each(['initConnection', 'fetchProducts', 'requestPurchase'] as const)(
    'ends on any outage of %s',
    async (call) => {
      for (const outage of OUTAGES) {
        store.trouble = { [call]: outage };
        expect(await eventually(service.purchase('pro_yearly'))).toBe('unavailable');
      }
    },
  );
});

describe('a restore', () => {
  test('finds what was bought, or that nothing was', async () => {
    expect(await service.restore()).toBe('notEntitled');
    store.owned = [aPurchase()];
    expect(await service.restore()).toBe('entitled');
  });

  test.each(['hang', ErrorCode.SyncError])(
    'that meets %s never says that nothing was bought',
    async (restore) => {
      store.trouble = { restore };
      expect(await eventually(service.restore())).toBe('unknown');
    },
  );
});

test('managing opens the page of the subscription that is owned', async () => {
  store.owned = [aPurchase({ productId: 'pro_monthly' })];
  expect(await service.manage()).toBe(true);
  expect(store.deepLinks).toEqual([{ skuAndroid: 'pro_monthly', packageNameAndroid: APP_ID }]);
  store.trouble = { deepLink: ErrorCode.ServiceError };
  expect(await service.manage()).toBe(false);
});
