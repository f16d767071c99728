import { Vibration } from 'react-native';
import { createAlerts } from '@/platform/alerts';
import { lifecycle } from '@/platform/lifecycle';
import type { Stores } from '@/state/Stores';
import { anEntry, aWorkout } from '@/testing/builders';
import { resetAppState, setAppState } from '@/testing/fakeAppState';
import { resetSystem, system } from '@/testing/fakeNotifications';
import { fakeServices } from '@/testing/fakeServices';
import { MemoryStore } from '@/testing/MemoryStore';
import { openStores } from './openStores';

// The real stores and the phone's real alerts, over a fake of the system's notifications.

jest.mock('expo-notifications', () => jest.requireActual('@/testing/fakeNotifications'));
jest.mock('react-native-permissions', () => ({ canScheduleExactAlarms: async () => true }));

const workout = aWorkout('2027-01-06', [anEntry('squat', [{ reps: 5 }, { reps: 5 }, { reps: 5 }])]);
const [entry] = workout.entries;
const setId = (index: number) => entry?.sets[index]?.id ?? '';
const seconds = (count: number) => jest.advanceTimersByTimeAsync(count * 1000);
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
const cuesGiven = () => ({ notifications: system.shown.length, inApp: vibrate.mock.calls.length });

let store: MemoryStore;
let app: Stores;

async function launch() {
  resetAppState();
  const services = fakeServices(store);
  app = await openStores({
    ...services,
    device: Object.assign(services.device, { lifecycle }),
    alerts: createAlerts(),
  });
  await seconds(1);
}

function kill() {
  app.lifetime.end();
  resetAppState();
  setAppState('background');
}

async function tick(index = 0) {
  app.session.tick(workout.id, setId(index));
  await seconds(1);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 9) });
  resetSystem();
  vibrate.mockClear();
  store = new MemoryStore();
  await launch();
  await app.workouts.add([workout]);
  app.session.start(workout.id);
});

afterEach(() => app.lifetime.end());

test('@check-5 with the default rest, a notification arrives 90 s after a set while the app is in the background', async () => {
  const tickedAt = Date.now();
  await tick();
  setAppState('background');
  await seconds(88);
  expect(system.shown).toEqual([]);
  await seconds(2);
  expect(system.shown).toMatchObject([
    { title: 'Rest over', body: 'Next set: Squat', at: tickedAt + 90_000 },
  ]);
  expect(system.calls).toEqual([`schedule ${app.db.get('restTimer')?.notificationId}`]);
});

test('@check-5 Skip cancels the notification, even while it is being scheduled', async () => {
  app.session.tick(workout.id, setId(0));
  const id = app.rest.timer?.notificationId;
  await seconds(0.005);
  app.rest.skip();
  await seconds(1);
  expect(system.calls).toEqual([`schedule ${id}`, `cancel ${id}`]);
  expect(system.pending.size).toBe(0);
});

test('@check-5 the next set replaces it, and +15 s moves it', async () => {
  await tick(0);
  await seconds(30);
  const tickedAt = Date.now();
  await tick(1);
  app.rest.adjust(15);
  setAppState('background');
  await seconds(300);
  expect(system.shown).toMatchObject([{ at: tickedAt + 105_000 }]);
});

describe('@faults a rest gives exactly one cue when it ends', () => {
  test('in the foreground', async () => {
    await tick();
    await seconds(120);
    setAppState('background');
    await seconds(120);
    expect(cuesGiven()).toEqual({ notifications: 0, inApp: 1 });
  });

  test('in the background', async () => {
    await tick();
    setAppState('background');
    await seconds(91);
    setAppState('active');
    await seconds(120);
    expect([cuesGiven(), app.rest.timer]).toEqual([{ notifications: 1, inApp: 0 }, null]);
  });

  test('in the background, with the user back before a late notification', async () => {
    system.lateByMs = 60_000;
    await tick();
    setAppState('background');
    await seconds(100);
    setAppState('active');
    await seconds(1);
    setAppState('background');
    await seconds(120);
    expect(cuesGiven()).toEqual({ notifications: 0, inApp: 1 });
  });

  test('after a kill', async () => {
    await tick();
    kill();
    await seconds(100);
    await launch();
    expect([cuesGiven(), app.rest.timer]).toEqual([{ notifications: 1, inApp: 0 }, null]);
  });

  test.each([
    ['active', { notifications: 0, inApp: 1 }],
    ['background', { notifications: 1, inApp: 0 }],
  ] as const)('after a kill and a launch, with the app then %s', async (state, given) => {
    await tick();
    kill();
    await seconds(30);
    await launch();
    setAppState(state);
    await seconds(120);
    expect(cuesGiven()).toEqual(given);
  });

  test('early, because 15 s were taken off too often', async () => {
    await tick();
    for (let taps = 0; taps < 7; taps++) app.rest.adjust(-15);
    await seconds(1);
    expect([cuesGiven(), system.pending.size]).toEqual([{ notifications: 0, inApp: 1 }, 0]);
  });

  test('in the background after scheduling failed, on the return to the app', async () => {
    system.schedulingFails = true;
    await tick();
    expect(app.cues.systemDelivers).toBe(false);
    setAppState('background');
    await seconds(100);
    setAppState('active');
    await seconds(1);
    expect(cuesGiven()).toEqual({ notifications: 0, inApp: 1 });
  });
});

test('@faults a rest that ended long before the app was opened gives no cue', async () => {
  system.permission = { status: 'denied', granted: false, canAskAgain: false };
  await tick();
  kill();
  await seconds(3600);
  await launch();
  expect([cuesGiven(), app.session.current?.id]).toEqual([{ notifications: 0, inApp: 0 }, workout.id]);
});

test.each<[string, () => unknown, boolean]>([
  ['unticking the set', () => app.session.untick(workout.id, entry?.id ?? '', setId(0)), true],
  ['finishing', () => app.session.finish(workout.id), false],
  ['deleting the workout', () => app.workouts.remove(workout.id), false],
  ['restoring a backup', () => app.db.replaceAll({ workouts: [workout] }), false],
  ['deleting all data', () => app.db.replaceAll(), false],
])('@faults %s while resting leaves no alert', async (_name, action, staysLive) => {
  await tick();
  await action();
  await seconds(1);
  kill();
  await seconds(120);
  await launch();
  expect(cuesGiven()).toEqual({ notifications: 0, inApp: 0 });
  expect([app.rest.timer, app.session.current !== undefined]).toEqual([null, staysLive]);
});
