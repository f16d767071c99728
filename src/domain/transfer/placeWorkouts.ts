import { partition, sortBy } from 'remeda';
import type { Days, ExerciseLookup, ImportRecord, IsoDate, Workout } from '../model';
import type { WorkoutLine } from '../summary/lines';
import { sortArrivals } from './arrivals';
import { assemble, withSteps } from './assemble';
import { joinBestPairs } from './bestPairs';
import { Board, datesAround } from './Board';
import type { Candidate } from './candidates';
import { misfitWithPlan } from './completePlan';
import type { Source } from './imported';
import { joinTwins } from './joinTwins';
import type { Assembly, FileRecord } from './steps';
import { Twins } from './Twins';

/** A workout of the files that seems to be one that is there already. */
export interface Pairing {
  kind: 'duplicate' | 'plan';
  workout: Workout;
  source?: Source;
  otherName: string;
  isJoined: boolean;
}

export interface Placement extends Pick<ImportRecord, 'held' | 'changeCount'> {
  added: Workout[];
  pairings: Pairing[];
  alreadyThere: number;
  /** The days that change. Only saving needs them, and they take a pass over every set. */
  daysToStore: () => Days;
}

export interface Log {
  /** The `datesAround` every candidate. */
  days: Days;
  /** Of every stored workout. */
  lines: readonly WorkoutLine[];
  imports: readonly ImportRecord[];
  exerciseOf: ExerciseLookup;
}

type Misfit = (arrival: Assembly, stored: Assembly) => number | undefined;

/** Lays the files' workouts over the log: each joins its twin, completes a plan or is added. */
export function placeWorkouts(
  candidates: readonly Candidate[],
  { days, lines, imports, exerciseOf }: Log,
  keptApart: ReadonlySet<string>,
): Placement {
  const { fresh, held, files } = sortArrivals(candidates, lines, imports);
  const board = new Board(days, exerciseOf);
  const twins = new Twins(files, exerciseOf);
  const pairings: Pairing[] = [];
  let alreadyThere = candidates.length - fresh.length;

  /** Lists the pair in the preview, and tells whether the user lets it be joined. */
  function offer(kind: Pairing['kind'], { workout }: Assembly, other: Assembly): boolean {
    const isJoined = !keptApart.has(workout.id);
    const [file] = files.get(workout.id) ?? [];
    pairings.push({ kind, workout, source: file?.source, otherName: other.workout.name, isJoined });
    return isJoined;
  }

  function place(record: FileRecord): void {
    const { date, startedAt } = record.workout;
    const arrival = assemble([record], exerciseOf);
    const nearby = datesAround(date).flatMap((each) => board.on(each));
    const join = joinTwins(record, twins.of(arrival, nearby), exerciseOf);
    if (!join) return board.add(arrival);

    const { host, joined, absorbed } = join;
    // Such as a workout that was renamed in the other app between two exports.
    const isRepeat =
      joined.workout === host.workout && host.workout.origin && host.workout.startedAt === startedAt;
    if (isRepeat) alreadyThere += 1;
    else if (!offer('duplicate', arrival, host)) return board.add(arrival);
    board.replace(host, joined);
    for (const leg of absorbed) board.remove(leg);
  }

  function joinBestFits(date: IsoDate, kind: Pairing['kind'], misfit: Misfit): void {
    joinBestPairs(...partition(board.on(date), (each) => board.isNew(each)), misfit, (arrival, stored) => {
      if (!offer(kind, arrival, stored)) return false;
      board.remove(arrival);
      board.replace(stored, withSteps(stored, arrival.steps, exerciseOf));
      return true;
    });
  }

  sortBy(fresh, ({ workout }) => workout.startedAt ?? workout.date).forEach(place);
  // With no clock to go by, the best fit is known only once all of a day's workouts are.
  for (const date of board.changedDates) {
    joinBestFits(date, 'duplicate', (arrival, stored) => twins.misfitWithLogged(arrival, stored));
    joinBestFits(date, 'plan', (arrival, stored) => misfitWithPlan(arrival.workout, stored.workout));
  }

  const added = board.added();
  const changeCount = added.length + board.alteredCount();
  return { added, changeCount, held, pairings, alreadyThere, daysToStore: () => board.daysToStore() };
}
