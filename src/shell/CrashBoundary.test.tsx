import { screen } from '@testing-library/react-native';
import { anEntry, aWorkout } from '@/testing/builders';
import { renderApp, tap } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

test('@faults a screen that throws offers a way back and a backup, and the rest of the app works', async () => {
  const app = await openTestApp();
  await app.workouts.add([aWorkout('2027-01-06', [anEntry('squat', [{}])])]);
  await renderApp(app);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = jest.spyOn(app.cues, 'systemDelivers', 'get').mockImplementation(() => {
    throw new Error('Broken on purpose');
  });

  await tap('Start');
  expect(screen.getByText('Broken on purpose')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save a backup' })).toBeOnTheScreen();

  fault.mockRestore();
  await tap('Go back');
  expect(screen.getByRole('button', { name: 'Resume Workout' })).toBeOnTheScreen();
});
