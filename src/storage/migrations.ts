import { FORMAT_VERSION } from '@/domain/model';

/** A user's data as some format held it: the collections by name, and `workouts` as one list. */
export type RawData = Record<string, unknown>;
export type Migration = (data: RawData) => RawData;

/** The first takes format 1 to 2, and so on. Stored data and backup files both go through them. */
export const MIGRATIONS: readonly Migration[] = [];

export class NewerFormatError extends Error {
  constructor(readonly format: number) {
    super(`This data is in format ${format}, and this version of the app reads up to ${FORMAT_VERSION}.`);
  }
}

export function migrate(data: RawData, format: number, chain = MIGRATIONS): RawData {
  if (format > chain.length + 1) throw new NewerFormatError(format);
  return chain.slice(format - 1).reduce((migrated, step) => step(migrated), data);
}
