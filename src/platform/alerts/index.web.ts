import { doNothing, partition } from 'remeda';
import { vibrateInBrowser } from '../browserVibration';
import { lifecycle } from '../lifecycle';
import type { AlertPermission, Alerts, Cue } from '../types';
import { playSound, prepareSound } from './browserSound';
import { VIBRATION } from './tones';

/** A browser cannot be handed a notification for later, so cues are timers that last while the page is open. */
export function createAlerts(): Alerts {
  let pending: Cue[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** With notifications off, the app signals a missed cue on the user's return, yet this page has sounded it. */
  let hasSounded = false;

  function deliverDue(): void {
    const [due, later] = partition(pending, (cue) => cue.at <= Date.now());
    pending = later;
    // A page that was asleep may find several due, and only the last is still true.
    const cue = due.at(-1);
    if (!cue || lifecycle.isForeground()) return;
    announce(cue);
    hasSounded = cue.sound;
  }

  function waitForNext(): void {
    clearTimeout(timer);
    const [next] = pending;
    if (!next) return;
    timer = setTimeout(() => {
      deliverDue();
      waitForNext();
    }, next.at - Date.now());
  }

  return {
    permission: async () => ({ notifications: notificationPermission(), exactAlarms: 'notNeeded' }),
    async requestNotifications() {
      if (notificationPermission() === 'askable') await Notification.requestPermission();
    },
    async requestExactAlarms() {},
    async replaceCues(cues) {
      // The caller's own timer for the same moment may have run just before this one.
      deliverDue();
      if (lifecycle.isForeground()) hasSounded = false;
      pending = cues.filter((cue) => cue.at > Date.now()).sort((a, b) => a.at - b.at);
      waitForNext();
      // Opening the audio device is slow, so the tap is painted first.
      if (pending.some((cue) => cue.sound)) requestAnimationFrame(() => setTimeout(prepareSound));
    },
    // A hidden page's timer can be late.
    isUndelivered: async (id) => pending.some((cue) => cue.id === id),
    signal(signal, { sound }) {
      vibrateInBrowser(VIBRATION[signal].slice(1));
      if (sound && !hasSounded) playSound(signal);
      hasSounded = false;
    },
  };
}

function notificationPermission(): AlertPermission['notifications'] {
  // Safari on an iPhone has none until the app is added to the home screen.
  if (!('Notification' in window) || Notification.permission === 'denied') return 'blocked';
  return Notification.permission === 'granted' ? 'granted' : 'askable';
}

function announce(cue: Cue): void {
  if (cue.sound) playSound('end');
  if (notificationPermission() === 'granted') notify(cue).catch(doNothing());
}

async function notify({ title, body }: Cue): Promise<void> {
  const options = { body, silent: true };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => window.focus();
  } catch {
    // Phones' browsers show notifications only through a service worker.
    await (await navigator.serviceWorker.ready).showNotification(title, options);
  }
}
