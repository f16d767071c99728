import { screen } from '@testing-library/react-native';
import { aWorkout } from '@/testing/builders';
import { renderApp, tap, type } from '@/testing/renderApp';

async function openLibrary() {
  const app = await renderApp();
  await tap('Library', 'tab');
  return app;
}

test('an exercise that is not found is created under the typed name', async () => {
  const app = await openLibrary();
  await type('Search exercises', 'Zombie Hop');
  await tap('Create “Zombie Hop”');
  await tap('Type: Strength');
  await tap('Swimming', 'radio');
  await tap('Save');

  expect(app.db.get('exercises')).toMatchObject([
    { name: 'Zombie Hop', typeId: 'swimming', measure: 'endurance', distanceScale: 'short' },
  ]);
  expect(screen.getByRole('heading', { name: 'Zombie Hop' })).toBeOnTheScreen();
});

test('the editor refuses a taken name and too long a rest, and keeps what was typed', async () => {
  const app = await openLibrary();
  await tap('New exercise');
  await type('Name', ' squat');
  await type('Default rest', '601');
  await tap('Save');

  expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
  expect(screen.getByText('Enter at most 600 seconds.')).toBeOnTheScreen();
  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' squat');
  expect(app.db.get('exercises')).toEqual([]);
});

test('a built-in exercise takes preferences, and cannot be edited or deleted', async () => {
  const app = await openLibrary();
  await tap('Squat');
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
  await tap(/Units, rest and notes/);
  await tap('Imperial', 'radio');
  await tap('Save');
  expect(app.catalog.exercise('squat').unitOverride).toBe('imperial');
});

test('a template is planned on a date', async () => {
  const app = await openLibrary();
  await tap('Workout templates', 'tab');
  await type('Search templates', '800');
  await tap('Track 6 × 800 m');
  expect(screen.getByText('6 × 800 m, 90 s rest')).toBeOnTheScreen();
  await tap('Plan on a date');
  await tap('Tomorrow');
  expect(app.db.day('2027-01-07')).toMatchObject([
    { name: 'Track 6 × 800 m', typeId: 'running', status: 'planned' },
  ]);
});

test('deleting a type that is in use asks for its replacement', async () => {
  const app = await openLibrary();
  await tap('Manage types & categories');
  await tap('New type');
  await type('Name', 'Parkour');
  await tap('zap', 'radio');
  await tap('Save');
  const [parkour] = app.db.get('types');
  expect(parkour).toMatchObject({ name: 'Parkour', icon: 'zap' });

  await app.workouts.add([aWorkout('2026-03-02', [], { typeId: parkour?.id })]);
  await tap('Delete Parkour');
  // A long name must not push the question off the sheet.
  expect(screen.getByRole('heading', { name: /Replace it with:/ })).not.toHaveProp('numberOfLines');
  await tap('Conditioning', 'radio');
  expect(app.db.get('types')).toEqual([]);
  expect(app.db.day('2026-03-02')).toMatchObject([{ typeId: 'conditioning' }]);
});
