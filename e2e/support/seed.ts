import type { Page } from '@playwright/test';
import { chunk } from 'remeda';

import { storedValues, type Contents } from '../../scripts/sample/storedValues';

export { sampleHistory } from '../../scripts/sample/history';

/** Fills the browser's storage, as if the user had entered all this. Call it before `openApp`. */
export function seed(page: Page, contents: Contents) {
  return seedValues(page, storedValues(contents));
}

/** Writes raw stored text, which may be damaged, over what is there. */
export async function seedValues(page: Page, values: ReadonlyMap<string, string>) {
  // An empty page of the app's origin, so that the app is not running meanwhile.
  const body = '<link rel="icon" href="data:,">';
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body }), { times: 1 });
  await page.goto('./blank');
  for (const entries of chunk([...values], 1000)) await page.evaluate(write, JSON.stringify(entries));
}

function write(entries: string) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('hybrid-planner', 1);
    request.onupgradeneeded = () => request.result.createObjectStore('values');
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction('values', 'readwrite');
      for (const [key, value] of JSON.parse(entries)) transaction.objectStore('values').put(value, key);
      transaction.oncomplete = () => resolve(request.result.close());
      transaction.onabort = () => reject(transaction.error);
    };
  });
}
