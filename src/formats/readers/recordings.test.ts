import { aFile, fitFile, GPX, METRIC, read, TCX } from '@/testing/transferFixtures';
import { Cancelled } from '../job';
import { readFiles } from '../readFiles';

const START = '2026-06-07T23:30:00Z';

describe('FIT', () => {
  test('a multisport file is one workout with an entry for each leg, dated by its offset', async () => {
    const { workouts } = await read(
      fitFile(START, [
        { sport: 5, laps: [[750, 900]] },
        { sport: 3, laps: [[100, 60]] },
        {
          sport: 1,
          laps: [
            [2500, 600],
            [2500, 590],
          ],
        },
      ]),
    );
    expect(workouts).toMatchObject([
      { start: { date: '2026-06-08', utcMs: Date.parse(START) }, durationSec: 2150 },
    ]);
    expect(workouts[0]!.entries.map(({ name, sets }) => [name, sets.map((set) => set.durationSec)])).toEqual([
      ['Swimming', [900]],
      ['Transition', [60]],
      ['Running', [600, 590]],
    ]);
  });

  test('a local time of zero is no offset', async () => {
    const { workouts } = await read(fitFile(START, [{ sport: 2, laps: [[9000, 900]] }], null));
    expect(workouts[0]!.start).toEqual({ utcMs: Date.parse(START) });
  });

  test('a watch that wrote its uptime is dated by its local time', async () => {
    const hours = (Date.parse('2012-02-13T10:00:00Z') - Date.parse('1990-07-18T06:00:00Z')) / 3_600_000;
    const { totals } = await read(
      fitFile('1990-07-18T06:00:00Z', [{ sport: 1, laps: [[5000, 1500]] }], hours),
    );
    expect(totals.firstDate).toBe('2012-02-13');
  });

  test('counts active sets, and not rests', async () => {
    const { workouts, totals } = await read(
      fitFile(START, [{ sport: 10, laps: [[0, 900]], sets: [[5, 80, 0], null, [5, 80, 0], [10, 0, 65534]] }]),
    );
    expect(totals).toMatchObject({ sets: 3, volumeKg: 800 });
    expect(workouts[0]!.entries.map(({ name }) => name)).toEqual(['Bench press', 'Unnamed exercise']);
  });

  test('names an exercise by its variant, and marks one that the watch only guessed', async () => {
    const sets: [number, number, number | number[], number?][] = [
      [5, 100, 28, 6],
      [10, 150, 28, 0],
      [5, 20, 28, 9000],
      [10, 0, [22, 22, 65534]],
      [10, 0, [27, 28, 30]],
    ];
    const { workouts } = await read(fitFile(START, [{ sport: 10, laps: [[0, 900]], sets }]));
    expect(workouts[0]!.entries.map(({ name }) => name)).toEqual([
      'Barbell back squat',
      'Leg press',
      'Squat, variant 9000',
      'Push up',
      'Sit up (watch’s guess)',
    ]);
  });

  test.each([false, true])(
    'a long ride reads the same from its summary or its records',
    async (isUnfinished) => {
      const file = fitFile(START, [{ sport: 2, laps: [[90_000, 9000]], isRecorded: true, isUnfinished }]);
      expect((await read(file)).workouts).toMatchObject([
        {
          start: { utcMs: Date.parse(START) },
          entries: [{ sets: [{ distanceM: 90_000, durationSec: 9000 }] }],
        },
      ]);
      expect((await read(file.map((byte, at) => (at === 70_000 ? byte ^ 1 : byte)))).refusal).toMatch(
        /damaged/,
      );
    },
  );

  test('reads chained files, and refuses a changed byte or a file with no activity', async () => {
    const file = fitFile(START, [{ sport: 1, laps: [[5000, 1500]] }]);
    expect((await read(new Uint8Array([...file, ...fitFile(START, [])]))).totals.distanceM).toBe(5000);
    expect((await read(file.map((byte, at) => (at === 40 ? byte ^ 1 : byte)))).refusal).toMatch(/damaged/);
    expect((await read(fitFile(START, []))).refusal).toMatch(/no recorded activity/);
  });
});

describe('GPX', () => {
  test('sums within segments only', async () => {
    const { workouts, totals } = await read(GPX);
    expect(workouts).toMatchObject([
      { name: 'Hills & <more>', durationSec: 600, avgHeartRate: 145, climbM: 20, entries: [{ name: 'Run' }] },
    ]);
    expect(totals.distanceM).toBeCloseTo(2223.9, 1);
  });

  const TRACK = /<trk>[^]*<\/trk>/.exec(GPX)![0];
  const withTrack = (track: string) => read(GPX.replace('</gpx>', `${track}</gpx>`));

  test('tracks of different days are different workouts', async () => {
    const { totals } = await withTrack(TRACK.replace(/<time>\d{4}/g, '<time>2019'));
    expect([totals.workouts, totals.firstDate?.slice(0, 4)]).toEqual([2, '2019']);
  });

  test('a route beside the recording is left out, and says so', async () => {
    const { totals, leftOut } = await withTrack(TRACK.replace(/<time>.*?<\/time>/g, ''));
    expect(totals.distanceM).toBeCloseTo(2223.9, 1);
    expect(leftOut).toMatchObject([{ cause: 'Track 2 has no times: it is a planned route.' }]);
  });

  test('a lost fix is no journey to the equator', async () => {
    const { totals } = await read(GPX.replace('</trkseg>', '<trkpt lat="0" lon="0"/></trkseg>'));
    expect(totals.distanceM).toBeCloseTo(2223.9, 1);
  });

  test.each([
    [GPX.replace(/<time>.*?<\/time>/g, ''), /planned route/],
    [GPX.slice(0, -40), /cut short/],
    [GPX.replace('<trk>', '<script><trk>'), /cut short/],
    [GPX.replace('</ele>', '</time>'), /tags do not match/],
    [GPX.replace('</name>', '</title>'), /tags do not match/],
    [`<gpx>${'<a>'.repeat(100_000)}</gpx>`, /nested too deeply/],
  ])('refuses what is no whole recording, and says why (%#)', async (text, cause) => {
    expect((await read(text)).refusal).toMatch(cause);
  });
});

test('TCX: laps are sets, and a real offset gives the date', async () => {
  const { workouts, totals } = await read(TCX);
  expect(totals).toMatchObject({ distanceM: 14000, firstDate: '2026-12-24' });
  expect(workouts).toMatchObject([{ durationSec: 1800, avgHeartRate: 140, notes: 'Wind & rain' }]);
  expect(workouts[0]!.entries[0]!.sets).toHaveLength(2);
});

test.each([
  ['FIT', fitFile(START, [{ sport: 2, laps: [[200_000, 30_000]], isRecorded: true }])],
  ['GPX', GPX.replace(/<trkpt.*\n/, (point) => point.repeat(1000))],
  ['TCX', TCX.replace(/<Trackpoint>.*<\/Trackpoint>/, (point) => point.repeat(1000))],
])('one big %s file is read in steps, and can be cancelled halfway', async (_, content) => {
  const shares: number[] = [];
  async function step(done: number) {
    shares.push(done);
    if (done > 0.5) throw new Cancelled();
  }
  await expect(readFiles([aFile(content)], METRIC, { step })).rejects.toBeInstanceOf(Cancelled);
  expect(new Set(shares).size).toBeGreaterThan(4);
  expect(shares.at(-1)).toBeLessThan(0.7);
});
