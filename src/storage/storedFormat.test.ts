import { fakeServices } from '@/testing/fakeServices';
import backup from '@/testing/fixtures/backup-format-1.json';
import stored from '@/testing/fixtures/stored-format-1.json';
import { MemoryStore } from '@/testing/MemoryStore';
import { openTestApp } from '@/testing/testApp';

// The fixture is a whole store, key by key. It is never edited: a change of format brings a migration.
test('@faults stored data of format 1 opens whole', async () => {
  const store = new MemoryStore(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
  const { db } = await openTestApp(fakeServices(store));
  await db.loadHistory();

  const { app: _app, format: _format, createdAt: _createdAt, ...data } = backup;
  expect(await db.readAll()).toEqual(data);
  expect(db.history?.flat().map(({ id }) => id)).toEqual(data.workouts.map(({ id }) => id));
  expect(db.health.setAsideCount).toBe(0);
});
