import { act, screen } from '@testing-library/react-native';
import { files } from '@/platform/files';
import { anEntry, aWorkout } from '@/testing/builders';
import { renderApp, tap } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';
import { openOverlay } from '@/ui/overlay/overlays';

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

test('@faults after a sheet throws, a backup can be saved and the app opens again', async () => {
  const app = await openTestApp();
  await app.workouts.add([aWorkout('2027-01-06', [], { name: 'Leg day' })]);
  await renderApp(app);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const save = jest.spyOn(files, 'save').mockResolvedValue('offered');
  function Broken(): never {
    throw new Error('Broken on purpose');
  }
  await act(async () => void openOverlay(() => <Broken />));

  await tap('Save a backup');
  expect(await screen.findByText('Did you save the backup?')).toBeOnTheScreen();
  expect(save.mock.calls[0]?.[0].text).toContain('Leg day');
  await tap('Close');
  await tap('Try again');
  expect(screen.getByRole('button', { name: 'Next week' })).toBeOnTheScreen();
});
