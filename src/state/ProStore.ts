import {
  FREE_LIMIT,
  hasFreePlace,
  LIMIT_NAMES,
  limitExceededBy,
  type LimitedKind,
} from '@/domain/pro/limits';
import { holdsPro } from '@/domain/pro/status';
import type { Entitlement, Offer, PurchaseOutcome, PurchaseService } from '@/platform/types';
import type { Core } from './Core';
import type { Change } from './data/Database';

/** PRO status, and the free tier's limits. Every commit passes through them, so no screen can get round one. */
export class ProStore {
  private answers = 0;

  constructor(
    private readonly core: Core,
    private readonly purchases: PurchaseService,
  ) {
    const refresh = (): void => void this.refresh();
    core.db.addGuard((change) => this.refuseBeyondLimit(change));
    core.lifetime.add(
      purchases.onChange(refresh),
      core.device.lifecycle.onChange((isForeground) => isForeground && refresh()),
    );
    refresh();
  }

  get isPro(): boolean {
    return holdsPro(this.core.db.get('pro'), this.core.clock.now());
  }

  /** The store last said yes, but too long ago to go on trusting it. */
  get isUnconfirmed(): boolean {
    return this.core.db.get('pro').isPro && !this.isPro;
  }

  get seller(): PurchaseService['seller'] {
    return this.purchases.seller;
  }

  countOf(kind: LimitedKind): number {
    return this.core.db.get(kind).length;
  }

  hasRoomFor(kind: LimitedKind): boolean {
    return this.isPro || hasFreePlace(this.countOf(kind));
  }

  offers(): Promise<Offer[]> {
    return this.purchases.offers();
  }

  async purchase(offerId: string): Promise<PurchaseOutcome> {
    const outcome = await this.purchases.purchase(offerId);
    if (outcome === 'purchased') this.record('entitled');
    return outcome;
  }

  async restore(): Promise<Entitlement> {
    const entitlement = await this.purchases.restore();
    this.record(entitlement);
    return entitlement;
  }

  /** False if the store's page could not be opened. */
  async manage(): Promise<boolean> {
    const opened = await this.purchases.manage();
    void this.refresh();
    return opened;
  }

  async refresh(): Promise<void> {
    const answersBefore = this.answers;
    const entitlement = await this.purchases.check(this.core.db.get('pro').isPro);
    // A slow "no" from before a purchase must not take it back.
    if (entitlement === 'entitled' || this.answers === answersBefore) this.record(entitlement);
  }

  private record(entitlement: Entitlement): void {
    if (entitlement === 'unknown') return;
    this.answers += 1;
    const { db, clock } = this.core;
    const isPro = entitlement === 'entitled';
    // Staying free is nothing to write down at every launch.
    if (isPro || db.get('pro').isPro) db.commit({ pro: { isPro, proCheckedAt: clock.now() } });
  }

  private refuseBeyondLimit(change: Change): void {
    const kind = limitExceededBy((name) => this.core.db.get(name), change);
    if (!kind || this.isPro) return;
    throw new Error(
      `The free version keeps ${FREE_LIMIT} ${LIMIT_NAMES[kind]} of your own. PRO has no limit.`,
    );
  }
}
