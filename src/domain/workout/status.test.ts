import { randomUUID } from 'node:crypto';
import { anEntry, aWorkout } from '@/testing/builders';
import { exerciseOf } from '@/testing/workoutFixtures';
import type { SetRecord, Workout } from '../model';
import { mapSets } from './entries';
import { finish as finishWith, start } from './status';
import { clockSeconds as clockWith, isOneEffort, withDuration } from './timing';
import { plannedCopy, withEntries } from './workouts';

const at = (time: string) => `2027-01-06T${time}:00.000Z`;
const finish = (workout: Workout, now: string) => finishWith(workout, now, exerciseOf);
const clockSeconds = (workout: Workout, now: string) => clockWith(workout, now, exerciseOf);
const startedWith = (sets: Partial<SetRecord>[]) =>
  start(aWorkout('2027-01-06', [anEntry('squat', sets)]), at('09:00'));

test('a workout lasts from Start to Finish', () => {
  expect(finish(startedWith([{ done: true, doneAt: at('09:20') }]), at('09:45')).durationSec).toBe(45 * 60);
});

test('a workout left running for hours does not record those hours', () => {
  expect(finish(startedWith([{ done: true, doneAt: at('09:20') }]), at('17:00')).durationSec).toBe(22 * 60);
});

test('a long ride is not taken for a forgotten timer, and a run typed in afterwards keeps its own time', () => {
  expect(
    finish(startedWith([{ done: true, doneAt: at('12:10'), durationSec: 3 * 3600 }]), at('12:10'))
      .durationSec,
  ).toBe(190 * 60);
  expect(
    finish(startedWith([{ done: true, doneAt: at('09:01'), durationSec: 2700 }]), at('09:01')).durationSec,
  ).toBe(2700);
});

test('an hour’s class counts as an hour, whether it is ticked at its end or not at all', () => {
  expect(finish(startedWith([{ done: true, doneAt: at('10:00') }]), at('10:01')).durationSec).toBe(61 * 60);
  expect(finish(startedWith([{}]), at('10:00')).durationSec).toBe(60 * 60);
  expect(finish(startedWith([{}]), at('15:00')).durationSec).toBe(2 * 60);
});

describe('a ride that is the whole workout', () => {
  const ridden = (tickedAt: string) =>
    finish(
      start(
        aWorkout('2027-01-06', [anEntry('ride', [{ distanceM: 80_000, done: true, doneAt: at(tickedAt) }])], {
          typeId: 'cycling',
        }),
        at('09:00'),
      ),
      at(tickedAt),
    );

  test('takes its three hours from the clock, and so has a pace', () => {
    expect(ridden('12:00')).toMatchObject({
      durationSec: 10_800,
      entries: [{ sets: [{ durationSec: 10_800 }] }],
    });
  });

  test.each(['09:45', '23:00'])('is given no time that it cannot have taken (%s)', (tickedAt) => {
    expect(ridden(tickedAt).entries[0]!.sets[0]!.durationSec).toBeNull();
  });

  test('follows a correction of the workout’s duration', () => {
    expect(isOneEffort(ridden('12:00'), exerciseOf)).toBe(true);
    expect(withDuration(ridden('12:00'), 9000, true).entries[0]!.sets[0]!.durationSec).toBe(9000);
  });

  test('takes the workout’s duration along when its own time is corrected', () => {
    const workout = ridden('12:00');
    const entries = mapSets(workout.entries, (set) => ({ ...set, durationSec: 9000 }));
    expect(withEntries(workout, entries, exerciseOf).durationSec).toBe(9000);
  });

  test('keeps a time of its own, as does a lift', () => {
    expect(isOneEffort({ ...ridden('12:00'), durationSec: 14_000 }, exerciseOf)).toBe(false);
    expect(isOneEffort(startedWith([{ reps: 5 }]), exerciseOf)).toBe(false);
  });
});

