import fc from 'fast-check';
import { sessionsFrom } from '@/testing/planningFixtures';
import { day, daysOf, legDay, run, workout } from '@/testing/workoutFixtures';
import { addDays } from '../calendar';
import { workoutStatusSchema } from '../model';
import { workoutsIn } from '../workout/days';
import { applyMoves } from './moves';
import { catchUp, shiftWorkouts } from './reschedule';

test('missed workouts go to the quietest coming days on which they raise no hint', () => {
  const sessions = sessionsFrom([legDay(0), run(1, 5), run(3, 16), workout('Swim', day(4))]);
  expect(catchUp(sessions.slice(0, 2), sessions, day(2))).toMatchObject([
    { name: 'Leg day', to: day(5) },
    { name: 'Run 5', to: day(2) },
  ]);
});

test('a missed long run is not put beside another, even where every other day is crowded', () => {
  const sessions = sessionsFrom([run(0, 18), run(2, 16), legDay(3), legDay(5), legDay(7)]);
  expect(catchUp(sessions.slice(0, 1), sessions, day(2))).toMatchObject([{ to: day(4) }]);
});

test('a missed leg day is not put on the day before the next one', () => {
  const sessions = sessionsFrom([legDay(0), legDay(3)]);
  expect(catchUp(sessions.slice(0, 1), sessions, day(2))).toMatchObject([{ to: day(5) }]);
});

test('a missed long run is not put on the eve of a race', () => {
  const sessions = sessionsFrom([run(-1, 18), run(2, 5), run(3, 5), run(4, 5), run(6, 21, { pinned: true })]);
  expect(catchUp(sessions.slice(0, 1), sessions, day(2))[0]!.to).not.toBe(day(5));
});

test('a pinned race keeps its last week, and what would be pushed into it is skipped', () => {
  const planId = 'plan';
  const race = run(20, 10, { planId, pinned: true });
  const [early, late, raceWeek, own] = [
    run(9, 5, { planId }),
    run(10, 6, { planId }),
    run(14, 3, { planId }),
    run(13, 4),
  ];
  const plans = [{ id: planId, name: 'Plan', startDate: day(0), raceId: race.id }];
  expect(shiftWorkouts([early, late, own, raceWeek, race], 4, plans)).toMatchObject({
    moves: [
      { id: early.id, to: day(13) },
      { id: own.id, to: day(17) },
    ],
    skipped: [late],
    staying: [raceWeek, race],
  });
});

test('a shift moves every planned workout that is not pinned, and changes nothing else', () => {
  const workouts = fc.array(
    fc
      .tuple(
        fc.nat(10),
        fc.constantFrom(...workoutStatusSchema.options),
        fc.constantFrom(undefined, true as const),
      )
      .map(([offset, status, pinned]) => legDay(offset, { status, pinned })),
  );
  fc.assert(
    fc.property(workouts, fc.integer({ min: -9, max: 9 }), (before, byDays) => {
      const after = workoutsIn(applyMoves(daysOf(...before), shiftWorkouts(before, byDays, []).moves));
      expect(after).toHaveLength(before.length);
      for (const each of before) {
        const moves = each.status === 'planned' && !each.pinned;
        expect(after).toContainEqual({ ...each, date: addDays(each.date, moves ? byDays : 0) });
      }
    }),
  );
});
