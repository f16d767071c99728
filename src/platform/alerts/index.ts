import { doNothing, isDeepEqual } from 'remeda';
import { lifecycle } from '../lifecycle';
import type { AlertPermission, Alerts } from '../types';
import { CueQueue } from './cueQueue';
import { exactAlarmPermission, requestExactAlarms } from './exactAlarms';
import {
  dismissDelivered,
  hideNotificationsInForeground,
  notificationPermission,
  requestNotifications,
} from './notifications';
import { createPhoneSignals } from './phoneSignals';

export function createAlerts(): Alerts {
  const queue = new CueQueue();
  let known: AlertPermission | undefined;

  async function permission(): Promise<AlertPermission> {
    const [notifications, exactAlarms] = await Promise.all([
      notificationPermission(),
      exactAlarmPermission(),
    ]);
    const now = { notifications, exactAlarms };
    if (known && !isDeepEqual(known, now)) queue.reschedule().catch(doNothing());
    known = now;
    return now;
  }

  /** The user may have been in the system's settings, and has no more use for a delivered cue. */
  function onArrival(): void {
    Promise.all([permission(), dismissDelivered()]).catch(doNothing());
  }

  hideNotificationsInForeground();
  onArrival();
  lifecycle.onChange((isForeground) => isForeground && onArrival());

  return {
    permission,
    async requestNotifications() {
      await requestNotifications();
      await permission();
    },
    requestExactAlarms,
    replaceCues: (cues) => queue.replace(cues),
    isUndelivered: (id) => queue.isUndelivered(id),
    signal: createPhoneSignals(),
  };
}
