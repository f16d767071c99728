import { action, computed, makeObservable, observableRef } from 'mobx';
import { mapValues, pick, sortBy, unique } from 'remeda';
import { DEFAULT_TYPE_ID } from '@/domain/library/builtIn';
import { builtInTemplates, withRoundYards } from '@/domain/library/builtInTemplates';
import { withoutBlanks } from '@/domain/library/exerciseDraft';
import { copyName } from '@/domain/library/names';
import {
  isOfKind,
  refersToExercise,
  refersToKind,
  replaceKind,
  withKindReplaced,
} from '@/domain/library/references';
import type { Kind, Referrers } from '@/domain/library/references';
import { removeById, updateById, upsert } from '@/domain/lists';
import type { Category, Exercise, ExercisePreference, WorkoutTemplate, WorkoutType } from '@/domain/model';
import { lineOf, type WorkoutLine } from '@/domain/summary/lines';
import { nameKey, problemWithName } from '@/domain/text';
import { freshEntries } from '@/domain/workout/entries';
import type { Core } from './Core';
import type { Commit } from './data/Database';

type Shelf = Kind | 'exercises' | 'templates';
type Item = Pick<Category, 'id' | 'name'>;
type Stamp = Pick<Category, 'id' | 'isBuiltIn' | 'createdAt'>;

/** What a template is made from: a workout, or another template. */
export type TemplateSource = Pick<WorkoutTemplate, 'name' | 'typeId' | 'categoryId' | 'notes' | 'entries'>;

/** Changes to the user's own exercises, templates, types and categories. `Catalog` reads them. */
export class LibraryStore {
  /** Exercises picked since launch, latest first. They count as used before they have been trained. */
  private picked: { generation: number; ids: readonly string[] } | null = null;

  constructor(private readonly core: Core) {
    makeObservable<this, 'picked'>(this, {
      picked: observableRef,
      notePicked: action,
      recentExerciseIds: computed,
      templates: computed,
    });
  }

  /** The user's own first. */
  get templates(): readonly WorkoutTemplate[] {
    const { db, catalog, settings } = this.core;
    const isInYards = (id: string): boolean => settings.unitsFor(catalog.exercise(id)).distance === 'yd';
    return [...db.get('templates'), ...builtInTemplates().map((each) => withRoundYards(each, isInYards))];
  }

  get recentExerciseIds(): readonly string[] {
    const trained = sortBy(Object.entries(this.core.db.exerciseSummaries), [
      ([, { lastDate }]) => lastDate,
      'desc',
    ]);
    return unique([...this.pickedIds, ...trained.map(([id]) => id)]);
  }

  notePicked(ids: readonly string[]): void {
    this.picked = { generation: this.core.db.generation, ids: unique([...ids, ...this.pickedIds]) };
  }

  /** The message for a name that this item cannot have, or null. */
  problemWithName(shelf: Shelf, { id, name }: Item): string | null {
    return problemWithName(name, this.namesOn(shelf, id));
  }

  hasExerciseNamed(name: string): boolean {
    return this.namesOn('exercises').map(nameKey).includes(nameKey(name));
  }

  /** The id and date of something that the user makes now. */
  stamp(): Stamp {
    return { id: this.core.newId(), isBuiltIn: false, createdAt: this.core.clock.now() };
  }

  /** A draft, not yet saved. */
  newExercise(values: Partial<Exercise> = {}): Exercise {
    return {
      name: '',
      typeId: DEFAULT_TYPE_ID,
      categoryId: null,
      measure: 'strength',
      unitOverride: 'inherit',
      defaultRestSec: null,
      notes: '',
      ...values,
      ...this.stamp(),
    };
  }

  /** A draft of an editable copy. The other names stay with the original, so that imports still find it. */
  copyOfExercise({ aliases: _aliases, archived: _archived, ...exercise }: Exercise): Exercise {
    return this.newExercise({ ...exercise, name: copyName(exercise.name, this.namesOn('exercises')) });
  }

  saveExercise(exercise: Exercise): Commit {
    const { db } = this.core;
    return db.commit({
      exercises: upsert(db.get('exercises'), this.checked('exercises', withoutBlanks(exercise))),
    });
  }

