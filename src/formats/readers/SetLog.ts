import { LIMITS } from '@/domain/model';
import type { ImportedEntry, ImportedWorkout } from '@/domain/transfer/imported';
import { RowProblem } from '../table/Table';

/** Notes repeat on every row, and some apps write a line break as a backslash and an n. */
export function addNote(holder: { notes: string }, text: string): void {
  if (text === '' || holder.notes.length > LIMITS.notesLength) return;
  const note = text.replaceAll('\\n', '\n');
  if (holder.notes === note || `\n${holder.notes}\n`.includes(`\n${note}\n`)) return;
  holder.notes = holder.notes ? `${holder.notes}\n${note}` : note;
}

/** Gathers a table with a row per set into workouts and their exercises. */
export class SetLog {
  private readonly byKey = new Map<string, ImportedWorkout>();

  /** Row order is data: an exercise that comes back later in the workout is a new entry. */
  place(
    workoutKey: string,
    newWorkout: () => Omit<ImportedWorkout, 'notes' | 'entries'>,
    exerciseName: string,
  ): { workout: ImportedWorkout; entry: ImportedEntry } {
    if (exerciseName === '') throw new RowProblem('The row names no exercise.');
    let workout = this.byKey.get(workoutKey);
    if (!workout) {
      workout = { ...newWorkout(), notes: '', entries: [] };
      this.byKey.set(workoutKey, workout);
    }
    let entry = workout.entries.at(-1);
    if (entry?.name !== exerciseName) {
      entry = { name: exerciseName, notes: '', sets: [] };
      workout.entries.push(entry);
    }
    return { workout, entry };
  }

  workouts(): ImportedWorkout[] {
    return [...this.byKey.values()];
  }
}
