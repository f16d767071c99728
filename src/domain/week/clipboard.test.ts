import fc from 'fast-check';
import { daysOf, entry, newId, workout } from '@/testing/workoutFixtures';
import { addDays, weekDates, weekdayOf } from '../calendar';
import { workoutStatusSchema } from '../model';
import { workoutsIn } from '../workout/days';
import { allSets } from '../workout/entries';
import { hasLogsApartFromPlan } from '../workout/workouts';
import { copyWeek, pasteWeek, workoutsInWeek, type PasteOptions } from './clipboard';

const NOW = '2027-01-05T18:00:00.000Z';
const NEXT_WEEK: PasteOptions = { firstDay: '2027-01-11', mode: 'append', basis: 'planned' };

const legs = workout('Legs', '2027-01-05', {
  status: 'completed',
  startedAt: NOW,
  finishedAt: NOW,
  notes: 'Belt on',
  effort: 8,
  entries: [
    entry(
      'squat',
      [{ reps: 4, weightKg: 105, done: true, doneAt: NOW, planned: { reps: 5, weightKg: 100 } }],
      {
        notes: 'Low bar',
      },
    ),
  ],
});
const sundayRun = workout('Run', '2027-01-10');
const clipboard = copyWeek(daysOf(legs, sundayRun, workout('Next week', '2027-01-11')), '2027-01-04');

test('a paste plans the same workouts on the same weekdays, with notes and nothing done', () => {
  const [copy, ...others] = workoutsIn(pasteWeek({}, clipboard, NEXT_WEEK, newId));
  expect(copy).toMatchObject({
    date: '2027-01-12',
    status: 'planned',
    startedAt: null,
    finishedAt: null,
    notes: 'Belt on',
    entries: [{ notes: 'Low bar', sets: [{ reps: 5, weightKg: 100, done: false, doneAt: null }] }],
  });
  expect(copy).not.toHaveProperty('effort');
  expect(others).toMatchObject([{ name: 'Run', date: '2027-01-17' }]);
});

test('"Use what I did" takes the log, and is offered only where it differs', () => {
  const [copy] = workoutsIn(pasteWeek({}, clipboard, { ...NEXT_WEEK, basis: 'done' }, newId));
  expect(copy?.entries[0]?.sets).toMatchObject([{ reps: 4, weightKg: 105, done: false }]);
  expect(hasLogsApartFromPlan([legs])).toBe(true);
  expect(hasLogsApartFromPlan([sundayRun])).toBe(false);
});

test('a Sunday stays a Sunday after the week has been set to start on it', () => {
  const pasted = pasteWeek({}, clipboard, { ...NEXT_WEEK, firstDay: '2027-01-17' }, newId);
  expect(workoutsIn(pasted).map(({ name, date }) => [name, date])).toEqual([
    ['Run', '2027-01-17'],
    ['Legs', '2027-01-19'],
  ]);
});

test('replace deletes only the planned workouts of the target week', () => {
  const existing = workoutStatusSchema.options.map((status) => workout(status, '2027-01-12', { status }));
  const days = daysOf(...existing, workout('Later', '2027-01-18'));
  const names = (mode: PasteOptions['mode']) =>
    workoutsIn(pasteWeek(days, clipboard, { ...NEXT_WEEK, mode }, newId)).map(({ name }) => name);
  expect(names('replace')).toEqual(['in_progress', 'completed', 'skipped', 'Legs', 'Run', 'Later']);
  expect(names('append')).toEqual(['planned', ...names('replace')]);
});

test('any week pasted into any week keeps its weekdays and shares no id with its source', () => {
  const firstDays = fc.integer({ min: 0, max: 800 }).map((days) => addDays('2026-01-01', days));
  fc.assert(
    fc.property(firstDays, firstDays, (from, firstDay) => {
      const source = weekDates(from).map((date) =>
        workout(String(weekdayOf(date)), date, { entries: [entry('run')] }),
      );
      const pasted = pasteWeek({}, copyWeek(daysOf(...source), from), { ...NEXT_WEEK, firstDay }, newId);
      const copies = workoutsInWeek(pasted, firstDay);
      expect(copies.map(({ name }) => Number(name))).toEqual(weekDates(firstDay).map(weekdayOf));
      const records = [...source, ...copies].flatMap((each) => [
        each,
        ...each.entries,
        ...allSets(each.entries),
      ]);
      expect(new Set(records.map(({ id }) => id)).size).toBe(42);
    }),
    { seed: 1 },
  );
});
