const MB = 1_000_000;

/** Ten years of daily training is about 90,000 rows, a 12 MB table, a 25 MB backup and 3,650 watch files. */
export const FILE_LIMITS = {
  fileBytes: 100 * MB,
  fitBytes: 25 * MB,
  backupBytes: 250 * MB,
  zipBytes: 500 * MB,
  unpackedBytes: 3000 * MB,
  filesInZip: 100_000,
  archiveDepth: 4,
  rows: 500_000,
  exercisesInWorkout: 500,
  rowLength: 1_000_000,
} as const;

/** Why a file cannot be read, in words for the user. */
export class Refusal extends Error {}

/** A refusal that stops the whole archive, and not only the file within it. */
export class PastLimit extends Refusal {}

export function checkSize(what: string, bytes: number, limit: number): void {
  if (bytes > limit) {
    throw new PastLimit(`${what} is larger than the limit of ${(limit / MB).toLocaleString('en-US')} MB.`);
  }
}

export function checkRows(what: string, rows: number): void {
  if (rows > FILE_LIMITS.rows) {
    throw new PastLimit(`${what} has more than ${FILE_LIMITS.rows.toLocaleString('en-US')} rows.`);
  }
}
