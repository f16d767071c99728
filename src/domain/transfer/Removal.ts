import { difference, omit } from 'remeda';
import { OUTCOME_FIELDS, WRITTEN_FIELDS } from '../model';
import type { ExerciseLookup, ImportRecord, Workout, WorkoutType } from '../model';
import type { WorkoutLine } from '../summary/lines';
import { assemble, withFieldsOf } from './assemble';
import { sportsDoneIn } from './duplicates';
import { holds } from './holdings';
import { stepsOf, withOrigin } from './origin';
import { recordLinesOf } from './recordLines';
import { regroup } from './regroup';
import { hasEditOf, isRecord, type Step } from './steps';

/** What becomes of a workout that the import holds. It is kept as it is if other imports hold all the same. */
type Fate = 'deleted' | 'reverted' | 'kept';
export type FateCounts = Partial<Record<Fate, number>>;

interface Library {
  exercise: ExerciseLookup;
  types: readonly WorkoutType[];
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
    const lostSports: string[] = [];
    const left = day.flatMap((workout) => {
      if (!recordLinesOf(workout)?.some(({ serial }) => this.releases(serial))) return workout;
      const steps = stepsOf(workout).filter((step) => !isRecord(step) || !this.releases(step.serial));
      const rebuilt = this.rebuild(workout, steps);
      lostSports.push(...difference(sportsIn([workout]), sportsIn(rebuilt)));
      return rebuilt;
    });
    return left.flatMap((workout) => this.withLegsBack(workout, lostSports));
  }

  private releases(serial: number): boolean {
    return holds(this.removed, serial) && !this.others.some((other) => holds(other, serial));
  }

  /** A record counts its legs again once the workouts that stood for them are gone. */
  private withLegsBack(workout: Workout, lostSports: readonly string[]): Workout[] {
    const isLost = (sport: string): boolean => lostSports.includes(sport);
    if (!workout.origin?.steps.some((step) => 'serial' in step && step.sportsApart?.some(isLost)))
      return [workout];
    const steps = stepsOf(workout).map((step) =>
      isRecord(step) ? { ...step, sportsApart: step.sportsApart?.filter((sport) => !isLost(sport)) } : step,
    );
    return this.rebuild(workout, steps);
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
      return { ...withOrigin(workout, group), ...(hasEditOf('date', steps) && { date: stored.date }) };
    });
  }
}
