import type { Core } from './Core';
import type { PurchaseService } from '@/platform/types';

export class ProStore {
  constructor(
    readonly core: Core,
    readonly purchases: PurchaseService,
  ) {}
}