  /** Sets the unit, rest or standing note of any exercise. Those of a built-in one are stored apart from it. */
  setPreferences(id: string, values: Partial<Omit<ExercisePreference, 'id'>>): Commit {
    const { db, catalog } = this.core;
    const exercise = { ...catalog.exercise(id), ...values };
    if (!exercise.isBuiltIn)
      return db.commit({ exercises: updateById(db.get('exercises'), id, () => exercise) });
    const preference = pick(exercise, ['id', 'unitOverride', 'defaultRestSec', 'notes']);
    return db.commit({ exercisePreferences: upsert(db.get('exercisePreferences'), preference) });
  }

  /** Archives an exercise that anything refers to, so that history keeps its name, and removes any other. */
  async deleteExercise(id: string): Promise<Commit> {
    const { db } = this.core;
    const lines = await this.allLines();
    const isInUse =
      refersToExercise(this.referrers, id) ||
      lines.some(({ exercises }) => exercises.some(({ exerciseId }) => exerciseId === id));
    const exercises = db.get('exercises');
    return db.commit({
      exercises: isInUse
        ? updateById(exercises, id, (exercise) => ({ ...exercise, archived: true as const }))
        : removeById(exercises, id),
    });
  }

  /** A draft with the source's planned values, and nothing done. */
  templateFrom({ name, typeId, categoryId, notes, entries }: TemplateSource): WorkoutTemplate {
    return {
      ...this.stamp(),
      name,
      typeId,
      categoryId,
      notes,
      entries: freshEntries(entries, this.core.newId),
    };
  }

  copyOfTemplate(source: TemplateSource): WorkoutTemplate {
    return this.templateFrom({ ...source, name: copyName(source.name, this.namesOn('templates')) });
  }

  saveTemplate(template: WorkoutTemplate): Commit {
    const { db } = this.core;
    return db.commit({ templates: upsert(db.get('templates'), this.checked('templates', template)) });
  }

  /** Workouts that were made from it are copies, and stay. */
  deleteTemplate(id: string): Commit {
    const { db } = this.core;
    return db.commit({ templates: removeById(db.get('templates'), id) });
  }

  saveType(type: WorkoutType): Commit {
    const { db } = this.core;
    return db.commit({ types: upsert(db.get('types'), this.checked('types', type)) });
  }

  saveCategory(category: Category): Commit {
    const { db } = this.core;
    return db.commit({ categories: upsert(db.get('categories'), this.checked('categories', category)) });
  }

  async isKindInUse(kind: Kind, id: string): Promise<boolean> {
    const lines = await this.allLines();
    return refersToKind(this.referrers, kind, id) || lines.some((line) => isOfKind(line, kind, id));
  }

  /** Deletes a type or category, and gives everything that had it the replacement, in one commit. */
  async deleteKind(kind: Kind, id: string, replacementId: string | null): Promise<Commit> {
    const { db, workouts } = this.core;
    const replacement = { kind, from: id, to: replacementId ?? (kind === 'types' ? DEFAULT_TYPE_ID : null) };
    const lines = await this.allLines();
    const dates = unique(lines.filter((line) => isOfKind(line, kind, id)).map(({ date }) => date));
    await db.loadDays(dates);
    return db.commit({
      ...withKindReplaced(this.referrers, replacement),
      [kind]: removeById<Item>(db.get(kind), id),
      days: mapValues(workouts.days(dates), (day) => replaceKind(day, replacement)),
    });
  }

  private get pickedIds(): readonly string[] {
    return this.picked?.generation === this.core.db.generation ? this.picked.ids : [];
  }

  private get referrers(): Referrers {
    const { db } = this.core;
    return {
      exercises: db.get('exercises'),
      templates: db.get('templates'),
      goals: db.get('goals'),
      clipboard: db.get('clipboard'),
      imports: db.get('imports'),
    };
  }

  /** A line for every workout. A live one's summary may lag behind it, so it is read afresh. */
  private async allLines(): Promise<WorkoutLine[]> {
    const { db } = this.core;
    await db.loadHistory();
    const live = db.live.flatMap(({ id }) => db.workout(id) ?? []);
    return [...(db.history ?? []).flat(), ...live.map(lineOf)];
  }

  private namesOn(shelf: Shelf, exceptId?: string): string[] {
    const items: readonly Item[] = shelf === 'templates' ? this.templates : this.core.catalog[shelf];
    return items.filter(({ id }) => id !== exceptId).map(({ name }) => name);
  }

  private checked<T extends Category>(shelf: Shelf, item: T): T {
    const problem = item.isBuiltIn ? 'Built-in items cannot be changed.' : this.problemWithName(shelf, item);
    if (problem) throw new Error(problem);
    return { ...item, name: item.name.trim() };
  }
}
