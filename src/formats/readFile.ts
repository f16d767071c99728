import type { Answers, ImportedWorkout, Reading, Source } from '@/domain/transfer/imported';
import { SAVE_AS_CSV } from './archives';
import type { Job } from './job';
import { checkSize, FILE_LIMITS, Refusal } from './limits';
import { isFit, readFit } from './readers/fit';
import { fitNotesAndroid, fitNotesIos } from './readers/fitNotes';
import { garmin } from './readers/garmin';
import { readGpx } from './readers/gpx';
import { hevy } from './readers/hevy';
import { ownCsv } from './readers/ownCsv';
import { strava } from './readers/strava';
import { strong } from './readers/strong';
import { readTcx } from './readers/tcx';
import { readTable } from './table/readTable';
import { decodeText } from './text';
import { parseXml, xmlRootName } from './xml';

const TABLE_FORMATS = [ownCsv, hevy, strava, garmin, fitNotesIos, fitNotesAndroid, strong];

const OTHER_KIND =
  'This is not an export from Strong, Hevy, FitNotes, Strava or Garmin Connect, nor a FIT, GPX or TCX file. ' +
  'If it is one that was edited, put its columns back as they were exported.';

function isOldExcel(bytes: Uint8Array): boolean {
  return bytes[0] === 0xd0 && bytes[1] === 0xcf && bytes[2] === 0x11;
}

async function recognise(fileName: string, bytes: Uint8Array, answers: Answers, job: Job): Promise<Reading> {
  const recording = (source: Source, workouts: ImportedWorkout[]): Reading => ({
    fileName,
    source,
    workouts,
    leftOut: [],
    questions: {},
  });
  if (isFit(bytes)) return recording('FIT', await readFit(bytes));
  if (isOldExcel(bytes)) throw new Refusal(SAVE_AS_CSV);

  const text = decodeText(bytes);
  if (text.trim() === '') throw new Refusal('This file is empty.');
  await job.step(0.1);
  const root = xmlRootName(text);
  if (root === 'gpx') return recording('GPX', readGpx(parseXml(text, root)));
  if (root === 'trainingcenterdatabase') return recording('TCX', readTcx(parseXml(text, root)));
  if (/^\s*\{/.test(text) && text.includes('"hybrid-planner"')) {
    throw new Refusal('This is a backup. Open it with “Restore a backup”.');
  }
  const reading = await readTable(fileName, text, TABLE_FORMATS, answers, job);
  if (!reading) throw new Refusal(OTHER_KIND);
  return reading;
}

/** Recognises one unpacked file by its content and reads it, or throws a `Refusal`. */
export async function readFile(
  fileName: string,
  bytes: Uint8Array,
  answers: Answers,
  job: Job,
): Promise<Reading> {
  checkSize('This file', bytes.length, FILE_LIMITS.fileBytes);
  const reading = await recognise(fileName, bytes, answers, job);
  const crowded = reading.workouts.find(({ entries }) => entries.length > FILE_LIMITS.exercisesInWorkout);
  if (crowded) {
    const which = crowded.line ? `The workout on line ${crowded.line}` : 'A workout';
    throw new Refusal(`${which} has more than ${FILE_LIMITS.exercisesInWorkout} exercises.`);
  }
  if (reading.workouts.length > 0) return reading;
  const [first] = reading.leftOut;
  throw new Refusal(
    first
      ? `No row of this ${reading.source} file could be read. Line ${first.line}: ${first.cause}`
      : `This ${reading.source} file holds no workouts.`,
  );
}
