import { sumBy } from 'remeda';
import type { Answers, Reading, Remark } from '@/domain/transfer/imported';
import type { PickedFile } from '@/platform/fileTypes';
import { gunzip, isGzip, isZip, listZip, unzip } from './archives';
import { Cancelled, partOf, type Job } from './job';
import { checkRows, checkSize, FILE_LIMITS, PastLimit, Refusal } from './limits';
import { readFile } from './readFile';

/** A reading that rests on answers keeps its file, so that other answers can be tried. */
type KeptReading = Reading & { bytes?: Uint8Array };

export interface Batch {
  readings: KeptReading[];
  /** The files that gave no workout, each with its cause. */
  refused: Remark[];
}

/** One chosen file and all that is packed in it. */
interface Unpacking extends Batch {
  answers: Answers;
  unpackedBytes: number;
  rows: number;
}

function causeOf(error: unknown): string {
  if (error instanceof Cancelled) throw error;
  return error instanceof Refusal ? error.message : 'This file is damaged, or could not be opened.';
}

async function readZip(bytes: Uint8Array, depth: number, into: Unpacking, job: Job): Promise<void> {
  const { files, mediaNames } = listZip(bytes);
  for (const fileName of mediaNames) into.refused.push({ fileName, cause: 'This is a picture or a page.' });
  let index = 0;
  for (const [fileName, content] of unzip(bytes, files)) {
    const part = partOf(job, index / files.length, (index + 1) / files.length);
    index += 1;
    try {
      await readPacked(fileName, content, depth + 1, into, part);
    } catch (error) {
      if (error instanceof PastLimit) throw error;
      into.refused.push({ fileName, cause: causeOf(error) });
    }
  }
}

async function readPacked(
  fileName: string,
  bytes: Uint8Array,
  depth: number,
  into: Unpacking,
  job: Job,
): Promise<void> {
  await job.step(0);
  into.unpackedBytes += bytes.length;
  checkSize('Unpacked, this zip', into.unpackedBytes, FILE_LIMITS.unpackedBytes);
  if (depth > FILE_LIMITS.archiveDepth) {
    throw new PastLimit(`This archive is nested more than ${FILE_LIMITS.archiveDepth} deep.`);
  }
  if (isZip(bytes)) return readZip(bytes, depth, into, job);
  if (isGzip(bytes)) {
    const content = await gunzip(bytes, partOf(job, 0, 0.2));
    return readPacked(fileName, content, depth + 1, into, partOf(job, 0.2, 1));
  }
  const reading = await readFile(fileName, bytes, into.answers, job);
  const entries = reading.workouts.flatMap((workout) => workout.entries);
  into.rows += reading.leftOut.length + sumBy(entries, ({ sets }) => sets.length);
  checkRows('This import', into.rows);
  into.readings.push(Object.keys(reading.questions).length > 0 ? { ...reading, bytes } : reading);
}

async function readChosen(file: PickedFile, answers: Answers, job: Job): Promise<Batch> {
  const into: Unpacking = { readings: [], refused: [], answers, unpackedBytes: 0, rows: 0 };
  try {
    const limit = /\.zip$/i.test(file.name) ? FILE_LIMITS.zipBytes : FILE_LIMITS.fileBytes;
    checkSize('This file', file.size, limit);
    await readPacked(file.name, await file.read(), 0, into, job);
    if (into.readings.length === 0 && into.refused.length !== 1) {
      throw new Refusal('This zip holds no workouts that can be read.');
    }
    return into;
  } catch (error) {
    return { readings: [], refused: [{ fileName: file.name, cause: causeOf(error) }] };
  }
}

/** Reads whatever was chosen. It rejects only with `Cancelled`. */
export async function readFiles(files: readonly PickedFile[], answers: Answers, job: Job): Promise<Batch> {
  const batches: Batch[] = [];
  for (const [index, file] of files.entries()) {
    const part = partOf(job, index / files.length, (index + 1) / files.length);
    batches.push(await readChosen(file, answers, part));
  }
  return {
    readings: batches.flatMap((batch) => batch.readings),
    refused: batches.flatMap((batch) => batch.refused),
  };
}

/** Reads again only the files that had a question. */
export async function readWithAnswers(batch: Batch, answers: Answers, job: Job): Promise<Batch> {
  const readings: KeptReading[] = [];
  for (const reading of batch.readings) {
    const { fileName, bytes } = reading;
    readings.push(bytes ? { ...(await readFile(fileName, bytes, answers, job)), bytes } : reading);
  }
  return { ...batch, readings };
}
