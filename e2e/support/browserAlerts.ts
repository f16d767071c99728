import type { Page } from '@playwright/test';

declare global {
  interface Window {
    cues: string[];
  }
}

/** Sets the notification permission, and records each notification and sound. Call it before `openApp`. */
export async function watchCues(page: Page, permission: NotificationPermission) {
  await page.addInitScript((initial) => {
    window.cues = [];
    function Recorded(title: string, { body }: NotificationOptions) {
      window.cues.push(`${title}: ${body}`);
    }
    Recorded.permission = initial;
    Recorded.requestPermission = async () => (Recorded.permission = 'granted');
    Object.assign(window, { Notification: Recorded });
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      window.cues.push('sound');
      start.call(this);
    };
  }, permission);
  return () => page.evaluate(() => window.cues);
}

/** A headless page is never hidden of itself. */
export function setHidden(page: Page, isHidden: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isHidden ? 'hidden' : 'visible',
  );
}
