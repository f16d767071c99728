import { makeObservable, observableRef, runInAction } from 'mobx';
import { unique } from 'remeda';
import { upsert } from '@/domain/lists';
import type { ImportRecord, IsoDate } from '@/domain/model';
import { countOf } from '@/domain/text';
import { datesAround } from '@/domain/transfer/Board';
import {
  DEFAULT_CHOICES,
  prepareCandidates,
  type Candidates,
  type Choices,
} from '@/domain/transfer/candidates';
import { encodingFor } from '@/domain/transfer/encodings';
import type { Answers, Source } from '@/domain/transfer/imported';
import { libraryChangeOf } from '@/domain/transfer/libraryChange';
import { placeWorkouts, type Placement } from '@/domain/transfer/placeWorkouts';
import { totalsIn, type FileTotals } from '@/domain/transfer/totals';
import { zoneNamed } from '@/domain/transfer/zone';
import { workoutsIn } from '@/domain/workout/days';
import { Cancelled, createJob, partOf, type Job } from '@/formats/job';
import { Refusal } from '@/formats/limits';
import { readFiles, readWithAnswers, type Batch } from '@/formats/readFiles';
import type { PickedFile } from '@/platform/fileTypes';
import type { Core } from '../Core';
import type { Change, Commit } from '../data/Database';
import { loadDaysInSteps } from './loadDays';

/** All that an import would do, with nothing saved yet. */
export interface Preview extends Batch, Candidates, Placement {
  /** What it was made with. */
  answers: Answers;
  choices: Choices;
  totals: FileTotals;
}

function likelyAnswers({ settings, device }: Core): Answers {
  const encoding = encodingFor(device.languages());
  return settings.current.unitSystem === 'metric'
    ? { weight: 'kg', distance: 'km', pool: 'm', dateOrder: 'dayFirst', encoding }
    : { weight: 'lb', distance: 'mi', pool: 'yd', dateOrder: 'monthFirst', encoding };
}

function datesNeededBy({ candidates }: Candidates): IsoDate[] {
  return unique(unique(candidates.map(({ workout }) => workout.date)).flatMap(datesAround));
}

function place({ db, catalog, workouts }: Core, prepared: Candidates, choices: Choices): Placement {
  const { candidates, matches } = prepared;
  const matched = new Map(matches.map(({ exercise }) => [exercise.id, exercise]));
  const log = {
    days: workouts.days(datesNeededBy(prepared)),
    lines: db.history?.flat() ?? [],
    imports: db.get('imports'),
    exerciseOf: (id: string) => matched.get(id) ?? catalog.exercise(id),
  };
  return placeWorkouts(candidates, log, choices.keptApart);
}

async function previewOf(
  core: Core,
  importId: string,
  batch: Batch,
  { answers, choices }: Pick<ImportDraft, 'answers' | 'choices'>,
  job: Job,
): Promise<Preview> {
  const { db, catalog, clock } = core;
  const context = {
    importId,
    now: clock.now(),
    exercises: catalog.exercises,
    archived: db.get('exercises').filter(({ archived }) => archived),
    types: catalog.types,
    imports: db.get('imports'),
  };
  const prepared = await prepareCandidates(batch.readings, choices, context, partOf(job, 0, 0.7).step);
  await db.loadHistory();
  await loadDaysInSteps(db, datesNeededBy(prepared), partOf(job, 0.7, 1));
  const { readings, refused } = batch;
  const totals = totalsIn(readings, zoneNamed(choices.zone));
  return { readings, refused, ...prepared, ...place(core, prepared, choices), answers, choices, totals };
}

/** An import between reading its files and saving it. */
export class ImportDraft {
  choices = DEFAULT_CHOICES;
  /** The preview is being worked out again, after an answer or a choice. */
  isUpdating = false;
  private update: AbortController | undefined;
  private isSaved = false;

