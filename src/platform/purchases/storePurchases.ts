import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { doNothing } from 'remeda';
import type { Entitlement, Offer, PurchaseOutcome, PurchaseService } from '../types';
import { APP_ID } from './listing';
import {
  isFinished,
  isInForceOnApple,
  isPaidFor,
  offersIn,
  PRODUCT_IDS,
  resultOfError,
  type SheetResult,
  type StoreOffer,
} from './storeAnswers';

const STORE_TIMEOUT_MS = 15_000;
/** For a call that waits on the user too, who may have a password or a card to enter. */
const SHEET_TIMEOUT_MS = 180_000;

/** PRO as a subscription in the App Store or Google Play. */
export class StorePurchases implements PurchaseService {
  readonly seller = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  private readonly listeners = new Set<() => void>();
  private isListening = false;
  private closeSheet: ((result: SheetResult) => void) | undefined;

  offers(): Promise<Offer[]> {
    return this.fetchOffers();
  }

  async purchase(offerId: string): Promise<PurchaseOutcome> {
    const offer = (await this.fetchOffers()).find(({ id }) => id === offerId);
    if (!offer) return 'unavailable';
    const result = await within(SHEET_TIMEOUT_MS, 'unavailable', () => this.showSheet(offer));
    this.closeSheet = undefined;
    if (result !== 'owned') return result;
    return (await this.check()) === 'entitled' ? 'purchased' : 'unavailable';
  }

  check(): Promise<Entitlement> {
    return this.ask<Entitlement>(STORE_TIMEOUT_MS, 'unknown', async () => {
      if (await this.isSubscribed()) return 'entitled';
      // A store that cannot be reached can also give an empty list. One that names its prices was reached.
      return (await fetchProducts()).length > 0 ? 'notEntitled' : 'unknown';
    });
  }

  async restore(): Promise<Entitlement> {
    const synced = await this.ask(SHEET_TIMEOUT_MS, false, () => Iap.restorePurchases().then(() => true));
    const entitlement = await this.check();
    return synced || entitlement === 'entitled' ? entitlement : 'unknown';
  }

  manage(): Promise<boolean> {
    return this.ask(SHEET_TIMEOUT_MS, false, async () => {
      const [owned] = await within(STORE_TIMEOUT_MS, [], () => Iap.getActiveSubscriptions(PRODUCT_IDS));
      const skuAndroid = owned?.productId ?? PRODUCT_IDS[0];
      await Iap.deepLinkToSubscriptions({ skuAndroid, packageNameAndroid: APP_ID });
      return true;
    });
  }

  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private fetchOffers(): Promise<StoreOffer[]> {
    return this.ask(STORE_TIMEOUT_MS, [], async () => offersIn(await fetchProducts()));
  }

  private async isSubscribed(): Promise<boolean> {
    if (this.seller === 'appStore')
      return (await Iap.getActiveSubscriptions(PRODUCT_IDS)).some(isInForceOnApple);
    const paid = (await Iap.getAvailablePurchases()).filter(isPaidFor);
    // Google refunds a purchase left unfinished for three days, and does not announce it a second time.
    paid.forEach(finish);
    return paid.length > 0;
  }

  /** The result comes by listener, by the request's own promise, or by both. The first one counts. */
  private showSheet({ id, offerToken }: StoreOffer): Promise<SheetResult> {
    return new Promise((resolve) => {
      this.closeSheet = resolve;
      const subscriptionOffers = offerToken ? [{ sku: id, offerToken }] : [];
      Iap.requestPurchase({
        type: 'subs',
        request: { apple: { sku: id }, google: { skus: [id], subscriptionOffers } },
      }).then(
        (purchases) => [purchases ?? []].flat().some(isPaidFor) && resolve('owned'),
        (error: unknown) => resolve(resultOfError(error)),
      );
    });
  }

  private onPurchase(purchase: Iap.Purchase): void {
    if (!isPaidFor(purchase)) {
      this.closeSheet?.(purchase.purchaseState === 'pending' ? 'pending' : 'unavailable');
      return;
    }
    finish(purchase);
    this.closeSheet?.('owned');
    // iOS also replays old transactions, so this grants nothing by itself: listeners ask again.
    this.listeners.forEach((listener) => listener());
  }

  /** Connects each time, which costs nothing while connected and mends a connection that has dropped. */
  private async ask<T>(timeoutMs: number, otherwise: T, question: () => Promise<T>): Promise<T> {
    // On iOS false means that payments are restricted, and a subscription can still be read then.
    const connected = await within(STORE_TIMEOUT_MS, false, () => {
      this.listen();
      return Iap.initConnection().then(() => true);
    });
    return connected ? within(timeoutMs, otherwise, question) : otherwise;
  }

  private listen(): void {
    if (this.isListening) return;
    Iap.purchaseUpdatedListener((purchase) => this.onPurchase(purchase));
    Iap.purchaseErrorListener((error) => this.closeSheet?.(resultOfError(error)));
    this.isListening = true;
  }
}

async function fetchProducts(): Promise<Iap.ProductSubscription[]> {
  const products = await Iap.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' });
  return (products ?? []).flatMap((product) => (product.type === 'subs' ? [product] : []));
}

/** If this fails, the store offers the purchase again on the next launch or check. */
function finish(purchase: Iap.Purchase): void {
  if (!isFinished(purchase)) Iap.finishTransaction({ purchase, isConsumable: false }).catch(doNothing());
}

/** Gives `otherwise` if the job fails or is late. */
async function within<T>(timeoutMs: number, otherwise: T, job: () => Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const late = new Promise<T>((resolve) => (timer = setTimeout(() => resolve(otherwise), timeoutMs)));
  try {
    return await Promise.race([job(), late]);
  } catch {
    return otherwise;
  } finally {
    clearTimeout(timer);
  }
}
