import { Gunzip, unzipSync, type UnzipFileInfo } from 'fflate';
import { sumBy } from 'remeda';
import { joinBytes } from './bytes';
import type { Job } from './job';
import { checkSize, FILE_LIMITS, PastLimit, Refusal } from './limits';

/** Deflate expands by at most 1,032 times, so one push can give no more than 17 MB. */
const GZIP_PUSH_BYTES = 16_384;
const ZIP_BATCH_BYTES = 4_000_000;
const SPREADSHEET_PART = /^(xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$)/;
const MEDIA = /\.(jpe?g|png|heic|gif|webp|mp4|mov|pdf|html?)$/i;

export const SAVE_AS_CSV = 'This is a spreadsheet’s own file. Save it as CSV, and import that.';

export function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

function unpacking<T>(unpack: () => T): T {
  try {
    return unpack();
  } catch {
    throw new Refusal('This archive is damaged, cut short or locked with a password.');
  }
}

export async function gunzip(bytes: Uint8Array, job: Job): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push(chunk);
    size += chunk.length;
  });
  for (let from = 0; from < bytes.length; from += GZIP_PUSH_BYTES) {
    const to = from + GZIP_PUSH_BYTES;
    unpacking(() => stream.push(bytes.subarray(from, to), to >= bytes.length));
    checkSize('Unpacked, this file', size, FILE_LIMITS.fileBytes);
    await job.step(from / bytes.length);
  }
  return joinBytes(chunks);
}

/** The files worth unpacking, and the names of the pictures and pages that are not. */
export function listZip(bytes: Uint8Array): { files: UnzipFileInfo[]; mediaNames: string[] } {
  const all: UnzipFileInfo[] = [];
  const collect = (file: UnzipFileInfo): boolean => {
    if (all.push(file) > FILE_LIMITS.filesInZip) throw new RangeError();
    return false;
  };
  try {
    unpacking(() => unzipSync(bytes, { filter: collect }));
  } catch (error) {
    if (all.length <= FILE_LIMITS.filesInZip) throw error;
    throw new PastLimit(`This zip holds more than ${FILE_LIMITS.filesInZip.toLocaleString('en-US')} files.`);
  }
  if (all.some(({ name }) => SPREADSHEET_PART.test(name))) throw new Refusal(SAVE_AS_CSV);
  const listed = all.filter(({ name }) => !CLUTTER.test(name));
  const files = listed.filter(({ name }) => !MEDIA.test(name));
  for (const { name, originalSize } of files) {
    const limit = /\.zip$/i.test(name) ? FILE_LIMITS.zipBytes : FILE_LIMITS.fileBytes;
    checkSize(`Unpacked, ${name}`, originalSize, limit);
  }
  const unpackedBytes = sumBy(files, (file) => file.originalSize);
  checkSize('Unpacked, this zip', unpackedBytes, FILE_LIMITS.unpackedBytes);
  return { files, mediaNames: listed.map(({ name }) => name).filter((name) => MEDIA.test(name)) };
}

/** Unpacks a few megabytes at a time, so that memory holds the zip and little more. */
export function* unzip(
  bytes: Uint8Array,
  files: readonly UnzipFileInfo[],
): Generator<[name: string, bytes: Uint8Array]> {
  let batch = new Set<string>();
  let batchBytes = 0;
  for (const [index, file] of files.entries()) {
    batch.add(file.name);
    batchBytes += file.originalSize;
    if (batchBytes < ZIP_BATCH_BYTES && index < files.length - 1) continue;
    const names = batch;
    yield* Object.entries(unpacking(() => unzipSync(bytes, { filter: ({ name }) => names.delete(name) })));
    batch = new Set();
    batchBytes = 0;
  }
}
