import { openStores } from '@/shell/openStores';
import type { Stores } from '@/state/Stores';
import { fakeServices, type FakeServices } from './fakeServices';

/** Wednesday 6 January 2027, 09:00 on the device's clock. */
const TEST_NOW = new Date(2027, 0, 6, 9);

export interface TestApp extends Stores {
  services: FakeServices;
  /** Kills the app and opens it again on the same storage. */
  restart: () => Promise<TestApp>;
}

const opened: Stores[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(() => {
  for (const stores of opened.splice(0)) stores.lifetime.end();
});

/** The real stores and storage on a fake device. Importing this file puts the test on Jest's fake clock. */
export async function openTestApp(services = fakeServices()): Promise<TestApp> {
  const stores = await openStores(services);
  opened.push(stores);
  await jest.advanceTimersByTimeAsync(0);
  const restart = (): Promise<TestApp> => {
    stores.lifetime.end();
    return openTestApp(services);
  };
  return { ...stores, services, restart };
}
