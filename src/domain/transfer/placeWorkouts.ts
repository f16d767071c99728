import { sortBy, unique } from 'remeda';
import { addDays } from '../calendar';
import { upsert } from '../lists';
import type { Days, ExerciseLookup, IsoDate, Workout } from '../model';
import { workoutsOn } from '../workout/days';
import type { Candidate } from './candidates';
import { completePlan, planFor } from './completePlan';
import { isSameWorkout, merge, outlineOf, type Outline } from './duplicates';
import type { Reading, Source } from './imported';

/** No real day has more. It keeps a file that crowds one date from costing the square of its rows. */
const MOST_COMPARED_PER_DAY = 50;

/** A workout of the files that seems to be one that is there already. */
export interface Pairing {
  kind: 'duplicate' | 'plan';
  workout: Workout;
  source: Source;
  otherName: string;
  isJoined: boolean;
}

export interface Placement {
  /** Only the days that change. */
  days: Days;
  added: Workout[];
  /** Stored workouts that are completed or added to, as they are now. */
  replaced: Workout[];
  pairings: Pairing[];
  alreadyThere: number;
}

export interface Log {
  /** Every day in `datesAround` the candidates. */
  days: Days;
  /** The id of every stored workout. */
  ids: ReadonlySet<string>;
  exerciseOf: ExerciseLookup;
}

/** Another app may have put a workout on the other side of midnight. */
export function datesAround(candidates: readonly Candidate[]): IsoDate[] {
  const dates = unique(candidates.map(({ workout }) => workout.date));
  return unique(dates.flatMap((date) => [date, addDays(date, -1), addDays(date, 1)]));
}

/** Lays the candidates over the log, one by one. */
class Placer {
  readonly days: Record<IsoDate, Workout[]> = {};
  readonly added = new Map<string, Workout>();
  readonly replaced = new Map<string, Workout>();
  readonly pairings: Pairing[] = [];
  alreadyThere = 0;
  private readonly seenIds = new Set<string>();
  /** By a workout's id, the candidates that it is made of. */
  private readonly parts = new Map<string, Candidate[]>();
  private readonly outlines = new WeakMap<Workout, Outline>();

  constructor(
    private readonly log: Log,
    private readonly keptApart: ReadonlySet<string>,
  ) {}

  claim(stored: readonly Candidate[]): void {
    for (const candidate of stored) this.addPart(candidate.workout, candidate);
  }

  place(candidate: Candidate): void {
    const { workout } = candidate;
    if (this.log.ids.has(workout.id) || this.seenIds.has(workout.id)) {
      this.alreadyThere += 1;
      return;
    }
    this.seenIds.add(workout.id);
    if (workout.status === 'completed' && (this.joinDuplicate(candidate) || this.joinPlan(candidate))) return;
    (this.days[workout.date] ??= [...workoutsOn(this.log.days, workout.date)]).push(workout);
    this.added.set(workout.id, workout);
    this.parts.set(workout.id, [candidate]);
  }

  private joinDuplicate(candidate: Candidate): boolean {
    const { workout, origin } = candidate;
    const twin = this.twinOf(workout, origin);
    if (!twin) return false;
    // What the user logged here is never replaced; only another import's thinner record is.
    const isThinner = this.outline(twin).detail < this.outline(workout).detail;
    const isBareImport = this.added.has(twin.id) || (twin.importId && this.outline(twin).detail <= 1);
    const hasPlan = twin.entries.some(({ sets }) => sets.some((set) => set.planned));
    let merged = merge(twin, workout, isThinner && Boolean(isBareImport) && !hasPlan);
    const isUnnamed = this.added.has(twin.id) && !this.parts.get(twin.id)?.some((part) => part.isNamed);
    if (isUnnamed && candidate.isNamed) merged = { ...merged, name: workout.name };
    const startsAlike = twin.startedAt === workout.startedAt;
    if (merged === twin && twin.importId && startsAlike && !this.added.has(twin.id)) {
      this.alreadyThere += 1;
      this.addPart(twin, candidate);
      return true;
    }
    return this.offer('duplicate', candidate, twin, merged);
  }

  private joinPlan(candidate: Candidate): boolean {
    const { workout } = candidate;
    const stored = this.day(workout.date).filter(({ id }) => !this.added.has(id));
    const plan = planFor(workout, stored);
    return !!plan && this.offer('plan', candidate, plan, completePlan(plan, workout, this.log.exerciseOf));
  }

  private offer(kind: Pairing['kind'], candidate: Candidate, other: Workout, joined: Workout): boolean {
    const { workout, source } = candidate;
    const isJoined = !this.keptApart.has(workout.id);
    this.pairings.push({ kind, workout, source, otherName: other.name, isJoined });
    if (!isJoined) return false;
    this.addPart(other, candidate);
    if (joined === other) return true;
    this.days[other.date] = upsert(this.days[other.date] ?? workoutsOn(this.log.days, other.date), joined);
    if (this.added.has(other.id)) this.added.set(other.id, joined);
    else if (!this.replaced.has(other.id)) this.replaced.set(other.id, other);
    return true;
  }

  private twinOf(workout: Workout, origin: Reading): Workout | undefined {
    const { date } = workout;
    const nearby = [date, addDays(date, -1), addDays(date, 1)].flatMap((each) => this.day(each));
    return nearby.find(
      (other) =>
        other.status === 'completed' &&
        !this.parts.get(other.id)?.some((part) => part.origin === origin) &&
        isSameWorkout(this.outline(workout), this.outline(other), other.date === date),
    );
  }

  private addPart({ id }: Workout, candidate: Candidate): void {
    this.parts.set(id, [...(this.parts.get(id) ?? []), candidate]);
  }

  private day(date: IsoDate): readonly Workout[] {
    return (this.days[date] ?? workoutsOn(this.log.days, date)).slice(0, MOST_COMPARED_PER_DAY);
  }

  private outline(workout: Workout): Outline {
    const outline = this.outlines.get(workout) ?? outlineOf(workout, this.log.exerciseOf);
    this.outlines.set(workout, outline);
    return outline;
  }
}

export function placeWorkouts(
  candidates: readonly Candidate[],
  log: Log,
  keptApart: ReadonlySet<string>,
): Placement {
  const placer = new Placer(log, keptApart);
  // A stored workout that its own file still holds is no twin for that file's others.
  placer.claim(candidates.filter(({ workout }) => log.ids.has(workout.id)));
  for (const candidate of sortBy(candidates, ({ workout }) => workout.startedAt ?? workout.date)) {
    placer.place(candidate);
  }
  const { days, added, replaced, pairings, alreadyThere } = placer;
  return { days, added: [...added.values()], replaced: [...replaced.values()], pairings, alreadyThere };
}