  /** It rejects with a `Refusal` if the files hold no workout at all. */
  static async open(core: Core, files: readonly PickedFile[], job: Job): Promise<ImportDraft> {
    const answers = likelyAnswers(core);
    const batch = await readFiles(files, answers, partOf(job, 0, 0.7));
    if (batch.readings.length === 0) {
      const causes = batch.refused.map(({ fileName, cause }) =>
        files.length > 1 ? `${fileName}: ${cause}` : cause,
      );
      throw new Refusal(causes.slice(0, 10).join('\n\n'));
    }
    const id = core.newId();
    const preview = await previewOf(
      core,
      id,
      batch,
      { answers, choices: DEFAULT_CHOICES },
      partOf(job, 0.7, 1),
    );
    const title = files.length === 1 ? (files[0]?.name ?? '') : countOf(files.length, 'file');
    return new ImportDraft(core, id, title, answers, preview);
  }

  private constructor(
    private readonly core: Core,
    private readonly id: string,
    readonly title: string,
    public answers: Answers,
    public preview: Preview,
  ) {
    const ref = observableRef;
    makeObservable(this, { answers: ref, choices: ref, preview: ref, isUpdating: ref });
  }

  get sources(): Source[] {
    return unique(this.preview.readings.map(({ source }) => source));
  }

  /** How many workouts saving would add or change. */
  get workoutCount(): number {
    return this.preview.changeCount;
  }

  answer(answers: Partial<Answers>): Promise<void> {
    return this.revise({ ...this.answers, ...answers }, this.choices);
  }

  choose(choices: Partial<Choices>): Promise<void> {
    return this.revise(this.answers, { ...this.choices, ...choices });
  }

  /** Null keeps the file's name, as a new exercise. */
  correct(matchKey: string, exerciseId: string | null): Promise<void> {
    return this.choose({ corrections: new Map(this.choices.corrections).set(matchKey, exerciseId) });
  }

  join(workoutIds: readonly string[], isJoined: boolean): Promise<void> {
    const keptApart = new Set(this.choices.keptApart);
    for (const id of workoutIds) keptApart[isJoined ? 'delete' : 'add'](id);
    return this.choose({ keptApart });
  }

  /** Saves it all in one commit. If it is cancelled or storage refuses, it rejects and nothing has changed. */
  async save(job: Job): Promise<Commit> {
    if (this.isSaved) throw new Error('These workouts have been imported already.');
    this.isSaved = true;
    try {
      const commit = await this.core.db.commitInSteps(this.change(), job.step);
      if (await commit.saved) return commit;
      this.core.db.undo(commit);
      throw new Error(
        'The workouts could not be stored, so nothing was imported. Free some space and try again.',
      );
    } catch (error) {
      this.isSaved = false;
      throw error;
    }
  }

  private change(): Change {
    const { db, clock } = this.core;
    // Placed once more, as a timer may have changed a day since the preview.
    const { daysToStore, held, changeCount } = place(this.core, this.preview, this.choices);
    const [days, imports] = [daysToStore(), db.get('imports')];
    const { matches, choices } = this.preview;
    const { created, remembered } = libraryChangeOf(matches, choices.corrections, workoutsIn(days), imports);
    const record: ImportRecord = {
      id: this.id,
      importedAt: clock.now(),
      title: `${this.sources.join(', ')} · ${this.title}`,
      held,
      changeCount,
      createdExerciseIds: created.map(({ id }) => id),
      matches: remembered,
    };
    return { days, exercises: created.reduce(upsert, db.get('exercises')), imports: [...imports, record] };
  }

  /** A later change cancels the work on an earlier one. */
  private async revise(answers: Answers, choices: Choices): Promise<void> {
    this.update?.abort();
    const update = (this.update = new AbortController());
    runInAction(() => Object.assign(this, { answers, choices, isUpdating: true }));
    const job = createJob(undefined, update.signal);
    try {
      const isRead = answers === this.preview.answers;
      const batch = isRead ? this.preview : await readWithAnswers(this.preview, answers, job);
      const preview = await previewOf(this.core, this.id, batch, { answers, choices }, job);
      runInAction(() => Object.assign(this, { preview, isUpdating: false }));
    } catch (error) {
      if (error instanceof Cancelled) return;
      // The preview still stands, so what it was made with is shown again.
      const { answers: shown, choices: chosen } = this.preview;
      runInAction(() => Object.assign(this, { answers: shown, choices: chosen, isUpdating: false }));
      throw error;
    }
  }
}
