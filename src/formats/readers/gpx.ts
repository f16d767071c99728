import { sumBy } from 'remeda';
import type { ImportedSet, ImportedWorkout, Reading } from '@/domain/transfer/imported';
import { parseIsoMoment, secondsFrom, startOf, type Moment } from '../dates';
import type { Job } from '../job';
import { Refusal } from '../limits';
import { elementsAt, numberIn, parseRecording, textAt, type XmlElement } from '../xml';
import { activityEntry, climbOver, lap, meanHeartRate } from './activity';

const EARTH_RADIUS_M = 6_371_000;
/** Tracks further apart than a night are workouts of their own, and not legs of one. */
const LONGEST_BREAK_SEC = 8 * 3600;
const RADIANS = Math.PI / 180;

/** Strava's older files number their sports. */
const NUMBERED_SPORTS = new Map([
  ['1', 'Ride'],
  ['4', 'Hike'],
  ['9', 'Run'],
  ['10', 'Walk'],
]);

interface Point {
  lat: number;
  lon: number;
  time: Moment | null;
  altitude?: number;
  bpm?: number;
}

interface Track {
  name: string;
  notes: string;
  sport: string;
  segments: Point[][];
  start: Moment;
  end: Moment;
}

/** The tracks of one workout. */
type Legs = [Track, ...Track[]];

function pointOf(element: XmlElement): Point {
  return {
    lat: (numberIn(element.attributes.lat) ?? NaN) * RADIANS,
    lon: (numberIn(element.attributes.lon) ?? NaN) * RADIANS,
    time: parseIsoMoment(textAt(element, 'time')),
    altitude: numberIn(textAt(element, 'ele')),
    bpm: numberIn(
      textAt(element, 'extensions', 'trackpointextension', 'hr') || textAt(element, 'extensions', 'hr'),
    ),
  };
}

function metresBetween(from: Point, to: Point): number {
  const haversine =
    Math.sin((to.lat - from.lat) / 2) ** 2 +
    Math.cos(from.lat) * Math.cos(to.lat) * Math.sin((to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(Math.abs(haversine))));
}

/** The recording was paused between segments, so neither the way nor the time between them counts. */
function wholeTrack(segments: readonly Point[][]): ImportedSet {
  const distanceM = sumBy(segments, (points) => {
    // A receiver that has lost its fix writes 0, 0.
    const placed = points.filter(({ lat, lon }) => !Number.isNaN(lat + lon) && (lat !== 0 || lon !== 0));
    return sumBy(placed, (point, index) => metresBetween(placed[index - 1] ?? point, point));
  });
  const durationSec = sumBy(segments, (points) => {
    const first = points.find(({ time }) => time)?.time;
    const last = points.findLast(({ time }) => time)?.time;
    return first && last ? Math.abs(secondsFrom(first, last)) : 0;
  });
  return lap(distanceM, durationSec);
}

/** Null for a track with no times, which is a route to follow. */
function trackOf(element: XmlElement, segments: Point[][]): Track | null {
  const points = segments.flat();
  const [start, end] = [points.find(({ time }) => time)?.time, points.findLast(({ time }) => time)?.time];
  if (!start || !end) return null;
  const [name, notes, sport] = [textAt(element, 'name'), textAt(element, 'desc'), textAt(element, 'type')];
  return { name, notes, sport, segments, start, end };
}

function outingsOf(tracks: readonly Track[]): Legs[] {
  const outings: Legs[] = [];
  for (const [index, track] of tracks.entries()) {
    const previous = tracks[index - 1];
    const goesOn = previous && Math.abs(secondsFrom(previous.end, track.start)) <= LONGEST_BREAK_SEC;
    if (goesOn) outings.at(-1)?.push(track);
    else outings.push([track]);
  }
  return outings;
}

function workoutOf(legs: Legs, fileTitle: string): ImportedWorkout {
  const [{ name, notes, start }] = legs;
  const points = legs.flatMap(({ segments }) => segments.flat());
  const entries = legs.map(({ sport, segments }) =>
    activityEntry(NUMBERED_SPORTS.get(sport) ?? sport, [wholeTrack(segments)]),
  );
  return {
    name: name || fileTitle,
    start: startOf(start, 'utc'),
    durationSec: sumBy(entries, ({ sets }) => sets[0]?.durationSec ?? 0),
    notes,
    avgHeartRate: meanHeartRate(points),
    climbM: climbOver(points.map(({ altitude }) => altitude)),
    entries,
  };
}

export async function readGpx(
  fileName: string,
  text: string,
  job: Job,
): Promise<Pick<Reading, 'workouts' | 'leftOut'>> {
  const { root: gpx, pointsIn } = await parseRecording(text, { root: 'gpx', point: 'trkpt' }, pointOf, job);
  const tracks = elementsAt(gpx, 'trk').map((track) =>
    trackOf(track, elementsAt(track, 'trkseg').map(pointsIn)),
  );
  const outings = outingsOf(tracks.filter((track) => track !== null));
  if (outings.length === 0)
    throw new Refusal('This GPX file has no times: it is a planned route, not a workout.');
  return {
    workouts: outings.map((legs) => workoutOf(legs, textAt(gpx, 'metadata', 'name'))),
    leftOut: tracks.flatMap((track, index) =>
      track ? [] : { fileName, cause: `Track ${index + 1} has no times: it is a planned route.` },
    ),
  };
}
