import { screen } from '@testing-library/react-native';
import { barbellFor, platesPerSide } from '@/domain/plates';
import { StorageError, type AlertPermission } from '@/platform/types';
import { aWorkout } from '@/testing/builders';
import { fakeServices } from '@/testing/fakeServices';
import { renderApp, tap, type } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

async function openSettings(permission?: AlertPermission) {
  const services = fakeServices();
  if (permission) services.alerts.status = permission;
  const app = await openTestApp(services);
  await app.workouts.add([aWorkout(app.clock.today)]);
  await renderApp(app);
  await tap('Settings', 'tab');
  return app;
}

test('each setting is saved as it is changed', async () => {
  const app = await openSettings();
  await tap('Imperial', 'radio');
  await tap(/Week starts on/);
  await tap('Sunday', 'radio');
  await tap('Planning hints', 'switch');
  await tap('Sound', 'switch');
  await type('Default rest', '150');
  expect((await app.restart()).settings.current).toEqual({
    unitSystem: 'imperial',
    weekStart: 0,
    hints: false,
    restSound: false,
    defaultRestSec: 150,
  });
});

test('a rest that is too long stays on screen with its error, and is not saved', async () => {
  const { settings } = await openSettings();
  await type('Default rest', '60');
  await type('Default rest', '601');
  expect(screen.getByText('Enter at most 600 seconds.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Default rest')).toHaveDisplayValue('601');
  expect(settings.current.defaultRestSec).toBe(90);
});

test('the bar and plates are kept for each unit, and can be put back', async () => {
  const { settings } = await openSettings();
  const platesFor = (kg: number) => platesPerSide(kg, barbellFor(settings.current, 'kg'));
  await tap(/Bar and plates/);
  await type('Bar', '15');
  await tap('Increase 0.5 kg');
  expect(platesFor(66)).toEqual([25, 0.5]);

  await tap('lb plates', 'tab');
  expect(screen.getByLabelText('Bar')).toHaveDisplayValue('45');
  await tap('kg plates', 'tab');
  await tap('Use a standard gym’s');
  expect(platesFor(66)).toBeNull();
});

test('it prompts for notifications and exact alarms until they are on', async () => {
  await openSettings({ notifications: 'askable', exactAlarms: 'denied' });
  await tap('Allow notifications');
  await tap('Allow exact alarms');
  expect(screen.queryByText(/are off/)).toBeNull();
  expect(screen.getAllByText('On')).toHaveLength(2);
});

describe('Delete all data', () => {
  test('does nothing until it is confirmed', async () => {
    const { db } = await openSettings();
    await tap('Delete all data');
    await tap('Cancel');
    expect((await db.readAll()).workouts).toHaveLength(1);
    await tap('Delete all data');
    await tap('Delete everything');
    expect((await db.readAll()).workouts).toEqual([]);
    expect(screen.getByRole('tab', { name: 'Week' })).toBeSelected();
  });

  test('@faults says so when it fails', async () => {
    const { db, services } = await openSettings();
    services.store.failure = new StorageError('full');
    await tap('Delete all data');
    await tap('Delete everything');
    expect(screen.getByText('Nothing was deleted')).toBeOnTheScreen();
    expect((await db.readAll()).workouts).toHaveLength(1);
  });
});
