import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { createAlerts } from '@/platform/alerts';
import { device } from '@/platform/device';
import { openKeyValueStore } from '@/platform/keyValue';
import { createPurchaseService } from '@/platform/purchases';
import type { Stores } from '@/state/Stores';
import { App } from './App';
import { openStores } from './openStores';

async function openOnDevice(): Promise<Stores> {
  return openStores({
    store: openKeyValueStore(),
    device,
    alerts: createAlerts(),
    purchases: createPurchaseService(),
  });
}

void preventAutoHideAsync();
const opening = openOnDevice();
// `App` shows a failure. This keeps one that comes before it is drawn from counting as unhandled.
opening.catch(() => undefined);

/** The app on the real device. */
export function Root(): ReactElement {
  return <App opening={opening} />;
}
