import { sumBy } from 'remeda';
import type { ImportedSet, ImportedWorkout } from '@/domain/transfer/imported';
import { parseIsoMoment, secondsFrom, startOf, type Moment } from '../dates';
import type { Job } from '../job';
import { Refusal } from '../limits';
import { elementsAt, numberIn, parseRecording, textAt, type XmlElement } from '../xml';
import { activityEntry, climbOver, lap, meanHeartRate } from './activity';

const EARTH_RADIUS_M = 6_371_000;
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
    const placed = points.filter(({ lat, lon }) => !Number.isNaN(lat + lon));
    return sumBy(placed, (point, index) => metresBetween(placed[index - 1] ?? point, point));
  });
  const durationSec = sumBy(segments, (points) => {
    const first = points.find(({ time }) => time)?.time;
    const last = points.findLast(({ time }) => time)?.time;
    return first && last ? Math.abs(secondsFrom(first, last)) : 0;
  });
  return lap(distanceM, durationSec);
}

export async function readGpx(text: string, job: Job): Promise<ImportedWorkout[]> {
  const { root: gpx, pointsIn } = await parseRecording(text, { root: 'gpx', point: 'trkpt' }, pointOf, job);
  const tracks = elementsAt(gpx, 'trk')
    .map((track) => ({
      name: textAt(track, 'name'),
      notes: textAt(track, 'desc'),
      sport: textAt(track, 'type'),
      segments: elementsAt(track, 'trkseg').map(pointsIn),
    }))
    .filter(({ segments }) => segments.some((points) => points.length > 0));
  const points = tracks.flatMap(({ segments }) => segments.flat());
  const start = points.find(({ time }) => time)?.time;
  if (!start) throw new Refusal('This GPX file has no times: it is a planned route, not a workout.');
  const entries = tracks.map(({ sport, segments }) =>
    activityEntry(NUMBERED_SPORTS.get(sport) ?? sport, [wholeTrack(segments)]),
  );
  return [
    {
      name: tracks[0]?.name || textAt(gpx, 'metadata', 'name'),
      start: startOf(start, 'utc'),
      durationSec: sumBy(entries, ({ sets }) => sets[0]?.durationSec ?? 0),
      notes: tracks[0]?.notes ?? '',
      avgHeartRate: meanHeartRate(points),
      climbM: climbOver(points.map(({ altitude }) => altitude)),
      entries,
    },
  ];
}
