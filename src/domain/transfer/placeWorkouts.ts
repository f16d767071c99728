import { firstBy, partition, sortBy, unique } from 'remeda';
import { addDays } from '../calendar';
import { upsert } from '../lists';
import type { Days, ExerciseLookup, ImportRecord, ImportTrace, IsoDate, Workout } from '../model';
import { workoutsOn } from '../workout/days';
import { joinBestPairs } from './bestPairs';
import type { Candidate } from './candidates';
import { completePlan, misfitWithPlan } from './completePlan';
import { isLegOf, isSameWorkout, misfitWithLogged, outlineOf, type Outline } from './duplicates';
import type { Reading, Source } from './imported';
import { merge, withNotesOf, withoutLegs } from './merge';
import { createTracer, holdersOf, traceOf, type Traced } from './provenance';

const GYM_LOGS: readonly Source[] = ['Strong', 'Hevy', 'FitNotes', 'Hybrid Planner'];

/** No real day has more. It keeps a file that crowds one date from costing the square of its rows. */
const MOST_COMPARED_PER_DAY = 50;

/** A workout of the files that seems to be one that is there already. */
export interface Pairing {
  kind: 'duplicate' | 'plan';
  workout: Workout;
  source?: Source;
  otherName: string;
  isJoined: boolean;
}

export interface Placement {
  /** Only the days that change. */
  days: Days;
  added: Workout[];
  /** Stored workouts that are completed, added to or joined to another, as they are now. */
  replaced: Workout[];
  /** Only saving needs them, and they take a pass over every set. */
  traces(): ImportTrace[];
  pairings: Pairing[];
  alreadyThere: number;
}

export interface Log {
  /** Every day in `datesAround` the candidates. */
  days: Days;
  /** The id of every stored workout. */
  ids: readonly string[];
  imports: readonly ImportRecord[];
  exerciseOf: ExerciseLookup;
}

/** Another app may have put a workout on the other side of midnight. */
export function datesAround(candidates: readonly Candidate[]): IsoDate[] {
  const dates = unique(candidates.map(({ workout }) => workout.date));
  return unique(dates.flatMap((date) => [date, addDays(date, -1), addDays(date, 1)]));
}

/** One of the records that a workout is made of. A stored one has no origin. */
interface Part {
  id: string;
  origin?: Reading;
}

/** Lays the candidates over the log. */
class Placer {
  readonly days: Record<IsoDate, Workout[]> = {};
  readonly added = new Map<string, Workout>();
  readonly replaced = new Map<string, Workout>();
  readonly pairings: Pairing[] = [];
  alreadyThere = 0;
  /** By id, the workouts that the files made or were joined to. */
  private readonly touched = new Map<string, Traced>();
  private readonly parts = new Map<string, Part[]>();
  private readonly outlines = new WeakMap<Workout, Outline>();
  private readonly traceStored: (workout: Workout) => Traced;

  constructor(
    private readonly log: Log,
    private readonly keptApart: ReadonlySet<string>,
  ) {
    this.traceStored = createTracer(log.imports);
  }

  placeAll(candidates: readonly Candidate[]): void {
    const holders = holdersOf(this.log.ids, this.log.imports);
    const fresh = new Map<string, Candidate>();
    for (const candidate of sortBy(candidates, ({ workout }) => workout.startedAt ?? workout.date)) {
      const { id } = candidate.workout;
      const holder = holders.get(id);
      // A stored workout that its own file still holds is no twin for that file's others.
      if (holder) this.addParts(holder, [{ id, origin: candidate.origin }]);
      if (holder || fresh.has(id)) this.alreadyThere += 1;
      else fresh.set(id, candidate);
    }
    for (const candidate of fresh.values()) this.place(candidate);
    // With no clock to go by, the best fit is known only once all of a day's workouts are.
    for (const date of Object.keys(this.days)) {
      if (workoutsOn(this.log.days, date).length === 0) continue;
      this.joinLoggedByHand(date);
      this.completePlans(date);
    }
  }

  traces(): ImportTrace[] {
    return [...this.touched].map(([id, traced]) => {
      const joinedIds = this.partsOf(id).flatMap((part) => (part.id === id ? [] : part.id));
      return traceOf(traced, unique(joinedIds), this.replaced.get(id));
    });
  }

  private place({ workout, source, origin, isNamed }: Candidate): void {
    const setsFrom = GYM_LOGS.includes(source) ? 'gymLog' : 'watch';
    const incoming: Traced = { workout, setsFrom, isSummaryImported: true, isUnnamed: !isNamed };
    this.parts.set(workout.id, [{ id: workout.id, origin }]);
    if (workout.status === 'completed' && this.joinTwins(incoming)) return;
    (this.days[workout.date] ??= [...workoutsOn(this.log.days, workout.date)]).push(workout);
    this.added.set(workout.id, workout);
    this.touched.set(workout.id, incoming);
  }

