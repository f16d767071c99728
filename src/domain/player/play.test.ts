import { times } from 'remeda';
import { after, entryNamed, playRules as rules, START } from '@/testing/timedWork';
import { instantOf } from '../calendar';
import type { Entry, Group } from '../model';
import { stepsOf } from '../session/order';
import { allSets, mapSets } from '../workout/entries';
import { pause, resume, shownSeconds } from './clock';
import { cuesOf } from './cues';
import { describePlayer } from './describe';
import { firstPhase } from './phases';
import { catchUp, complete, skip, type Playing } from './play';
import { roundsDone, withRound } from './rounds';

const play = (...entries: Entry[]): Playing => ({
  player: firstPhase('workout', entries, stepsOf(entries)[0]!, START),
  entries,
});
const at = (seconds: number, playing: Playing) => catchUp(playing, after(seconds), rules);
const act = (action: typeof complete) => (seconds: number, playing: Playing) => {
  const { player, entries } = at(seconds, playing);
  return action(player!, entries, after(seconds), rules);
};
const tapAt = act(complete);
const skipAt = act(skip);
const log = ({ entries }: Playing) => allSets(entries).map((set) => set.done && set.durationSec);
function view({ player, entries }: Playing, clockSec = 0) {
  const described = describePlayer(player!, entries, rules, 'metric');
  return { ...described, notes: described?.notesAt(clockSec) };
}
const tickAt = (seconds: number, id: string, playing: Playing) =>
  at(seconds, {
    ...playing,
    entries: mapSets(playing.entries, (set) =>
      set.id === id ? { ...set, done: true, doneAt: instantOf(after(seconds)) } : set,
    ),
  });

const planks = entryNamed('Plank', [{ durationSec: 45 }, { durationSec: 30 }], { restSec: 20 });
const repeats = entryNamed(
  'Run',
  times(2, () => ({ distanceM: 800 })),
  { restSec: 90 },
);

describe('holds', () => {
  test('get ready, work and rest in turn, and are logged at the moment they ended', () => {
    expect(view(at(4, play(planks)))).toMatchObject({ title: 'Get ready', detail: 'Plank · 1 of 2 · 45 s' });
    expect(shownSeconds(at(5.2, play(planks)).player!, after(5.2))).toBe(45);
    expect(at(50, play(planks)).player).toMatchObject({ phase: 'rest', seconds: 20, setId: 'Plank 2' });

    const nextDay = at(86_400, play(planks));
    expect(nextDay.player).toBeNull();
    expect(log(nextDay)).toEqual([45, 30]);
    expect(allSets(nextDay.entries).map((set) => set.doneAt)).toEqual([after(50), after(100)].map(instantOf));
  });

  test('one that is given up early logs the time it was held', () => {
    expect(log(tapAt(36, play(planks)))).toEqual([31, false]);
  });

  test('a pause holds the clock and the cues for as long as it lasts', () => {
    const { player, entries } = at(15, play(planks));
    const paused = at(600, { player: pause(player!, after(15)), entries });
    expect(shownSeconds(paused.player!, after(600))).toBe(35);
    expect(cuesOf(paused.player!, entries, rules)).toEqual([]);

    const resumed = { player: resume(paused.player!, after(600)), entries };
    expect(log(at(634, resumed))).toEqual([false, false]);
    expect(log(at(635, resumed))).toEqual([45, false]);
  });

  test('skipping leaves the set unticked, with no rest after it', () => {
    const skipped = skipAt(10, play(planks));
    expect(skipped.player).toMatchObject({ phase: 'work', setId: 'Plank 2' });
    expect(log(at(40, skipped))).toEqual([false, 30]);
  });

  test('the player gives the rest before a lift, and then hands over', () => {
    const playing = play(planks, entryNamed('Squat', [{ reps: 5 }, { reps: 5 }]));
    expect(cuesOf(playing.player!, playing.entries, rules).map(({ title, body }) => [title, body])).toEqual([
      ['Plank', 'Go for 45 s'],
      ['Rest 20 s', 'Next set: Plank'],
      ['Plank', 'Go for 30 s'],
      ['Rest 20 s', 'Next set: Squat'],
      ['Rest over', 'Next set: Squat'],
    ]);
    expect(at(120, playing).player).toBeNull();
  });

  test('a circuit rests after each round only', () => {
    const group: Group = { id: 'g', kind: 'circuit' };
    const holds = times(2, () => ({ durationSec: 10 }));
    const { player, entries } = play(
      ...['Plank', 'Pigeon'].map((name) => entryNamed(name, holds, { group, restSec: 60 })),
    );
    expect(cuesOf(player!, entries, rules).map((cue) => cue.at)).toEqual([5, 15, 25, 85, 95, 105].map(after));
  });
});

