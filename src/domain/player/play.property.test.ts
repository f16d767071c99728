import fc from 'fast-check';
import { after, entryNamed, playRules as rules, START } from '@/testing/timedWork';
import { entrySchema, playerSchema, type Entry, type Group } from '../model';
import { stepsOf } from '../session/order';
import { allSets } from '../workout/entries';
import { pause, resume } from './clock';
import { cuesOf } from './cues';
import { firstPhase } from './phases';
import { catchUp, complete, skip, type Playing } from './play';

const exercise = fc.record({
  name: fc.constantFrom('Plank', 'Pigeon', 'Run', 'Squat'),
  restSec: fc.constantFrom(0, 15, 90),
  sets: fc.array(
    fc.oneof(
      { weight: 6, arbitrary: fc.record({ durationSec: fc.integer({ min: 0, max: 120 }) }) },
      fc.constant({ distanceM: 400 }),
      fc.constant({ reps: 10 }),
    ),
    { minLength: 1, maxLength: 3 },
  ),
});
const block = fc.record({
  kind: fc.constantFrom<(Group['kind'] | null)[]>(null, null, 'superset', 'circuit', 'emom', 'amrap'),
  exercises: fc.array(exercise, { minLength: 1, maxLength: 2 }),
});
const started = fc.array(block, { minLength: 1, maxLength: 3 }).map((blocks): Playing => {
  const entries: Entry[] = blocks.flatMap(({ kind, exercises }, b) =>
    exercises.map(({ name, sets, restSec }, e) =>
      entryNamed(name, sets, {
        id: `${b}.${e}`,
        restSec,
        group: kind ? { id: `group ${b}`, kind, seconds: 60 } : undefined,
      }),
    ),
  );
  return { player: firstPhase('workout', entries, stepsOf(entries)[0]!, START), entries };
});
const gap = fc.integer({ min: 0, max: 200_000 });

test('the result is the same however often the app was awake', () => {
  fc.assert(
    fc.property(started, fc.array(gap, { maxLength: 20 }), (playing, gaps) => {
      let [awake, now] = [playing, START];
      for (const ms of gaps) awake = catchUp(awake, (now += ms), rules);
      expect(awake).toEqual(catchUp(playing, now, rules));
    }),
  );
});

test('each change of phase has exactly one cue, which stays the same until it is due', () => {
  fc.assert(
    fc.property(started, (playing) => {
      const cues = cuesOf(playing.player!, playing.entries, rules);
      expect(new Set(cues.map((cue) => cue.id)).size).toBe(cues.length);
      let current = playing;
      cues.forEach((cue, index) => {
        expect(catchUp(current, cue.at - 1, rules)).toBe(current);
        current = catchUp(current, cue.at, rules);
        const left = current.player ? cuesOf(current.player, current.entries, rules) : [];
        expect(left).toEqual(cues.slice(index + 1));
      });
      expect(catchUp(current, after(1e6), rules)).toBe(current);
    }),
  );
});

test('no run of taps, skips and pauses loses a set, changes a logged one or stores a bad value', () => {
  const action = fc.constantFrom<(typeof complete)[]>(
    complete,
    skip,
    (player, entries, now) => ({ player: pause(player, now), entries }),
    (player, entries, now) => ({ player: resume(player, now), entries }),
  );
  fc.assert(
    fc.property(started, fc.array(fc.tuple(gap, action), { maxLength: 20 }), (playing, actions) => {
      let [current, now] = [playing, START];
      for (const [ms, act] of actions) {
        const logged = allSets(current.entries).filter((set) => set.done);
        current = catchUp(current, (now += ms), rules);
        if (current.player) current = act(current.player, current.entries, now, rules);
        expect(allSets(current.entries)).toEqual(expect.arrayContaining(logged));
        playerSchema.nullable().parse(current.player);
      }
      entrySchema.array().parse(current.entries);
      expect(allSets(current.entries).map((set) => set.id)).toEqual(
        allSets(playing.entries).map((set) => set.id),
      );
    }),
  );
});
