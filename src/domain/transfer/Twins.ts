import { firstBy, partition } from 'remeda';
import { secondsBetween } from '../calendar';
import type { ExerciseLookup, Workout } from '../model';
import type { Arrivals } from './arrivals';
import {
  isLegOf,
  isSameWorkout,
  misfitWithLogged,
  outlineOf,
  overlapOf,
  shareSportDone,
  type Outline,
  type Outlined,
} from './duplicates';
import { isEdit, isRecord, type Assembly, type FileRecord, type Step } from './steps';

const timedRecordsOf = ({ steps }: Assembly): FileRecord[] =>
  steps.filter(isRecord).filter(({ workout }) => workout.startedAt);

/** It is completed, or was and has been reopened. */
const wasFinished = ({ status, finishedAt }: Workout): boolean =>
  status === 'completed' || (status === 'in_progress' && finishedAt !== null);

/** An only record is stored as its workout, whose duration shrinks when a leg is moved out. Its end does not. */
function asRecorded({ workout, kind }: FileRecord): Outlined {
  const { startedAt, finishedAt } = workout;
  const durationSec = startedAt && finishedAt && secondsBetween(startedAt, finishedAt);
  const hasShrunk = durationSec && durationSec > (workout.durationSec ?? 0);
  return { workout: hasShrunk ? { ...workout, durationSec } : workout, setsFrom: kind };
}

/** Finds the workouts that an arrival is another record of. */
export class Twins {
  private readonly outlines = new WeakMap<Workout, Outline>();

  constructor(
    private readonly files: Arrivals['files'],
    private readonly exerciseOf: ExerciseLookup,
  ) {}

  /** The nearest workout that is the same, and those that are legs of the arrival which that one lacks. */
  of(arrival: Assembly, nearby: readonly Assembly[]): Assembly[] {
    const twins = nearby.filter((other) => this.mayJoin(arrival, other) && this.isSame(arrival, other));
    const [legs, wholes] = partition(twins, (twin) => isLegOf(this.outline(twin), this.outline(arrival)));
    const nearest = firstBy(wholes, [(whole) => this.overlap(arrival, whole), 'desc']);
    if (!nearest) return legs;
    return [nearest, ...legs.filter((leg) => !shareSportDone(this.outline(leg), this.outline(nearest)))];
  }

  /** What the user logged has no start to go by, or only when they tapped Start, until a file gives it one. */
  misfitWithLogged(arrival: Assembly, other: Assembly): number | undefined {
    const isByHand = other.steps[0]?.kind === 'own' && timedRecordsOf(other).length === 0;
    if (!isByHand || !this.mayJoin(arrival, other)) return undefined;
    return misfitWithLogged(this.outline(arrival), this.outline(other));
  }

  /** Two workouts of one file are not one, but several rows of an activity list may be what another file has whole. */
  private mayJoin(arrival: Assembly, other: Assembly): boolean {
    if (!wasFinished(arrival.workout) || !wasFinished(other.workout)) return false;
    const isFromElsewhere = (step: Step): boolean => !arrival.steps.some((own) => this.shareFile(own, step));
    // An edit may bear the id of a record that was removed and now comes again.
    const sources = other.steps.filter((step) => !isEdit(step));
    if (sources.every(isFromElsewhere)) return true;
    return arrival.setsFrom === 'watch' && sources.some(isFromElsewhere) && this.overlap(arrival, other) > 0;
  }

  private overlap(arrival: Assembly, other: Assembly): number {
    return Math.max(...this.outlinesOf(other).map((each) => overlapOf(this.outline(arrival), each)));
  }

  private shareFile(a: Step, b: Step): boolean {
    const others = this.files.get(b.workout.id);
    return [...(this.files.get(a.workout.id) ?? [])].some((file) => others?.has(file));
  }

  private isSame(arrival: Assembly, other: Assembly): boolean {
    return this.outlinesOf(other).some((each) => isSameWorkout(this.outline(arrival), each));
  }

  /** A workout is also known by its records' times, which its own may differ from. */
  private outlinesOf(assembly: Assembly): Outline[] {
    return [assembly, ...timedRecordsOf(assembly).map(asRecorded)].map((each) => this.outline(each));
  }

  private outline(subject: Outlined): Outline {
    const outline = this.outlines.get(subject.workout) ?? outlineOf(subject, this.exerciseOf);
    this.outlines.set(subject.workout, outline);
    return outline;
  }
}