test.each<[string, [string, Partial<SetRecord>, string][], number]>([
  [
    'a warm-up and a long run, ticked together',
    [
      ['warm-up-jog', { distanceM: 2000 }, '11:50'],
      ['long-run', { distanceM: 28_000 }, '11:50'],
    ],
    170,
  ],
  ['a hike of no stated length', [['hike', {}, '13:00']], 240],
  [
    'a ride and then a half marathon',
    [
      ['ride', { distanceM: 40_000 }, '10:20'],
      ['run', { distanceM: 21_100 }, '12:40'],
    ],
    220,
  ],
])('%s keeps its hours', (_name, parts, minutes) => {
  const entries = parts.map(([id, set, time]) => anEntry(id, [{ ...set, done: true, doneAt: at(time) }]));
  const { typeId } = exerciseOf(parts[0]![0]);
  const workout = start(aWorkout('2027-01-06', entries, { typeId }), at('09:00'));
  expect(finish(workout, at(parts.at(-1)![2])).durationSec).toBe(minutes * 60);
});

test.each<[string, Partial<SetRecord>[]]>([
  ['walk', [{}]],
  ['run', [{ distanceM: 40_000 }]],
  ['indoor-ride', [{}, {}, { done: true }]],
])('a %s at the end of a lifting day does not excuse the hours that it was left running', (id, sets) => {
  const entries = [anEntry('squat', [{ reps: 5, done: true, doneAt: at('09:10') }]), anEntry(id, sets)];
  expect(finish(start(aWorkout('2027-01-06', entries), at('09:00')), at('16:00')).durationSec).toBe(12 * 60);
});

test('a workout that was finished by accident and then trained lasts as long as its sets', () => {
  const reopened = start(finish(startedWith([{}]), at('09:01')), at('09:02'));
  const entries = mapSets(reopened.entries, (set) => ({ ...set, done: true, durationSec: 3000 }));
  expect(finish({ ...reopened, entries }, at('09:55')).durationSec).toBe(3000);
});

test('the live clock runs on through a long ride, and does not jump to a time that is typed in', () => {
  expect(clockSeconds(startedWith([{ durationSec: 4 * 3600 }]), at('12:00'))).toBe(3 * 3600);
  expect(
    clockSeconds(startedWith([{ durationSec: 1530, done: true, doneAt: at('09:02') }]), at('09:07')),
  ).toBe(420);
});

test('reopening and finishing again keeps the first times', () => {
  const finished = finish(startedWith([{}]), at('09:10'));
  expect(finish(start(finished, at('15:00')), at('15:05'))).toEqual(finished);
});

test('a copy takes the plan, what was logged where nothing was planned, or on request what was done', () => {
  const live = startedWith([{ weightKg: 100 }]);
  const done = {
    ...live,
    entries: mapSets(live.entries, (set) => ({ ...set, weightKg: 105, reps: 5, done: true })),
  };
  const copied = (basis: 'planned' | 'done') =>
    plannedCopy(done, '2027-01-13', randomUUID, basis).entries[0]?.sets[0];
  expect(copied('planned')).toMatchObject({ weightKg: 100, reps: 5, done: false });
  expect(copied('done')).toMatchObject({ weightKg: 105, reps: 5, done: false });
});

test('sets that are all ticked after a long silence are not done in two minutes', () => {
  const sets = Array.from({ length: 18 }, () => ({ done: true, doneAt: at('09:50'), reps: 5 }));
  expect(finish(startedWith(sets), at('09:51')).durationSec).toBe(36 * 60);
});

test('a copy of what was done leaves out the set that was not', () => {
  const workout = finish(
    startedWith([{ weightKg: 90, reps: 5, done: true }, { weightKg: 100 }]),
    at('10:00'),
  );
  expect(plannedCopy(workout, '2027-01-13', randomUUID, 'done').entries[0]!.sets).toMatchObject([
    { weightKg: 90 },
  ]);
});
