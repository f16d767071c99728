import { isPlainObject, mapValues } from 'remeda';
import { z } from 'zod';
import { collectionsSchema } from '@/domain/model';
import type { CollectionName, Collections, IsoDate, Workout } from '@/domain/model';

/** What could be read of a stored value, and whether anything had to be left behind. */
export interface Decoded<T> {
  value: T;
  isDamaged: boolean;
}

/** Undefined for text that is missing or is not JSON. */
export function parseJson(text: string | undefined): unknown {
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

function decodeList<T>(json: unknown, itemSchema: z.ZodType<T>): Decoded<T[]> {
  if (!Array.isArray(json)) return { value: [], isDamaged: true };
  const value = json.flatMap((item) => itemSchema.safeParse(item).data ?? []);
  return { value, isDamaged: value.length < json.length };
}

export function decodeDay(
  date: IsoDate,
  text: string | undefined,
  schema: z.ZodType<Workout>,
): Decoded<Workout[]> {
  if (text === undefined) return { value: [], isDamaged: false };
  const { value, isDamaged } = decodeList(parseJson(text), schema);
  const ofThisDay = value.filter((workout) => workout.date === date);
  return { value: ofThisDay, isDamaged: isDamaged || ofThisDay.length < value.length };
}

/** One bad record costs a list only that record, and one bad field costs the settings only that field. */
export function decodeCollection<Name extends CollectionName>(
  name: Name,
  text: string | undefined,
  empty: Collections[Name],
): Decoded<Collections[Name]> {
  if (text === undefined) return { value: empty, isDamaged: false };
  const schema: z.ZodType = collectionsSchema.shape[name];
  const json = parseJson(text);
  const whole = schema.safeParse(json);
  const value = whole.success ? whole.data : salvage(schema, json, empty);
  return { value: value as Collections[Name], isDamaged: !whole.success };
}

function salvage(schema: z.ZodType, json: unknown, empty: unknown): unknown {
  if (schema instanceof z.ZodArray) return decodeList(json, schema.element as z.ZodType).value;
  if (!(schema instanceof z.ZodObject && isPlainObject(json) && isPlainObject(empty))) return empty;
  return mapValues(schema.shape, (field: z.ZodType, key) => field.safeParse(json[key]).data ?? empty[key]);
}
