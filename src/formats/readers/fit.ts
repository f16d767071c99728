import FitParser, { type ParsedFit } from 'fit-file-parser';
import { sumBy } from 'remeda';
import type { ImportedWorkout, Start } from '@/domain/transfer/imported';
import { dateOnClock } from '@/domain/transfer/zone';
import { Cancelled, type Job } from '../job';
import { checkSize, FILE_LIMITS, Refusal } from '../limits';
import { meanHeartRate } from './activity';
import { entriesOf, type Session } from './fitEntries';
import { fitSummaries } from './fitSummaries';

const WIDEST_OFFSET_MS = 14 * 3_600_000;
/** Below 2^28 seconds from FIT's epoch, a time is how long the watch has been on. */
const FIRST_REAL_TIME_MS = Date.UTC(1989, 11, 31) + 2 ** 28 * 1000;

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
  const start = first?.start_time ?? file.laps?.[0]?.start_time ?? first?.timestamp;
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

async function decode(bytes: Uint8Array, job: Job): Promise<ParsedFit[]> {
  // `force` accepts a file with no checksum, and these have been checked.
  const parser = new FitParser({ force: true });
  try {
    return await Promise.all((await fitSummaries(bytes, job)).map((summary) => parser.parseAsync(summary)));
  } catch (error) {
    throw error instanceof Cancelled ? error : new Refusal('This FIT file is damaged or cut short.');
  }
}

export async function readFit(bytes: Uint8Array, job: Job): Promise<ImportedWorkout[]> {
  checkSize('This FIT file', bytes.length, FILE_LIMITS.fitBytes);
  const workouts = (await decode(bytes, job)).flatMap(workoutsOf);
  if (workouts.length === 0) {
    throw new Refusal(
      'This FIT file holds no recorded activity: it is a course, a plan or daily health data.',
    );
  }
  return workouts;
}
