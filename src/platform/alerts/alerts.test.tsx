import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Linking, Platform, Vibration } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import { resetAppState, setAppState } from '@/testing/fakeAppState';
import { resetSystem, system } from '@/testing/fakeNotifications';
import { createAlerts } from '.';
import type { Cue } from '../types';

jest.mock('expo-notifications', () => jest.requireActual('@/testing/fakeNotifications'));
jest.mock('react-native-permissions', () => ({ canScheduleExactAlarms: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const NOW = Date.UTC(2027, 0, 6, 9);
const onAndroid = Platform.OS === 'android' ? test : () => {};
const pass = (ms = 500) => jest.advanceTimersByTimeAsync(ms);

function cueIn(seconds: number, values: Partial<Cue> = {}): Cue {
  const at = NOW + seconds * 1000;
  return { id: `cue-${seconds}`, at, title: 'Rest over', body: 'Next set: Squat', sound: true, ...values };
}

async function alertsHolding(...cues: Cue[]) {
  const alerts = createAlerts();
  void alerts.replaceCues(cues);
  await pass();
  return alerts;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.mocked(canScheduleExactAlarms).mockResolvedValue(true);
  resetAppState();
  resetSystem();
});

describe('cues', () => {
  test('one arrives in the background, never early', async () => {
    await alertsHolding(cueIn(90.4));
    setAppState('background');
    await pass(120_000);
    expect(system.shown).toMatchObject([{ title: 'Rest over', body: 'Next set: Squat', at: NOW + 91_000 }]);
  });

  test('none is shown in the foreground', async () => {
    await alertsHolding(cueIn(5));
    await pass(10_000);
    expect(system.shown).toEqual([]);
  });

  test('a cancel does not overtake a slow schedule', async () => {
    const alerts = createAlerts();
    void alerts.replaceCues([cueIn(90)]);
    await pass(5);
    void alerts.replaceCues([]);
    await pass();
    expect(system.calls).toEqual(['schedule cue-90', 'cancel cue-90']);
    expect(system.pending.size).toBe(0);
  });

  test('only what changed is scheduled again', async () => {
    const alerts = await alertsHolding(cueIn(30), cueIn(60));
    system.calls.length = 0;
    void alerts.replaceCues([cueIn(30), cueIn(75, { id: 'cue-60' })]);
    await pass();
    expect(system.calls).toEqual(['cancel cue-60', 'schedule cue-60']);
  });

  test('the soonest 64 are kept, and past ones dropped', async () => {
    const seconds = Array.from({ length: 100 }, (_, index) => 100 * (99 - index) - 1);
    await alertsHolding(...seconds.map((second) => cueIn(second)));
    await pass(5000);
    const ids = [...system.pending.keys()];
    expect([ids.length, ids[0], ids.at(-1)]).toEqual([64, 'cue-99', 'cue-6399']);
  });

  test('those left by a killed process are cancelled', async () => {
    await alertsHolding(cueIn(90));
    await alertsHolding();
    expect(system.pending.size).toBe(0);
  });

  test('one that is moments away is still accepted', async () => {
    await alertsHolding(cueIn(0.01));
    expect(system.pending.size).toBe(1);
  });

  test('one that is due in the background is left to arrive', async () => {
    const alerts = await alertsHolding(cueIn(5.1));
    setAppState('background');
    await pass(4700);
    void alerts.replaceCues([]);
    await pass(2000);
    expect(system.shown).toHaveLength(1);
  });

  test('a failure rejects, and the next call tries again', async () => {
    const alerts = createAlerts();
    system.schedulingFails = true;
    await Promise.all([expect(alerts.replaceCues([cueIn(90)])).rejects.toThrow(), pass()]);
    system.schedulingFails = false;
    await Promise.all([alerts.replaceCues([cueIn(90)]), pass()]);
    expect(system.pending.size).toBe(1);
  });

  test('one without sound still vibrates', async () => {
    await alertsHolding(cueIn(90, { sound: false }));
    const request = system.pending.get('cue-90');
    if (Platform.OS === 'ios') return expect(request?.content.sound).toBe('silence.wav');
    expect(request?.content).toMatchObject({ sound: false, vibrate: expect.any(Array) });
    expect(system.channels.get(request?.trigger.channelId ?? '')).toMatchObject({
      sound: null,
      enableVibrate: true,
    });
  });
});

describe('permission', () => {
  test.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['askable', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['askable', { status: 'denied', granted: false, canAskAgain: true }],
    ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
    ['blocked', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for %j', async (notifications, answer) => {
    system.permission = answer;
    const exactAlarms = Platform.OS === 'ios' ? 'notNeeded' : 'granted';
    expect(await createAlerts().permission()).toEqual({ notifications, exactAlarms });
  });

  test('is asked for only on request, once the channels exist', async () => {
    system.permission = { status: 'undetermined', granted: false, canAskAgain: true };
    const alerts = createAlerts();
    await pass();
    expect(system.calls).toEqual([]);
    await alerts.requestNotifications();
    expect(system.calls).toEqual([`prompt with ${Platform.OS === 'ios' ? 0 : 2} channels`]);
  });

  test("once blocked, leads to the system's settings", async () => {
    system.permission = { status: 'denied', granted: false, canAskAgain: false };
    await createAlerts().requestNotifications();
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(system.calls).toEqual([]);
  });

  onAndroid('for exact alarms reschedules a pending cue when it is granted', async () => {
    jest.mocked(canScheduleExactAlarms).mockResolvedValue(false);
    const alerts = await alertsHolding(cueIn(90));
    await alerts.requestExactAlarms();
    expect(openSettings).toHaveBeenCalledWith('alarms');

    setAppState('background');
    jest.mocked(canScheduleExactAlarms).mockResolvedValue(true);
    setAppState('active');
    await pass();
    expect(system.calls).toEqual(['schedule cue-90', 'cancel cue-90', 'schedule cue-90']);
  });
});

test('a signal always vibrates, and sounds over music only when asked', async () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  const alerts = createAlerts();
  alerts.signal('end', { sound: false });
  alerts.signal('end', { sound: true });
  await pass();
  expect(vibrate).toHaveBeenCalledTimes(2);
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
  );
});

test('a tone that the system refuses does not silence the next', async () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('The audio session is in use'));
  const alerts = createAlerts();
  for (const played of [0, 1]) {
    alerts.signal('end', { sound: true });
    await pass();
    expect(player.play).toHaveBeenCalledTimes(played);
  }
});
