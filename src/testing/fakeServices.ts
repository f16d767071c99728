import { randomUUID } from 'node:crypto';
import type { AlertPermission, Alerts, Cue, Device, Signal } from '@/platform/types';
import { createFakePurchases } from './fakePurchases';
import { MemoryStore } from './MemoryStore';

export class FakeDevice implements Device {
  region: 'metric' | 'imperial' = 'metric';
  languageTags = ['en-GB'];
  private isForeground = true;
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  readonly lifecycle: Device['lifecycle'] = {
    isForeground: () => this.isForeground,
    onChange: (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
  };

  /** The real clock, which Jest's fake timers replace. */
  now(): number {
    return Date.now();
  }

  newId(): string {
    return randomUUID();
  }

  unitSystem(): 'metric' | 'imperial' {
    return this.region;
  }

  languages(): string[] {
    return this.languageTags;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    for (const listener of this.listeners) listener(isForeground);
  }
}

export class FakeAlerts implements Alerts {
  status: AlertPermission = { notifications: 'granted', exactAlarms: 'notNeeded' };
  schedulingFails = false;
  pending: readonly Cue[] = [];
  readonly signals: Signal[] = [];

  async permission(): Promise<AlertPermission> {
    return this.status;
  }

  async requestNotifications(): Promise<void> {
    if (this.status.notifications === 'askable') this.status = { ...this.status, notifications: 'granted' };
  }

  async requestExactAlarms(): Promise<void> {
    this.status = { ...this.status, exactAlarms: 'granted' };
  }

  async replaceCues(cues: readonly Cue[]): Promise<void> {
    if (this.schedulingFails && cues.length > 0) throw new Error('Scheduling failed');
    this.pending = cues;
  }

  async isUndelivered(): Promise<boolean> {
    return false;
  }

  signal(signal: Signal): void {
    this.signals.push(signal);
  }
}

export interface FakeServices {
  store: MemoryStore;
  device: FakeDevice;
  alerts: FakeAlerts;
  purchases: ReturnType<typeof createFakePurchases>;
}

export function fakeServices(store = new MemoryStore()): FakeServices {
  return { store, device: new FakeDevice(), alerts: new FakeAlerts(), purchases: createFakePurchases() };
}
