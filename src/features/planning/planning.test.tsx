import { screen } from '@testing-library/react-native';
import type { Workout } from '@/domain/model';
import { day, legDay, run, workout } from '@/testing/workoutFixtures';
import { renderApp, tap, type } from '@/testing/renderApp';
import { openTestApp, type TestApp } from '@/testing/testApp';

async function renderWith(...workouts: Workout[]) {
  const app = await openTestApp();
  await app.workouts.add(workouts);
  return renderApp(app);
}

const workoutsOf = async (app: TestApp) => (await app.db.readAll()).workouts;

test('a plan is sized by the answers, and held back while one is wrong', async () => {
  const app = await renderWith();
  await tap('Start a plan');
  await tap(/^Hybrid start/);
  await type('Longest run in the last month', '0');
  await tap('Monday', 'checkbox');
  await tap('Tuesday', 'checkbox');
  expect(screen.getByText('Enter at least 2 km (1.25 mi).')).toBeTruthy();
  expect(screen.getByText('Choose 3 to 5 days.')).toBeTruthy();
  await tap('Plan 8 weeks');
  expect(await workoutsOf(app)).toEqual([]);

  await tap('Tuesday', 'checkbox');
  await type('Longest run in the last month', '6');
  await type('Squat', '100');
  await tap('Plan 8 weeks');
  const workouts = await workoutsOf(app);
  const firstSetOf = (name: string) => workouts.find((each) => each.name === name)?.entries[0]?.sets[0];
  expect(workouts).toHaveLength(24);
  expect(firstSetOf('Long run')).toMatchObject({ distanceM: 6000 });
  expect(firstSetOf('Full body A')).toMatchObject({ reps: 8, weightKg: 75 });
});

test('a week is repeated with one exercise switched out', async () => {
  const app = await renderWith(legDay(3), run(6, 16));
  await tap('More for this week');
  await tap('Repeat this week');
  await tap(/^Exercises that progress/);
  await tap('Squat', 'switch');
  await tap('Plan 8 weeks');
  const peak = (await workoutsOf(app)).slice(14, 16).map(({ entries }) => entries[0]?.sets[0]);
  expect(peak).toMatchObject([{ weightKg: 102.5 }, { distanceM: 21_400 }]);
});

test('a missed workout is moved forward, and a hint is tidied away', async () => {
  const app = await renderWith(run(0, 16), workout('Swim', day(3)), legDay(5), run(6, 16));
  await tap('1 missed workout');
  await tap('Move 1 workout');
  await tap('Hint: Heavy legs before a long run');
  await tap('Tidy my week');
  expect((await workoutsOf(app)).map(({ name, date }) => [name, date])).toEqual([
    ['Run 16', day(2)],
    ['Swim', day(3)],
    ['Leg day', day(3)],
    ['Run 16', day(6)],
  ]);
  expect(screen.queryByRole('button', { name: /hint|missed workout/i })).toBeNull();
});

async function openTenKm() {
  await tap('More for this week');
  await tap('Start a plan');
  await tap(/^10 km with strength/);
}

test('a race plan laid again names the race that it replaces', async () => {
  const app = await renderWith();
  await openTenKm();
  await tap('Up to a race', 'radio');
  await tap('Plan 12 weeks');
  await openTenKm();
  await tap('Up to a race', 'radio');
  await tap(/^Replace what is planned/, 'switch');
  expect(screen.getByText(/including the pinned “10 km race”/)).toBeTruthy();
  await tap('Plan 12 weeks');
  expect((await workoutsOf(app)).filter(({ name }) => name === '10 km race')).toHaveLength(1);
});

test.each([
  ['2027-02-17', '41 days later'],
  ['2027-04-14', '97 days later'],
])('a plan left untouched until %s resumes with its first workout', async (today, shift) => {
  const first = await renderWith();
  await openTenKm();
  await tap('Plan 12 weeks');
  const [opening] = await workoutsOf(first);
  screen.unmount();
  jest.setSystemTime(new Date(`${today}T09:00`));
  const app = await renderApp(await first.restart());
  await tap(/missed workouts/);
  expect(screen.getByText(shift)).toBeTruthy();
  await tap(/^Shift \d+ workouts/);
  expect((await workoutsOf(app))[0]).toMatchObject({ id: opening!.id, date: today });
});

test('pinned workouts that were missed are not offered a shift, which would leave them', async () => {
  const app = await renderWith(run(0, 5, { pinned: true }), run(1, 5, { pinned: true }), legDay(4));
  await tap('2 missed workouts');
  expect(screen.queryByText('Shift all')).toBeNull();
  await tap('Skip 2 workouts');
  expect((await workoutsOf(app)).map(({ date }) => date)).toEqual([day(0), day(1), day(4)]);
  expect(screen.queryByRole('button', { name: /missed workout/ })).toBeNull();
});

test('a paste that replaces names the pinned workout that it deletes', async () => {
  await renderWith(legDay(3), run(13, 10, { name: 'City 10K', pinned: true }));
  await tap('Copy week');
  await tap('Paste week');
  await tap('Replace', 'radio');
  await tap('Paste');
  expect(screen.getByText(/including the pinned “City 10K”\./)).toBeTruthy();
});

test('a shift into the past says what will count as missed', async () => {
  await renderWith(legDay(2), run(6, 5));
  await tap('More for this week');
  await tap('Shift workouts');
  expect(screen.queryByText(/count as missed/)).toBeNull();
  await tap(/^Decrease Shift by/);
  expect(screen.getByText('1 workout will count as missed')).toBeTruthy();
});

test('a plan that starts in the past says what will count as missed', async () => {
  await renderWith();
  await openTenKm();
  expect(screen.queryByText(/count as missed/)).toBeNull();
  await tap(/^Start date/);
  await tap('Yesterday');
  expect(screen.getByText('1 workout will count as missed')).toBeTruthy();
});
