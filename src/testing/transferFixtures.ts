import { FitBaseType, FitEncoder } from 'fit-file-parser';
import type { Answers } from '@/domain/transfer/imported';
import { totalsIn } from '@/domain/transfer/totals';
import { zoneNamed } from '@/domain/transfer/zone';
import { Cancelled, type Job } from '@/formats/job';
import { readFiles } from '@/formats/readFiles';
import type { PickedFile } from '@/platform/fileTypes';

export const METRIC: Answers = {
  weight: 'kg',
  distance: 'km',
  pool: 'm',
  dateOrder: 'dayFirst',
  encoding: 'windows-1252',
};

/** Never waits, so it also runs on a fake clock. */
export const atOnce: Job = { step: async () => undefined };

/** The user taps Cancel once this share is done. */
export function cancelledPast(share: number): Job {
  return { step: (done) => (done > share ? Promise.reject(new Cancelled()) : Promise.resolve()) };
}

export function aFile(content: string | Uint8Array, name = 'export'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, read: async () => bytes };
}

export async function read(content: string | Uint8Array, answers: Partial<Answers> = {}) {
  const { readings, refused } = await readFiles([aFile(content)], { ...METRIC, ...answers }, atOnce);
  const workouts = readings.flatMap((reading) => reading.workouts);
  const totals = totalsIn(readings, zoneNamed('UTC'));
  return { ...readings[0]!, readings, workouts, totals, refused, refusal: refused[0]?.cause };
}

export const STRONG = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE
2026-12-14 18:00:05,"Legs, heavy",1h 5min,"Squat (Barbell)",W,60,8,0,0,"Belt on\\nlow bar","Slept well",
2026-12-14 18:00:05,"Legs, heavy",1h 5min,"Squat (Barbell)",1,102.5,5.0,0,0,,,8.5
2026-12-14 18:00:05,"Legs, heavy",1h 5min,"Squat (Barbell)",Rest Timer,0,0,0,150,,,
2026-12-14 18:00:05,"Legs, heavy",1h 5min,"Pont très lent",1,20,10,0,0,,,
2026-12-16 07:10:00,Cardio,31min,Running,1,0,0,5.2,1680,,,
`;

export const HEVY = `"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","weight_lbs","reps","distance_km","duration_seconds","rpe"
"Push","21 Dec 2026, 17:30","21 Dec 2026, 18:20","","Bench Press (Barbell)",0,"",0,"warmup",95,10,,0,
"Push","21 Dec 2026, 17:30","21 Dec 2026, 18:20","","Bench Press (Barbell)",0,"",1,"failure",225,3,,0,10
"Push","21 Dec 2026, 17:30","21 Dec 2026, 18:20","","Pull Up",0,"",0,"normal",,8,,,
`;

export const FIT_NOTES = `Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment
2026-12-14,Barbell Squat,Legs,100.0,kgs,5,,,,
2026-12-14,Cycling,Cardio,,,,8.0,km,0:20:00,Easy
`;

export const STRAVA = `Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Filename,Elapsed Time,Moving Time,Distance,Max Speed,Average Speed,Elevation Gain,Average Heart Rate
9100000001,"Dec 18, 2026, 11:30:00 PM",Night run,Run,Icy,3300,10.02,activities/1.fit.gz,3300.0,3000.0,10020.5,4.1,3.3,84.0,151.0
9100000002,"Dec 21, 2026, 4:31:00 PM",Gym,Weight Training,,2900,0,,2900.0,2900.0,0.0,,,,118.0
`;

export const GARMIN = `Activity Type,Date,Favorite,Title,Distance,Calories,Time,Avg HR,Max HR,Total Ascent
Running,2026-12-19 00:30:00,false,"Town","10.02","1,020","00:50:00","151","170","1,084"
Pool Swimming,2026-12-20 08:00:00,false,"Pool","1,500","300","00:32:10.5","--","--","--"
`;

export const GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx xmlns:t="urn:track"><metadata><link href="x"><text>App</text></link></metadata>
<trk><name><![CDATA[Hills & <more>]]></name><type>9</type>
<trkseg>
<trkpt lat="50.00" lon="8"><ele>100</ele><time>2026-12-22T23:50:00Z</time><extensions><t:TrackPointExtension><t:hr>140</t:hr></t:TrackPointExtension></extensions></trkpt>
<trkpt lat="50.01" lon="8"><ele>120</ele><time>2026-12-22T23:55:00.250Z</time><extensions><t:TrackPointExtension><t:hr>150</t:hr></t:TrackPointExtension></extensions></trkpt>
</trkseg><trkseg>
<trkpt lat="51.00" lon="8"><ele>121</ele><time>2026-12-23T01:00:00Z</time></trkpt>
<trkpt lat="51.01" lon="8"><ele>119</ele><time>2026-12-23T01:05:00Z</time></trkpt>
</trkseg></trk></gpx>`;

