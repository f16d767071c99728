import { randomUUID } from 'node:crypto';
import type { Category, Goal, WorkoutTemplate, WorkoutType } from '@/domain/model';
import { LIMITED_KINDS, type LimitedKind } from '@/domain/pro/limits';
import type { Entitlement } from '@/platform/types';
import { fakeServices } from '@/testing/fakeServices';
import { openTestApp, type TestApp } from '@/testing/testApp';

const DAY_MS = 24 * 3600 * 1000;

const category = (): Category => ({
  id: randomUUID(),
  name: randomUUID(),
  isBuiltIn: false,
  createdAt: '2027-01-01T00:00:00.000Z',
});
const NEW_ITEM = {
  categories: category,
  types: (): WorkoutType => ({ ...category(), icon: 'zap', color: 'red' }),
  templates: (): WorkoutTemplate => ({
    ...category(),
    typeId: 'strength',
    categoryId: null,
    notes: '',
    entries: [],
  }),
  goals: (): Goal => ({
    id: randomUUID(),
    title: randomUUID(),
    metric: 'sessions_count',
    exerciseId: null,
    typeId: null,
    target: 3,
    unit: 'sessions',
    startDate: '2026-01-01',
    endDate: '2026-02-01',
  }),
};

const add = ({ db }: TestApp, kind: LimitedKind, count = 1) =>
  db.commit({ [kind]: [...db.get(kind), ...Array.from({ length: count }, () => NEW_ITEM[kind]())] });

function openWith(entitlement: Entitlement) {
  const services = fakeServices();
  services.purchases.entitlement = entitlement;
  return openTestApp(services);
}

async function resumeWith({ services }: TestApp, entitlement: Entitlement, afterMs = 0) {
  services.purchases.entitlement = entitlement;
  jest.setSystemTime(Date.now() + afterMs);
  services.device.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
}

describe.each(LIMITED_KINDS)('%s', (kind) => {
  test('stop at five, whatever makes the commit, and deleting one frees its place', async () => {
    const app = await openWith('notEntitled');
    add(app, kind, 5);
    expect(app.pro.hasRoomFor(kind)).toBe(false);
    expect(() => add(app, kind)).toThrow('The free version keeps 5');
    expect((await app.restart()).pro.countOf(kind)).toBe(5);

    app.db.commit({ [kind]: app.db.get(kind).slice(1) });
    add(app, kind);
    expect(app.pro.countOf(kind)).toBe(5);
  });

  test('beyond five stay after a lapse, and a delete can still be undone', async () => {
    const app = await openWith('entitled');
    add(app, kind, 8);
    await resumeWith(app, 'notEntitled');
    expect(() => add(app, kind)).toThrow();
    app.db.commit({ [kind]: app.db.get(kind).map((item) => ({ ...item })) });
    expect(app.db.undo(app.db.commit({ [kind]: app.db.get(kind).slice(1) }))).toBe(true);
    expect(app.pro.countOf(kind)).toBe(8);
  });
});

test('a restore keeps more than five, and brings no PRO', async () => {
  const app = await openWith('notEntitled');
  await app.db.replaceAll({ goals: Array.from({ length: 9 }, NEW_ITEM.goals) });
  expect([app.pro.countOf('goals'), app.pro.isPro]).toEqual([9, false]);
});

test('deleting all data keeps PRO', async () => {
  const app = await openWith('entitled');
  await app.db.replaceAll();
  app.services.purchases.entitlement = 'unknown';
  expect((await app.restart()).pro.isPro).toBe(true);
});

test('an unreachable store keeps PRO for seven days from its last answer, and then it can return', async () => {
  const app = await openWith('entitled');
  const status = app.db.get('pro');
  await resumeWith(app, 'unknown', 7 * DAY_MS);
  expect([app.pro.isPro, app.db.get('pro')]).toEqual([true, status]);
  await resumeWith(app, 'unknown', 1000);
  expect([app.pro.isPro, app.pro.isUnconfirmed]).toEqual([false, true]);
  await resumeWith(app, 'entitled');
  expect(app.pro.isPro).toBe(true);
});

test('the app opens while the store hangs', async () => {
  const services = fakeServices();
  services.purchases.check = () => new Promise(() => {});
  expect((await openTestApp(services)).pro.hasRoomFor('goals')).toBe(true);
});

test.each(['cancelled', 'pending', 'unavailable'] as const)(
  'a purchase that ends %s grants nothing',
  async (outcome) => {
    const app = await openWith('notEntitled');
    app.services.purchases.outcome = outcome;
    expect([await app.pro.purchase('pro_yearly'), app.pro.isPro]).toEqual([outcome, false]);
  },
);

test('a slow refusal from before a purchase does not take it back', async () => {
  const app = await openWith('notEntitled');
  app.services.purchases.check = () => new Promise((resolve) => setTimeout(resolve, 5000, 'notEntitled'));
  void app.pro.refresh();
  await app.pro.purchase('pro_yearly');
  await jest.advanceTimersByTimeAsync(5000);
  expect(app.pro.isPro).toBe(true);
});
