import { randomUUID } from 'node:crypto';
import { anEntry, aWorkout } from '@/testing/builders';
import { builtInExercises } from '../library/builtIn';
import type { SetRecord } from '../model';
import { mapSets } from './entries';
import { finish, start } from './status';
import { clockSeconds, withDuration } from './timing';
import { plannedCopy } from './workouts';

const at = (time: string) => `2027-01-06T${time}:00.000Z`;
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
    const exerciseOf = (id: string) => builtInExercises().find((each) => each.id === id)!;
    expect(withDuration(ridden('12:00'), 9000, exerciseOf).entries[0]!.sets[0]!.durationSec).toBe(9000);
    expect(
      withDuration(startedWith([{ reps: 5 }]), 9000, exerciseOf).entries[0]!.sets[0]!.durationSec,
    ).toBeNull();
  });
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
