import { difference, dropWhile, omit } from 'remeda';
import { OUTCOME_FIELDS, WRITTEN_FIELDS } from '../model';
import type { ExerciseLookup, ImportRecord, Workout, WorkoutType } from '../model';
import type { WorkoutLine } from '../summary/lines';
import { assemble, withFieldsOf } from './assemble';
import { isSameWorkout, outlineOf, sportsDoneIn, type Outline, type Outlined } from './duplicates';
import { holds } from './holdings';
import { stepsOf, withOrigin } from './origin';
import { recordLinesOf } from './recordLines';
import { regroup } from './regroup';
import { hasEditOf, isRecord, type FileRecord, type Step } from './steps';

/** What becomes of a workout that the import holds. It is kept as it is if other imports hold all the same. */
type Fate = 'deleted' | 'reverted' | 'kept';
export type FateCounts = Partial<Record<Fate, number>>;

interface Library {
  exercise: ExerciseLookup;
  types: readonly WorkoutType[];
}

/** A workout as it was, and the sports that the removal takes from it. */
interface Loss {
  workout: Workout;
  sports: string[];
}

/** Takes out of the log the records that only one import holds. */
export class Removal {
  private readonly others: ImportRecord[];

  constructor(
    private readonly removed: ImportRecord,
    imports: readonly ImportRecord[],
    private readonly library: Library,
  ) {
    this.others = imports.filter(({ id }) => id !== removed.id);
  }

  fateOf({ id, records = [] }: WorkoutLine): Fate | undefined {
    if (!records.some(({ serial }) => holds(this.removed, serial))) return undefined;
    const going = records.filter(({ serial }) => this.releases(serial));
    if (going.length === 0) return 'kept';
    // A workout keeps the id that it began with, so one with no record's id began as the user's own.
    return going.length === records.length && records.some((record) => record.id === id)
      ? 'deleted'
      : 'reverted';
  }

  /** What is left of a day's workouts. Some may now belong to the date of another of their records. */
  leftOf(day: readonly Workout[]): Workout[] {
    const sportsIn = (workouts: readonly Workout[]): string[] =>
      workouts.flatMap((workout) => [...sportsDoneIn(workout, this.library.exercise)]);
    const losses: Loss[] = [];
    const left = day.flatMap((workout) => {
      if (!recordLinesOf(workout)?.some(({ serial }) => this.releases(serial))) return workout;
      const steps = stepsOf(workout).filter((step) => !isRecord(step) || !this.releases(step.serial));
      const rebuilt = this.rebuild(workout, steps);
      losses.push({ workout, sports: difference(sportsIn([workout]), sportsIn(rebuilt)) });
      return rebuilt;
    });
    return left.flatMap((workout) => this.withLegsBack(workout, losses));
  }

  private releases(serial: number): boolean {
    return holds(this.removed, serial) && !this.others.some((other) => holds(other, serial));
  }

  /** A record counts its legs again once the workouts that stood for them are gone. */
  private withLegsBack(workout: Workout, losses: readonly Loss[]): Workout[] {
    const outline = (subject: Outlined): Outline => outlineOf(subject, this.library.exercise);
    const lostBy = (record: FileRecord): string[] =>
      (record.sportsApart ?? []).filter((sport) =>
        losses.some((loss) => loss.sports.includes(sport) && isSameWorkout(outline(loss), outline(record))),
      );
    const steps = stepsOf(workout);
    if (!steps.filter(isRecord).some((record) => lostBy(record).length > 0)) return [workout];
    return this.rebuild(
      workout,
      steps.map((step) =>
        isRecord(step) && step.sportsApart
          ? { ...step, sportsApart: difference(step.sportsApart, lostBy(step)) }
          : step,
      ),
    );
  }

  private rebuild(stored: Workout, steps: readonly Step[]): Workout[] {
    const { exercise, types } = this.library;
    return regroup(steps, exercise).map((group, index) => {
      let { workout } = assemble(group, exercise);
      // The first keeps what no import writes, such as its category.
      if (index === 0) workout = withFieldsOf(workout, ['id', ...WRITTEN_FIELDS], stored);
      if (!types.some(({ id }) => id === workout.typeId)) workout = { ...workout, typeId: stored.typeId };
      if (workout.status === 'planned')
        workout = { ...omit(workout, OUTCOME_FIELDS), startedAt: null, finishedAt: null };
      // Legs that come apart all stay on the day that the user moved their whole to.
      const sinceJoining = dropWhile(steps, (step) => !group.includes(step));
      return { ...withOrigin(workout, group), ...(hasEditOf('date', sinceJoining) && { date: stored.date }) };
    });
  }
}