describe('a stopwatch', () => {
  test('times a repeat until the tap, counts down the rest, and starts again', () => {
    expect(log(at(3600, play(repeats)))).toEqual([false, false]);
    const resting = tapAt(185.4, play(repeats));
    expect(view(resting, 90)).toMatchObject({ title: 'Rest', notes: ['Last 3:05'] });
    expect(cuesOf(resting.player!, resting.entries, rules)).toMatchObject([{ at: after(275.4) }]);
    expect(log(tapAt(455.4, resting))).toEqual([185, 180]);
  });

  test('is not cut short by the time planned for a distance', () => {
    expect(log(tapAt(1700, play(entryNamed('Run', [{ distanceM: 5000, durationSec: 1500 }]))))).toEqual([
      1700,
    ]);
  });

  test('takes the splits of a race, stations of reps included, and ignores a double tap', () => {
    let race = play(
      entryNamed('Run', [{ distanceM: 1000 }]),
      entryNamed('Row', [{ distanceM: 1000 }]),
      entryNamed('Wall Ball', [{ reps: 100 }]),
    );
    expect(view(race)).toMatchObject({ isSplit: true, notes: ['Next: Row'] });
    for (const seconds of [300, 300.3, 560]) race = tapAt(seconds, race);
    expect(view(race)).toMatchObject({ detail: '100 reps', notes: ['Last 4:20', 'Total 9:20'] });
    expect(log(tapAt(900, race))).toEqual([300, 260, 340]);
  });
});

describe('edits in the list', () => {
  test('a tick keeps the time shown, fills in a blank one, and starts the rest', () => {
    expect(log(tickAt(20, 'Plank 1', at(20, play(planks))))).toEqual([45, false]);
    const ticked = tickAt(190, 'Run 1', play(repeats));
    expect(log(ticked)).toEqual([190, false]);
    expect(ticked.player).toMatchObject({ phase: 'rest', startedAt: instantOf(after(190)) });
  });

  test('removing the set that is playing ends the player', () => {
    expect(at(10, { ...play(planks), entries: [repeats] }).player).toBeNull();
  });

  test('retyping the time of a running hold does not end it', () => {
    const playing = at(20, play(planks));
    const entries = mapSets(playing.entries, (set) => ({ ...set, durationSec: 1 }));
    expect(log(at(21, { ...playing, entries }))).toEqual([false, false]);
  });
});

describe('an EMOM', () => {
  const group: Group = { id: 'g', kind: 'emom', seconds: 60 };
  const emom = ['Swing', 'Burpee'].map((name) =>
    entryNamed(name, [{ reps: 10 }, { reps: 10 }], { group, restSec: 90 }),
  );

  test('starts a set each minute, with no rest between, and logs its reps', () => {
    const { player } = play(...emom);
    expect(cuesOf(player!, emom, rules).map(({ at, title }) => [at, title])).toEqual([
      [after(5), 'Swing'],
      [after(65), 'Burpee'],
      [after(125), 'Swing'],
      [after(185), 'Burpee'],
      [after(245), 'Time'],
    ]);
    expect(allSets(at(245, play(...emom)).entries)).toMatchObject(
      times(4, () => ({ done: true, reps: 10, durationSec: null })),
    );
  });

  test('keeps to the minute when a set is ticked early', () => {
    const ticked = tickAt(30, 'Swing 1', at(30, play(...emom)));
    expect(at(64, ticked).player?.setId).toBe('Swing 1');
    expect(at(65, ticked).player?.setId).toBe('Burpee 1');
  });
});

describe('an AMRAP', () => {
  const group: Group = { id: 'g', kind: 'amrap', seconds: 600 };
  const amrap = [
    entryNamed('Pull-Up', [{ reps: 5 }], { group }),
    entryNamed('Dip', [{ reps: 10 }], { group }),
  ];
  let count = 0;
  const round = (entries: Entry[], seconds: number) =>
    withRound(entries, 'g', instantOf(after(seconds)), () => `new ${++count}`);

  test('counts rounds into the sets, a double tap as one, until its time is up', () => {
    const playing = at(300, {
      ...at(5, play(...amrap)),
      entries: [90, 180, 180.3, 290].reduce(round, amrap),
    });
    expect(view(playing)).toMatchObject({ title: '3 rounds', detail: '5 Pull-Up · 10 Dip' });
    const over = at(605, playing);
    expect(over.player).toBeNull();
    expect(allSets(over.entries).map((set) => set.done && set.reps)).toEqual([5, 5, 5, 10, 10, 10]);
  });

  test('logs nothing that was not counted', () => {
    expect(at(605, play(...amrap))).toEqual({ player: null, entries: amrap });
  });

  test('a round that was begun in the list is not counted twice', () => {
    const { entries } = tickAt(20, 'Pull-Up 1', at(5, play(...amrap)));
    expect(roundsDone(entries, 'g')).toBe(0);
    expect(allSets(round(entries, 60)).map((set) => set.done)).toEqual([true, true]);
  });
});
