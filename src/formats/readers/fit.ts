import FitParser, { type ParsedFit } from 'fit-file-parser';
import { sumBy } from 'remeda';
import type { ImportedWorkout, Start } from '@/domain/transfer/imported';
import { dateOnClock } from '@/domain/transfer/zone';
import { checkSize, FILE_LIMITS, Refusal } from '../limits';
import { meanHeartRate } from './activity';
import { entriesOf, type Session } from './fitEntries';

const WIDEST_OFFSET_MS = 14 * 3_600_000;
/** Below 2^28 seconds from FIT's epoch, a time is how long the watch has been on. */
const FIRST_REAL_TIME_MS = Date.UTC(1989, 11, 31) + 2 ** 28 * 1000;

export function isFit(bytes: Uint8Array): boolean {
  return (bytes[0] === 12 || bytes[0] === 14) && String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';
}

function startOf(file: ParsedFit, startMs: number): Start {
  const [activity] = file.messages?.activity ?? [];
  const localMs = activity?.local_timestamp?.getTime() ?? NaN;
  const offsetMs = localMs - (activity?.timestamp?.getTime() ?? NaN);
  if (startMs < FIRST_REAL_TIME_MS && localMs >= FIRST_REAL_TIME_MS && offsetMs) {
    return { wallMs: startMs + offsetMs };
  }
  const hasOffset = Math.abs(offsetMs) <= WIDEST_OFFSET_MS;
  return hasOffset ? { date: dateOnClock(startMs + offsetMs), utcMs: startMs } : { utcMs: startMs };
}

/** A watch that died before it wrote its summary has still left the records. */
function sessionsOf({ sessions = [], records = [], sports }: ParsedFit): Session[] {
  const first = records[0]?.timestamp;
  const last = records.at(-1)?.timestamp;
  if (sessions.length > 0 || !first || !last) return sessions;
  return [
    {
      sport: sports?.[0]?.sport,
      start_time: first,
      total_timer_time: (last.getTime() - first.getTime()) / 1000,
      total_distance: records.findLast(({ distance }) => distance)?.distance,
    },
  ];
}

function workoutsOf(file: ParsedFit): ImportedWorkout[] {
  const sessions = sessionsOf(file);
  const [first] = sessions;
  const start = first?.start_time ?? file.records?.[0]?.timestamp ?? first?.timestamp;
  const kind = file.messages?.file_id?.[0]?.type ?? 'activity';
  if (!first || !start || kind !== 'activity') return [];
  const legs = sessions.map((session) => ({
    bpm: session.avg_heart_rate,
    seconds: session.total_timer_time ?? session.total_elapsed_time,
  }));
  return [
    {
      name: file.messages?.workout?.[0]?.wkt_name ?? '',
      start: startOf(file, start.getTime()),
      durationSec: sumBy(legs, ({ seconds }) => seconds ?? 0),
      notes: '',
      // Stored as ten times the rating.
      effort: first.workout_rpe ? first.workout_rpe / 10 : undefined,
      avgHeartRate: meanHeartRate(legs),
      climbM: sumBy(sessions, (session) => session.total_ascent ?? 0) || undefined,
      entries: entriesOf(file, sessions),
    },
  ];
}

export async function readFit(bytes: Uint8Array): Promise<ImportedWorkout[]> {
  checkSize('This FIT file', bytes.length, FILE_LIMITS.fitBytes);
  // Without `force: false`, checksums go unchecked.
  const files = await new FitParser({ force: false })
    .parseFilesAsync(new Uint8Array(bytes).buffer)
    .catch(() => {
      throw new Refusal('This FIT file is damaged or cut short.');
    });
  const workouts = files.flatMap(workoutsOf);
  if (workouts.length === 0) {
    throw new Refusal(
      'This FIT file holds no recorded activity: it is a course, a plan or daily health data.',
    );
  }
  return workouts;
}
