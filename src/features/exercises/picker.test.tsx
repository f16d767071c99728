import { act, screen } from '@testing-library/react-native';
import { renderApp, settle, tap, type } from '@/testing/renderApp';
import { pickExercises } from '.';

async function openPicker(options?: Parameters<typeof pickExercises>[0]) {
  const onPick = jest.fn();
  act(() => void pickExercises(options).then(onPick));
  await settle();
  return onPick;
}

beforeEach(() => renderApp());

test('one tap picks, and next time that exercise leads', async () => {
  const onPick = await openPicker();
  await type('Search exercises', 'zercher');
  await tap('Zercher Squat');
  expect(onPick).toHaveBeenCalledWith(['zercher-squat']);

  await openPicker();
  await type('Search exercises', 'squ');
  expect(screen.getAllByRole('button', { name: /Squat$/ })[0]).toHaveAccessibleName('Zercher Squat');
});

test('several are picked across searches, in the order they were tapped', async () => {
  const onPick = await openPicker();
  await tap('Pick several', 'checkbox');
  await type('Search exercises', 'rdl');
  await tap('Romanian Deadlift', 'checkbox');
  await type('Search exercises', 'pullup');
  await tap('Pull-Up', 'checkbox');
  await tap('Add 2 exercises');
  expect(onPick).toHaveBeenCalledWith(['romanian-deadlift', 'pull-up']);
});

test('filters narrow the search, and can be cleared when they leave nothing', async () => {
  await openPicker({ single: true });
  await tap('Filter by type: All types');
  await tap('Swimming', 'radio');
  await tap('Filter by category: All categories');
  expect(screen.queryByRole('radio', { name: 'Chest' })).toBeNull();
  await tap('Technique', 'radio');
  expect(screen.getByRole('button', { name: 'Catch-Up Drill' })).toBeOnTheScreen();

  await type('Search exercises', 'deadlift');
  expect(screen.getByText('No exercises found')).toBeOnTheScreen();
  await tap('Clear filters');
  expect(screen.getByRole('button', { name: 'Deadlift' })).toBeOnTheScreen();
});

test('closing picks nothing', async () => {
  const onPick = await openPicker();
  await tap('Close');
  expect(onPick).toHaveBeenCalledWith([]);
});
