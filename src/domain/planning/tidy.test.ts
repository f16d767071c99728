import fc from 'fast-check';
import { sessionsFrom } from '@/testing/planningFixtures';
import { day, legDay, MONDAY, run, sets, workout } from '@/testing/workoutFixtures';
import { dayNumber, weekDates } from '../calendar';
import { findHints } from './hints';
import { movedTo, type Session } from './sessions';
import { tidyWeek } from './tidy';

const idsIn = (sessions: Session[], from: number, to: number) =>
  new Set(findHints(sessions, day(from), day(to)).map(({ id }) => id));

const tidy = (sessions: Session[], today = MONDAY) =>
  tidyWeek(sessions, { firstDay: MONDAY, today, hintIds: idsIn(sessions, 0, 6) });

test('leg day leaves the eve of the long run for the quietest day that is not a rest day', () => {
  const week = [
    workout('Yoga', day(0)),
    workout('Swim', day(0)),
    workout('Core', day(2)),
    legDay(5),
    run(6, 16),
  ];
  expect(tidy(sessionsFrom(week))).toMatchObject([{ name: 'Leg day', date: day(5), to: day(2) }]);
});

test('the run moves when leg day is pinned, and nothing when both are', () => {
  const week = (pinned?: true) => [
    workout('Core', day(2)),
    legDay(5, { pinned: true }),
    run(6, 16, { pinned }),
  ];
  expect(tidy(sessionsFrom(week()))).toMatchObject([{ name: 'Run 16', to: day(2) }]);
  expect(tidy(sessionsFrom(week(true)))).toEqual([]);
});

test('a hint that was dismissed is not worth a move', () => {
  const sessions = sessionsFrom([workout('Core', day(2)), legDay(5), run(6, 16)]);
  expect(tidyWeek(sessions, { firstDay: MONDAY, today: MONDAY, hintIds: new Set() })).toEqual([]);
});

test('it would rather leave a hint than put a long run and a long ride on one day', () => {
  const ride = workout('Long ride', day(2), {
    entries: [sets('long-ride', 1, { durationSec: 9000 })],
    pinned: true,
  });
  expect(tidy(sessionsFrom([ride, legDay(5, { pinned: true }), run(6, 16)]))).toEqual([]);
});

test('it swaps two days sooner than double a leg day', () => {
  expect(tidy(sessionsFrom([legDay(0), legDay(5), run(6, 16)]))).toMatchObject([
    { name: 'Leg day', date: day(5), to: day(6) },
    { name: 'Run 16', to: day(5) },
  ]);
});

test('it does not clear one hint by making another worse', () => {
  const week = [legDay(4, { pinned: true }), legDay(5, { pinned: true }), run(5, 16)];
  expect(tidy(sessionsFrom(week))).toEqual([]);
});

function sessionsOn(offsets: fc.Arbitrary<number>, minLength: number, maxLength: number) {
  const traits = fc.record({
    offset: offsets,
    isPlanned: fc.constantFrom(true, true, true, true, false),
    isPinned: fc.constantFrom(false, false, false, false, true),
    kind: fc.constantFrom(
      { heavyLegs: true },
      { heavyLegs: true },
      { demand: 'hard ride' as const },
      { demand: 'hard run' as const, runM: 8000 },
      { demand: 'long run' as const, runM: 16_000 },
      { demand: 'long run' as const, runM: 17_000, heavyLegs: true },
      { runM: 5000 },
      { runM: 7500 },
      {},
    ),
  });
  return fc.array(traits, { minLength, maxLength });
}

const weeks = fc
  .tuple(sessionsOn(fc.nat(6), 3, 7), sessionsOn(fc.constantFrom(-28, -26, -10, -1, 7, 31, 33, 35), 0, 4))
  .map((parts) =>
    parts.flat().map(({ offset, kind, ...flags }, index): Session => {
      const date = day(offset);
      const plain = { heavyLegs: false, demand: null, runM: 0 };
      return { id: `w${index}`, name: `w${index}`, date, day: dayNumber(date), ...plain, ...flags, ...kind };
    }),
  );

function overloadsIn(sessions: Session[]) {
  const big = sessions.filter(({ heavyLegs, demand }) => heavyLegs || demand);
  return big.flatMap((a) =>
    big.filter((b) => a.id < b.id && a.date === b.date).map((b) => `${a.id} with ${b.id}`),
  );
}

test('it adds no hint, overloads no day, moves only what it may, and matches an exhaustive search of three moves', () => {
  fc.assert(
    fc.property(weeks, fc.constantFrom(day(0), day(0), day(2)), (sessions, today) => {
      const faultsIn = (arranged: Session[]) => [...idsIn(arranged, -40, 40), ...overloadsIn(arranged)];
      const [before, toClear] = [new Set(faultsIn(sessions)), idsIn(sessions, 0, 6)];
      const hintsLeft = (arranged: Session[]) => {
        const after = faultsIn(arranged);
        return after.every((id) => before.has(id)) ? after.filter((id) => toClear.has(id)).length : Infinity;
      };
      const openDays = weekDates(MONDAY).filter(
        (date) => date >= today && sessions.some((s) => s.date === date),
      );
      const movable = sessions.filter((s) => s.isPlanned && !s.isPinned && openDays.includes(s.date));
      const move = (arranged: Session[], id: string, to: string) =>
        arranged.map((session) => (session.id === id ? movedTo(session, to) : session));

      let best = { left: toClear.size, moves: 0 };
      const tryAll = (arranged: Session[], candidates: Session[], moves: number) => {
        const left = hintsLeft(arranged);
        if (left < best.left || (left === best.left && moves < best.moves)) best = { left, moves };
        if (moves === 3) return;
        candidates.forEach(({ id, date }, index) => {
          for (const to of openDays.filter((each) => each !== date)) {
            tryAll(move(arranged, id, to), candidates.slice(index + 1), moves + 1);
          }
        });
      };
      tryAll(sessions, movable, 0);

      const moves = tidy(sessions, today);
      for (const { id, to } of moves) {
        expect(movable.map((session) => session.id)).toContain(id);
        expect(openDays).toContain(to);
      }
      const tidied = moves.reduce((arranged, { id, to }) => move(arranged, id, to), sessions);
      expect({ left: hintsLeft(tidied), moves: moves.length }).toEqual(best);
    }),
    { numRuns: Number(process.env.RUNS ?? 300) },
  );
});
