import { makeAutoObservable } from 'mobx';
import type { StorageError } from '@/platform/types';
import type { RepositoryListener } from '@/storage/Repository';

/** What the user must be told about storage. */
export class StorageHealth implements RepositoryListener {
  /** Why the latest changes are not saved yet. */
  saveFailure: StorageError['reason'] | null = null;
  /** Damaged records that were set aside and not yet acknowledged. */
  setAsideCount = 0;

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  onSaveOutcome(failure: StorageError | null): void {
    this.saveFailure = failure?.reason ?? null;
  }

  onSetAside(): void {
    this.setAsideCount += 1;
  }

  acknowledgeSetAside(): void {
    this.setAsideCount = 0;
  }
}
