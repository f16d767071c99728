import { renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { resetAppState, setAppState } from '@/testing/fakeAppState';
import { device } from './device';
import { useKeepAwake } from './keepAwake';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

beforeEach(resetAppState);

test.each([
  ['imperial', 'us', 'US'],
  ['metric', 'metric', 'US'],
  ['metric', 'uk', 'GB'],
  ['imperial', null, 'US'],
  ['metric', null, 'DE'],
  ['metric', null, null],
])('units are %s for system %s in region %s', (units, measurementSystem, regionCode) => {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem, regionCode }] as never);
  expect(device.unitSystem()).toBe(units);
});

test('a system prompt over the app does not count as leaving it', () => {
  const changes: boolean[] = [];
  device.lifecycle.onChange((isForeground) => changes.push(isForeground));
  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(setAppState);
  expect(changes).toEqual([false, true]);
});

test('the screen is held only while asked, and a refusal is harmless', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('Refused'));
  jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error('Not held'));
  const { rerender } = renderHook(useKeepAwake, { initialProps: false });
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  rerender(true);
  rerender(false);
  await new Promise(setImmediate);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(jest.mocked(activateKeepAwakeAsync).mock.calls);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
