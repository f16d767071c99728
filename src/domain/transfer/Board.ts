import { fromKeys } from 'remeda';
import { addDays } from '../calendar';
import type { Days, ExerciseLookup, IsoDate, Workout } from '../model';
import { workoutsOn } from '../workout/days';
import { assemble } from './assemble';
import { stepsOf, withOrigin } from './origin';
import type { Assembly } from './steps';

/** No real day has more. It keeps a file that crowds one date from costing the square of its rows. */
const MOST_COMPARED_PER_DAY = 50;

/** Another app may have put a workout on the other side of midnight. */
export function datesAround(date: IsoDate): IsoDate[] {
  return [date, addDays(date, -1), addDays(date, 1)];
}

/** A working copy of the log's days, which knows how it differs from them. */
export class Board {
  readonly changedDates = new Set<IsoDate>();
  private readonly days = new Map<IsoDate, Assembly[]>();
  /** By id, each stored workout as it was found. */
  private readonly stored = new Map<string, Assembly>();

  constructor(
    private readonly storedDays: Days,
    private readonly exerciseOf: ExerciseLookup,
  ) {}

  on(date: IsoDate): Assembly[] {
    return this.day(date).slice(0, MOST_COMPARED_PER_DAY);
  }

  isNew({ workout }: Assembly): boolean {
    return !this.stored.has(workout.id);
  }

  add(assembly: Assembly): void {
    this.changing(assembly.workout.date).push(assembly);
  }

  replace(old: Assembly, replacement: Assembly): void {
    const day = this.changing(old.workout.date);
    day[day.indexOf(old)] = replacement;
  }

  remove(assembly: Assembly): void {
    const day = this.changing(assembly.workout.date);
    day.splice(day.indexOf(assembly), 1);
  }

  added(): Workout[] {
    return this.all().flatMap((assembly) => (this.isNew(assembly) ? assembly.workout : []));
  }

  /** How many stored workouts are completed, added to or joined to another. */
  alteredCount(): number {
    const present = new Set(this.all().map(({ workout }) => workout));
    return [...this.stored.values()].filter(({ workout }) => !present.has(workout)).length;
  }

  daysToStore(): Days {
    const toStore = (assembly: Assembly): Workout => {
      const { workout, steps } = assembly;
      return this.stored.get(workout.id) === assembly ? workout : withOrigin(workout, steps);
    };
    return fromKeys([...this.changedDates], (date) => this.day(date).map(toStore)) as Days;
  }

  private all(): Assembly[] {
    return [...this.days.keys()].sort().flatMap((date) => this.day(date));
  }

  private changing(date: IsoDate): Assembly[] {
    this.changedDates.add(date);
    return this.day(date);
  }

  private day(date: IsoDate): Assembly[] {
    const day = this.days.get(date) ?? workoutsOn(this.storedDays, date).map((each) => this.takeUp(each));
    this.days.set(date, day);
    return day;
  }

  private takeUp(workout: Workout): Assembly {
    const assembly = { ...assemble(stepsOf(workout), this.exerciseOf), workout };
    this.stored.set(workout.id, assembly);
    return assembly;
  }
}
