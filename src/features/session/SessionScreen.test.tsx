import { screen } from '@testing-library/react-native';
import { anEntry, aWorkout } from '@/testing/builders';
import { renderApp, settle, tap, type } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';
import { fakeServices } from '@/testing/fakeServices';

async function startLegDay(services = fakeServices()) {
  const app = await openTestApp(services);
  const sets = [
    { weightKg: 100, reps: 5 },
    { weightKg: 100, reps: 5 },
  ];
  await app.workouts.add([aWorkout('2027-01-06', [anEntry('squat', sets)], { name: 'Leg day' })]);
  await renderApp(app);
  await tap('Start');
  return app;
}

test('a set is typed and ticked, the rest ends with a toast, and Finish asks about the set that is left', async () => {
  const app = await startLegDay();
  await type('Set 1 weight', '102,5');
  await tap('Set 1 done', 'checkbox');
  expect(screen.getByText('1:30')).toBeOnTheScreen();
  await settle(90_000);
  expect(screen.getByText('Rest over')).toBeOnTheScreen();

  await tap('Finish');
  await tap('Finish as is');
  expect(app.db.day('2027-01-06')).toMatchObject([
    {
      status: 'completed',
      entries: [
        {
          sets: [
            { weightKg: 102.5, done: true },
            { weightKg: 102.5, done: false },
          ],
        },
      ],
    },
  ]);
});

test('the first Start asks for notifications and then exact alarms, and no later one does', async () => {
  const services = fakeServices();
  services.alerts.status = { notifications: 'askable', exactAlarms: 'denied' };
  await startLegDay(services);
  await tap('Allow');
  expect(screen.getByText(/Allow alarms too/)).toBeOnTheScreen();
  await tap('Back');
  await tap('Resume Leg day');
  expect(screen.queryByText(/Allow alarms too/)).toBeNull();
});

test('when scheduling fails, a banner says so and becomes the alert', async () => {
  const services = fakeServices();
  services.alerts.schedulingFails = true;
  await startLegDay(services);
  await tap('Set 1 done', 'checkbox');
  expect(screen.getByText(/The notification failed/)).toBeOnTheScreen();
  await settle(90_000);
  expect(screen.getByText('Rest over')).toBeOnTheScreen();
  expect(services.alerts.signals).toEqual(['end']);
});
