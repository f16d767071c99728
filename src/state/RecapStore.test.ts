import { logAsDone } from '@/domain/workout/status';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { openTestApp } from '@/testing/testApp';

const squats = (weightKg: number) => [anEntry('squat', [{ weightKg, reps: 5 }])];

async function finished() {
  const app = await openTestApp();
  const workout = aWorkout('2027-01-06', squats(105));
  await app.workouts.add([aCompletedWorkout('2027-01-04', squats(100)), workout]);
  app.session.start(workout.id);
  app.recap.finish(workout.id, { tickRest: true });
  return { app, id: workout.id };
}

test('@faults a second Finish keeps the summary, with the bests from before the workout', async () => {
  const { app, id } = await finished();
  app.recap.finish(id, { tickRest: true });
  expect(app.recap.shown?.workout.id).toBe(id);
  expect(app.recap.shown?.bestsBefore.squat?.bests.heaviestKg?.value).toBe(100);
});

test('the summary goes when its workout is reopened', async () => {
  const { app, id } = await finished();
  app.session.start(id);
  expect(app.recap.shown).toBeNull();
});

test('effort is saved at the tap, and can be taken back', async () => {
  const { app, id } = await finished();
  app.recap.rate(id, 7);
  const reopened = await app.restart();
  expect(reopened.workouts.get(id)?.effort).toBe(7);
  reopened.recap.rate(id, null);
  expect(reopened.workouts.get(id)).not.toHaveProperty('effort');
});

test('logging keeps the slot, or moves the workout to the day it was done, and is undone as one', async () => {
  const app = await openTestApp();
  const [first, second] = [aWorkout('2027-01-05', squats(100)), aWorkout('2027-01-05', squats(60))];
  await app.workouts.add([first, second]);
  const statusesOn = (date: string) => app.db.day(date)?.map(({ status }) => status);

  await app.recap.log(logAsDone(first, app.clock.now()));
  expect(statusesOn('2027-01-05')).toEqual(['completed', 'planned']);

  const commit = await app.recap.log({ ...logAsDone(second, app.clock.now()), date: '2026-11-30' });
  expect([statusesOn('2027-01-05'), statusesOn('2026-11-30')]).toEqual([['completed'], ['completed']]);

  app.db.undo(commit);
  expect([statusesOn('2027-01-05'), statusesOn('2026-11-30')]).toEqual([['completed', 'planned'], []]);
  expect(app.recap.shown).toBeNull();
});
