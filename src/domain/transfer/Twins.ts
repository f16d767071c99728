import { firstBy, partition } from 'remeda';
import type { ExerciseLookup, Workout } from '../model';
import type { Arrivals } from './arrivals';
import {
  isLegOf,
  isSameWorkout,
  misfitWithLogged,
  outlineOf,
  overlapOf,
  type Outline,
  type Outlined,
} from './duplicates';
import { isRecord, type Assembly, type FileRecord, type Step } from './steps';

const timedRecordsOf = ({ steps }: Assembly): FileRecord[] =>
  steps.filter(isRecord).filter(({ workout }) => workout.startedAt);

/** Finds the workouts that an arrival is another record of. */
export class Twins {
  private readonly outlines = new WeakMap<Workout, Outline>();

  constructor(
    private readonly files: Arrivals['files'],
    private readonly exerciseOf: ExerciseLookup,
  ) {}

  /** The one workout that is the same, or else the several that are its legs. */
  of(arrival: Assembly, nearby: readonly Assembly[]): Assembly[] {
    const twins = nearby.filter((other) => this.mayJoin(arrival, other) && this.isSame(arrival, other));
    const [legs, wholes] = partition(twins, (twin) => isLegOf(this.outline(twin), this.outline(arrival)));
    const nearest = firstBy(wholes, [(whole) => this.overlap(arrival, whole), 'desc']);
    return nearest ? [nearest] : legs;
  }

  /** What the user logged has no start to go by, or only when they tapped Start, until a file gives it one. */
  misfitWithLogged(arrival: Assembly, other: Assembly): number | undefined {
    const isByHand = other.steps[0]?.kind === 'own' && timedRecordsOf(other).length === 0;
    if (!isByHand || !this.mayJoin(arrival, other)) return undefined;
    return misfitWithLogged(this.outline(arrival), this.outline(other));
  }

  /** Two workouts of one file are not one, but several rows of an activity list may be what another file has whole. */
  private mayJoin(arrival: Assembly, other: Assembly): boolean {
    if (arrival.workout.status !== 'completed' || other.workout.status !== 'completed') return false;
    const isFromElsewhere = (step: Step): boolean => !arrival.steps.some((own) => this.shareFile(own, step));
    if (other.steps.every(isFromElsewhere)) return true;
    return (
      arrival.setsFrom === 'watch' && other.steps.some(isFromElsewhere) && this.overlap(arrival, other) > 0
    );
  }

  private overlap(a: Assembly, b: Assembly): number {
    return overlapOf(this.outline(a), this.outline(b));
  }

  private shareFile(a: Step, b: Step): boolean {
    const others = this.files.get(b.workout.id);
    return [...(this.files.get(a.workout.id) ?? [])].some((file) => others?.has(file));
  }

  /** A workout is also known by its records' times, which its own may differ from. */
  private isSame(arrival: Assembly, other: Assembly): boolean {
    const records = timedRecordsOf(other).map(({ workout, kind }) => ({ workout, setsFrom: kind }));
    return [other, ...records].some((each) => isSameWorkout(this.outline(arrival), this.outline(each)));
  }

  private outline(subject: Outlined): Outline {
    const outline = this.outlines.get(subject.workout) ?? outlineOf(subject, this.exerciseOf);
    this.outlines.set(subject.workout, outline);
    return outline;
  }
}
