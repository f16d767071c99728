import type { Answers, ImportedWorkout, Reading, Source } from '@/domain/transfer/imported';
import { wordsBeyondAscii } from '@/domain/transfer/samples';
import { SAVE_AS_CSV } from './archives';
import type { Job } from './job';
import { checkSize, FILE_LIMITS, Refusal } from './limits';
import { readFit } from './readers/fit';
import { isFit } from './readers/fitSummaries';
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
import { xmlRootName } from './xml';

const TABLE_FORMATS = [ownCsv, hevy, strava, garmin, fitNotesIos, fitNotesAndroid, strong];

const OTHER_KIND =
  'This is not an export from Strong, Hevy, FitNotes, Strava or Garmin Connect, nor a FIT, GPX or TCX file. ' +
  'If it is one that was edited, put its columns back as they were exported.';

function isOldExcel(bytes: Uint8Array): boolean {
  return bytes[0] === 0xd0 && bytes[1] === 0xcf && bytes[2] === 0x11;
}

function recording(fileName: string, source: Source, workouts: ImportedWorkout[]): Reading {
  return { fileName, source, workouts, leftOut: [], questions: {} };
}

async function readText(fileName: string, text: string, answers: Answers, job: Job): Promise<Reading> {
  if (text.trim() === '') throw new Refusal('This file is empty.');
  await job.step(0);
  const root = xmlRootName(text);
  if (root === 'gpx')
    return { fileName, source: 'GPX', questions: {}, ...(await readGpx(fileName, text, job)) };
  if (root === 'trainingcenterdatabase') return recording(fileName, 'TCX', await readTcx(text, job));
  if (/^\s*\{/.test(text) && text.includes('"hybrid-planner"')) {
    throw new Refusal('This is a backup. Open it with “Restore a backup”.');
  }
  const reading = await readTable(fileName, text, TABLE_FORMATS, answers, job);
  if (!reading) throw new Refusal(OTHER_KIND);
  return reading;
}

async function recognise(fileName: string, bytes: Uint8Array, answers: Answers, job: Job): Promise<Reading> {
  if (isFit(bytes)) return recording(fileName, 'FIT', await readFit(bytes, job));
  if (isOldExcel(bytes)) throw new Refusal(SAVE_AS_CSV);
  const { text, isUnicode } = decodeText(bytes, answers.encoding);
  const reading = await readText(fileName, text, answers, job);
  const encoding = isUnicode ? '' : wordsBeyondAscii(reading.workouts);
  return encoding ? { ...reading, questions: { ...reading.questions, encoding } } : reading;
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
