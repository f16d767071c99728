/** What the app needs of a device. Each has a phone version, and a browser one in a `.web.ts` twin. */

/** Values to write by key; null removes the key. */
export type Batch = ReadonlyMap<string, string | null>;

/** Calls take effect in the order they are made: a read sees every earlier write that succeeded. */
export interface KeyValueStore {
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  readPrefix(prefix: string): Promise<Map<string, string>>;
  /** All or nothing, and begun before it returns. It rejects with a `StorageError`. */
  write(batch: Batch): Promise<void>;
  /** Like `write`, but it also removes every other key, from the files too. */
  replaceAll(values: ReadonlyMap<string, string>): Promise<void>;
}

export class StorageError extends Error {
  constructor(
    readonly reason: 'full' | 'unavailable' | 'otherTab',
    options?: ErrorOptions,
  ) {
    super(`Storage failed: ${reason}`, options);
  }
}

/** A notification to show at a moment, if the app is not in front then. */
export interface Cue {
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  sound: boolean;
}

export interface AlertPermission {
  /** `blocked` can be changed only in the system's or the browser's settings. */
  notifications: 'granted' | 'askable' | 'blocked';
  /** Android 12 and later may deliver a notification up to an hour late without this. */
  exactAlarms: 'granted' | 'denied' | 'notNeeded';
}

/** `tick` counts down the last seconds; `end` says that the time is up. */
export type Signal = 'tick' | 'end';

export interface Alerts {
  permission(): Promise<AlertPermission>;
  /** Shows the system's prompt or, once that is blocked, opens its settings where it can. */
  requestNotifications(): Promise<void>;
  requestExactAlarms(): Promise<void>;
  /** Replaces the whole list of pending cues. It rejects if one could not be scheduled. */
  replaceCues(cues: readonly Cue[]): Promise<void>;
  /** Whether the system has yet to deliver this cue. It answers ahead of any later `replaceCues`. */
  isUndelivered(id: string): Promise<boolean>;
  /** Vibrates, and plays a sound if asked, while the app is in front. */
  signal(signal: Signal, options: { sound: boolean }): void;
}

export interface Lifecycle {
  isForeground(): boolean;
  /** Returns a function that stops listening. */
  onChange(listener: (isForeground: boolean) => void): () => void;
}

export interface Device {
  /** Milliseconds since 1970. */
  now(): number;
  newId(): string;
  /** The units of the device's region. */
  unitSystem(): 'metric' | 'imperial';
  /** The user's language tags, the preferred one first. */
  languages(): string[];
  lifecycle: Lifecycle;
}

/** `unknown` is any answer short of a clear one: an error, a timeout, a store that cannot be reached. */
export type Entitlement = 'entitled' | 'notEntitled' | 'unknown';

/** One way to pay for PRO. */
export interface Offer {
  id: string;
  /** As the store writes it, in the user's currency. */
  price: string;
  period: 'month' | 'year';
}

/** `pending` waits on a parent's approval or a slow payment, and grants nothing yet. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'unavailable';

/** No call rejects, and none but the user's time in the store's own sheet lasts long. */
export interface PurchaseService {
  /** The local service takes no payment. Phone release builds do not contain it. */
  readonly seller: 'appStore' | 'googlePlay' | 'local';
  /** Empty when the store cannot be reached. */
  offers(): Promise<Offer[]>;
  purchase(offerId: string): Promise<PurchaseOutcome>;
  /** `wasPro` is the last known status, which is the only record that the local service has. */
  check(wasPro: boolean): Promise<Entitlement>;
  /** Like `check`, but it may ask the user to sign in, so it runs only on a tap. */
  restore(): Promise<Entitlement>;
  /** Takes the user to where the subscription is cancelled. False if that could not be opened. */
  manage(): Promise<boolean>;
  /** Reports a purchase, renewal or approval that arrives by itself. Returns a function that stops listening. */
  onChange(listener: () => void): () => void;
}

export interface HapticFeedback {
  /** Something was picked up to be dragged. */
  lift(): void;
  tap(): void;
  success(): void;
}