export const TCX = `<?xml version="1.0"?><TrainingCenterDatabase><Activities><Activity Sport="Biking">
<Id>2026-12-24T00:15:00+02:00</Id>
<Lap><TotalTimeSeconds>600</TotalTimeSeconds><DistanceMeters>5000</DistanceMeters><AverageHeartRateBpm><Value>120</Value></AverageHeartRateBpm>
<Track><Trackpoint><DistanceMeters>4999</DistanceMeters></Trackpoint></Track></Lap>
<Lap><TotalTimeSeconds>1200</TotalTimeSeconds><DistanceMeters>9000</DistanceMeters><AverageHeartRateBpm><Value>150</Value></AverageHeartRateBpm></Lap>
<Notes>Wind &amp; rain</Notes></Activity></Activities></TrainingCenterDatabase>`;

interface FitLeg {
  /** FIT's number: 1 is running, 2 cycling, 3 a transition, 5 swimming and 10 training. */
  sport: number;
  /** Metres and seconds. */
  laps: [number, number][];
  /** Reps, kilograms, and FIT's exercise category and variant, or the watch's three guesses at them; null is a rest. */
  sets?: ([number, number, number | number[], number?] | null)[];
  /** Writes a record for each second. */
  isRecorded?: boolean;
  /** The watch died before the summary. */
  isUnfinished?: boolean;
}

export function fitFile(start: string, legs: FitLeg[], offsetHours: number | null = 1): Uint8Array {
  const field = (size: number, baseType: FitBaseType) => (number: number, value: number) => ({
    number,
    size,
    baseType,
    value,
  });
  const [choice, short, long] = [
    field(1, FitBaseType.Enum),
    field(2, FitBaseType.Uint16),
    field(4, FitBaseType.Uint32),
  ];
  const file = new FitEncoder().writeMessage(0, [choice(0, 4)]);
  let now = FitEncoder.toFitTimestamp(new Date(start));
  for (const { sport, laps, sets = [], isRecorded, isUnfinished } of legs) {
    const from = now;
    for (const set of sets) {
      const [reps, kg, category, variant = 65535] = set ?? [0, 0, 65534];
      const guesses = new Uint8Array(Uint16Array.from([category].flat()).buffer);
      file.writeMessage(225, [
        long(6, from),
        short(3, reps),
        short(4, kg * 16),
        { ...short(7, 0), size: guesses.length, value: guesses },
        short(8, variant),
        choice(5, set ? 1 : 0),
      ]);
    }
    for (const [metres, seconds] of laps) {
      file.writeMessage(19, [long(2, now), long(8, seconds * 1000), long(9, metres * 100)]);
      now += seconds;
    }
    const metres = laps.reduce((sum, [each]) => sum + each, 0);
    for (let at = from; isRecorded && at <= now; at++) {
      file.writeMessage(20, [
        long(253, at),
        long(5, Math.round((metres * 100 * (at - from)) / (now - from))),
      ]);
    }
    if (isUnfinished) continue;
    file.writeMessage(18, [
      long(2, from),
      choice(5, sport),
      long(8, (now - from) * 1000),
      long(9, metres * 100),
    ]);
  }
  return file
    .writeMessage(34, [long(253, now), long(5, offsetHours === null ? 0 : now + offsetHours * 3600)])
    .close();
}

export const NIGHT_RUN = fitFile('2026-12-18T23:30:00Z', [
  {
    sport: 1,
    laps: [
      [5000, 1500],
      [5020, 1500],
    ],
  },
]);

/** Garmin Connect's list for 19 December 2026. */
export function garminList(...rows: [sport: string, start: string, km: number, time: string][]): string {
  const lines = rows.map(
    ([sport, start, km, time]) =>
      `${sport},2026-12-19 ${start}:00,false,${sport},${km.toFixed(2)},1,${time},140`,
  );
  return ['Activity Type,Date,Favorite,Title,Distance,Calories,Time,Avg HR', ...lines].join('\n');
}

/** An hour in Strong from 9:00 on 19 December 2026. A row is "exercise,set,kg,reps,km,seconds". */
export function strongLog(...rows: string[]): string {
  const header = 'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds';
  return [header, ...rows.map((row) => `2026-12-19 09:00:10,Legs,1h,${row}`)].join('\n');
}

export const SQUATS = ['Squat (Barbell),1,100,5,0,0', 'Squat (Barbell),2,100,5,0,0'];
export const GYM_VISIT = garminList(['Strength Training', '09:00', 0, '00:50:00']);

export const DUATHLON = fitFile('2026-12-19T08:00:00Z', [
  { sport: 1, laps: [[5000, 1200]] },
  { sport: 2, laps: [[20_000, 2400]] },
  { sport: 1, laps: [[2500, 600]] },
]);
export const DUATHLON_LEGS = garminList(
  ['Running', '09:00', 5, '00:20:00'],
  ['Cycling', '09:20', 20, '00:40:00'],
  ['Running', '10:00', 2.5, '00:10:00'],
);
