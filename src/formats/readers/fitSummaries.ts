import { FitEncoder } from 'fit-file-parser';
import { joinBytes } from '../bytes';
import { partOf, type Job } from '../job';

const SESSION = 18;
const RECORD = 20;
/** file_id, sport, session, lap, workout, activity, the two that describe developer fields, set and exercise_title. */
const SUMMARIES = new Set([0, 12, SESSION, 19, 26, 34, 206, 207, 225, 264]);

/** The bits of a message's first byte. */
const COMPRESSED_TIME = 0x80;
const DEFINITION = 0x40;
const DEVELOPER_FIELDS = 0x20;

const CHECKSUM_BYTES = 2;
const STEP_BYTES = 32_768;

interface Definition {
  messageNumber: number;
  /** Of each message that it defines, with its first byte. */
  length: number;
}

export function isFit(bytes: Uint8Array): boolean {
  return (bytes[0] === 12 || bytes[0] === 14) && String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';
}

/** A file that ends in its own checksum sums to 0. A sum goes on from its first two bytes. */
async function isIntact(file: Uint8Array, job: Job): Promise<boolean> {
  let sum = 0;
  for (let from = 0, to = 0; to < file.length; from = to) {
    await job.step(from / file.length);
    to = from + STEP_BYTES + CHECKSUM_BYTES > file.length ? file.length : from + STEP_BYTES;
    const stretch = new Uint8Array(file.subarray(from, to));
    const view = new DataView(stretch.buffer);
    view.setUint16(0, view.getUint16(0, true) ^ sum, true);
    sum = FitEncoder.calculateCRC(stretch);
  }
  return sum === 0;
}

function definitionAt(view: DataView, at: number): Definition & { end: number } {
  const messageNumber = view.getUint16(at + 3, view.getUint8(at + 2) === 0);
  let length = 1;
  let end = at + 5;
  for (let lists = view.getUint8(at) & DEVELOPER_FIELDS ? 2 : 1; lists > 0; lists--) {
    for (let fields = view.getUint8(end++); fields > 0; fields--, end += 3) length += view.getUint8(end + 1);
  }
  return { messageNumber, length, end };
}

/** The definitions and messages of the wanted kinds, and whether a session is among them. */
async function select(
  data: Uint8Array,
  wanted: ReadonlySet<number>,
  job: Job,
): Promise<{ parts: Uint8Array[]; hasSession: boolean }> {
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const definitions: Definition[] = [];
  const parts: Uint8Array[] = [];
  let hasSession = false;
  for (let at = 0, nextStep = 0; at < data.length;) {
    if (at >= nextStep) {
      nextStep += STEP_BYTES;
      await job.step(at / data.length);
    }
    const first = view.getUint8(at);
    const slot = first & COMPRESSED_TIME ? (first >> 5) & 3 : first & 15;
    const defined =
      (first & (COMPRESSED_TIME | DEFINITION)) === DEFINITION ? definitionAt(view, at) : undefined;
    if (defined) definitions[slot] = defined;
    const definition = definitions[slot];
    if (!definition) throw new RangeError('A message has no definition.');
    const end = defined?.end ?? at + definition.length;
    if (wanted.has(definition.messageNumber)) parts.push(data.subarray(at, end));
    hasSession ||= !defined && definition.messageNumber === SESSION;
    at = end;
  }
  return { parts, hasSession };
}

async function summaryOf(file: Uint8Array, job: Job): Promise<ArrayBuffer> {
  if (!(await isIntact(file, partOf(job, 0, 0.8)))) throw new RangeError('The checksum is wrong.');
  const header = file.subarray(0, file[0]);
  const data = file.subarray(header.length, -CHECKSUM_BYTES);
  const summary = await select(data, SUMMARIES, partOf(job, 0.8, 1));
  // A watch that died before it wrote its session has only its records to show.
  const { parts } = summary.hasSession
    ? summary
    : await select(data, new Set([...SUMMARIES, RECORD]), partOf(job, 1, 1));
  const { buffer } = joinBytes([header, ...parts]);
  new DataView(buffer).setUint32(4, buffer.byteLength - header.length, true);
  return buffer;
}

/**
 * Each of the chained files, checked, and then without its checksum and its second-by-second messages.
 * Those are nearly all of a file, are not kept, and would hold the screen for seconds while they were decoded.
 * It rejects if a file is damaged.
 */
export async function fitSummaries(bytes: Uint8Array, job: Job): Promise<ArrayBuffer[]> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const summaries: ArrayBuffer[] = [];
  for (let from = 0, to = 0; isFit(bytes.subarray(from)); from = to) {
    to = from + view.getUint8(from) + view.getUint32(from + 4, true) + CHECKSUM_BYTES;
    if (to > bytes.length) throw new RangeError('The file is cut short.');
    const part = partOf(job, from / bytes.length, to / bytes.length);
    summaries.push(await summaryOf(bytes.subarray(from, to), part));
  }
  return summaries;
}
