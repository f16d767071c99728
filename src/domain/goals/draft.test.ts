import { aGoal } from '@/testing/goalFixtures';
import { exerciseOf } from '@/testing/workoutFixtures';
import { toStored } from '../units';
import { draftOf, goalOf, newGoalDraft, problemsWithGoal, type GoalDraft } from './draft';

it('starts a goal with this month, or with this week if that is earlier', () => {
  expect(newGoalDraft('id', '2027-01-20', 1).startDate).toBe('2027-01-01');
  expect(newGoalDraft('id', '2027-01-02', 1).startDate).toBe('2026-12-28');
});

it('gives a target back as it was typed', () => {
  const goal = aGoal({ target: toStored(26.2, 'mi'), unit: 'mi' });
  expect(draftOf(goal).typedTarget).toBe(26.2);
  expect(goalOf(draftOf(goal))).toEqual(goal);
});

it.each<[Partial<GoalDraft>, object]>([
  [{}, {}],
  [
    { title: '  ', typedTarget: null },
    { title: 'Enter a title.', target: 'Enter a target.' },
  ],
  [{ title: ' OTHER ' }, { title: 'That name is already in use.' }],
  [{ typedTarget: 0 }, { target: 'Enter more than 0.' }],
  [{ metric: 'sessions_count', unit: 'sessions', typedTarget: 2.5 }, { target: 'Enter whole sessions.' }],
  [{ metric: 'max_weight', unit: 'lb', typedTarget: 2300 }, { target: 'Enter at most 1,000 kg (2,204 lb).' }],
  [
    { metric: 'best_time', unit: 'clock', typedTarget: 1500, typeId: null },
    { scope: expect.stringContaining('Choose the sport') },
  ],
  [{ endDate: '2026-12-31' }, { endDate: 'End on or after the start date.' }],
])('checks %j', (values, problems) => {
  const goals = [aGoal(), aGoal({ id: 'other', title: 'Other' })];
  expect(problemsWithGoal(goalOf({ ...draftOf(aGoal()), ...values }), goals, exerciseOf)).toEqual(problems);
});

it('does not take a half marathon in 1:45 for 105 seconds', () => {
  const goal = aGoal({
    metric: 'best_time',
    unit: 'clock',
    typeId: 'running',
    distanceM: 21_097.5,
    target: 105,
  });
  expect(problemsWithGoal(goal, [], exerciseOf).target).toBe(
    'That is too fast for the distance. For 1 h 45 min, type 1:45:00.',
  );
  expect(problemsWithGoal({ ...goal, target: 6300 }, [], exerciseOf)).toEqual({});
});

it.each(['max_weight', 'total_volume'] as const)('refuses %s on an assisted lift', (metric) => {
  const goal = aGoal({
    metric,
    unit: 'kg',
    target: 10,
    typeId: null,
    exerciseId: 'assisted-pull-up',
  });
  expect(problemsWithGoal(goal, [], exerciseOf).scope).toMatch(/assisted/);
});