  private joinTwins(incoming: Traced): boolean {
    const { workout } = incoming;
    const { exerciseOf } = this.log;
    const twins = this.twinsOf(incoming).map((twin) => this.traced(twin));
    const isOnlyRecorded = (twin: Traced): boolean => twin.setsFrom === 'watch' && twin.isSummaryImported;
    const kept = firstBy(
      twins,
      isOnlyRecorded,
      (twin) => !isOnlyRecorded(twin) && twin.workout.typeId !== workout.typeId,
    );
    if (!kept) return false;
    // Further legs vanish into the whole, but one that the user planned or typed stays, and is not counted twice.
    const [absorbed, staying] = partition(
      twins.filter((twin) => twin !== kept),
      isOnlyRecorded,
    );
    const merged = merge(kept, withoutLegs(incoming, staying, exerciseOf), exerciseOf);
    const twin = kept.workout;
    if (
      merged === kept &&
      twin.importId &&
      twin.startedAt === workout.startedAt &&
      !this.added.has(twin.id)
    ) {
      this.alreadyThere += 1;
      this.join(workout, twin, kept);
      return true;
    }
    const legs = merged.workout.entries === twin.entries ? [] : absorbed.map((leg) => leg.workout);
    if (!this.offer('duplicate', workout, twin, withNotesOf(legs, merged))) return false;
    for (const leg of legs) {
      this.keepOriginal(leg);
      this.dissolve(leg, twin.id);
    }
    return true;
  }

  /** The workout that this is another record of, or else the several that are its legs. */
  private twinsOf({ workout, setsFrom }: Traced): Workout[] {
    const { date } = workout;
    const nearby = [date, addDays(date, -1), addDays(date, 1)].flatMap((each) => this.day(each));
    const twins = nearby.filter(
      (other) =>
        other.status === 'completed' &&
        (!this.shareFile(workout, other) || (setsFrom === 'watch' && this.isFurtherLeg(workout, other))) &&
        isSameWorkout(this.outline(workout), this.outline(other), other.date === date),
    );
    const legs = twins.filter((twin) => isLegOf(this.outline(twin), this.outline(workout)));
    return legs.length === twins.length ? legs : twins.filter((twin) => !legs.includes(twin)).slice(0, 1);
  }

  /** An activity list has a row for each leg of what another file has whole. */
  private isFurtherLeg(leg: Workout, whole: Workout): boolean {
    const isJoined = this.partsOf(whole.id).some(({ id }) => id !== whole.id);
    return isJoined && isLegOf(this.outline(leg), this.outline(whole));
  }

  private joinLoggedByHand(date: IsoDate): void {
    const [added, stored] = this.addedAndStored(date);
    joinBestPairs(
      added,
      stored.filter((workout) => workout.status === 'completed' && this.traced(workout).isByHand),
      (done, own) =>
        this.shareFile(done, own) ? undefined : misfitWithLogged(this.outline(done), this.outline(own)),
      (done, own) =>
        this.offer('duplicate', done, own, merge(this.traced(own), this.traced(done), this.log.exerciseOf)),
    );
  }

  private completePlans(date: IsoDate): void {
    joinBestPairs(...this.addedAndStored(date), misfitWithPlan, (done, plan) =>
      this.offer('plan', done, plan, {
        workout: completePlan(plan, done, this.log.exerciseOf),
        setsFrom: this.traced(done).setsFrom,
        isSummaryImported: false,
      }),
    );
  }

  private offer(kind: Pairing['kind'], workout: Workout, other: Workout, joined: Traced): boolean {
    const isJoined = !this.keptApart.has(workout.id);
    const source = this.partsOf(workout.id)[0]?.origin?.source;
    this.pairings.push({ kind, workout, source, otherName: other.name, isJoined });
    if (isJoined) this.join(workout, other, joined);
    return isJoined;
  }

  private join(workout: Workout, other: Workout, joined: Traced): void {
    this.dissolve(workout, other.id);
    this.touched.set(other.id, joined);
    if (joined.workout === other) return;
    this.keepOriginal(other);
    this.days[other.date] = upsert(this.wholeDay(other.date), joined.workout);
    if (this.added.has(other.id)) this.added.set(other.id, joined.workout);
  }

  /** The workout is now only a part of another. */
  private dissolve({ id, date }: Workout, holderId: string): void {
    this.addParts(holderId, [...this.partsOf(id), { id }]);
    this.touched.delete(id);
    if (this.added.delete(id) || this.replaced.has(id)) {
      this.days[date] = this.wholeDay(date).filter((workout) => workout.id !== id);
    }
  }

  private keepOriginal(workout: Workout): void {
    if (!this.added.has(workout.id) && !this.replaced.has(workout.id)) this.replaced.set(workout.id, workout);
  }

  private shareFile(a: Workout, b: Workout): boolean {
    const others = this.partsOf(b.id);
    return this.partsOf(a.id).some(({ origin }) => origin && others.some((part) => part.origin === origin));
  }

  private partsOf(id: string): Part[] {
    return this.parts.get(id) ?? [];
  }

  private addParts(id: string, parts: readonly Part[]): void {
    this.parts.set(id, [...this.partsOf(id), ...parts]);
  }

  private traced(workout: Workout): Traced {
    return this.touched.get(workout.id) ?? this.traceStored(workout);
  }

  private addedAndStored(date: IsoDate): [Workout[], Workout[]] {
    const [added, stored] = partition(this.day(date), ({ id }) => this.added.has(id));
    return [added.filter(({ status }) => status === 'completed'), stored];
  }

  private wholeDay(date: IsoDate): readonly Workout[] {
    return this.days[date] ?? workoutsOn(this.log.days, date);
  }

  private day(date: IsoDate): readonly Workout[] {
    return this.wholeDay(date).slice(0, MOST_COMPARED_PER_DAY);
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
  placer.placeAll(candidates);
  const { days, added, replaced, pairings, alreadyThere } = placer;
  const traces = (): ImportTrace[] => placer.traces();
  return {
    days,
    added: [...added.values()],
    replaced: [...replaced.values()],
    traces,
    pairings,
    alreadyThere,
  };
}
