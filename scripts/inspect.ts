// Reads files with the app's importer, and prints a JSON line for each. Remarks go to standard error.
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { builtInExercises } from '@/domain/library/builtIn';
import { encodingFor, ENCODINGS } from '@/domain/transfer/encodings';
import type { Answers, Reading, Remark } from '@/domain/transfer/imported';
import { matchExercises } from '@/domain/transfer/matches';
import { totalsIn } from '@/domain/transfer/totals';
import { zoneNamed, type Zone } from '@/domain/transfer/zone';
import { roundTo } from '@/domain/units';
import { createJob } from '@/formats/job';
import { readFiles } from '@/formats/readFiles';

const USAGE =
  'Usage: npm run -s inspect -- FILE… [--weight kg|lb] [--distance km|mi] [--zone Z] [--pool m|yd] [--dates dmy|mdy] [--encoding E]';

const optionsSchema = z.object({
  weight: z.enum(['kg', 'lb']).optional(),
  distance: z.enum(['km', 'mi']).optional(),
  pool: z.enum(['m', 'yd']).optional(),
  dates: z.enum(['dmy', 'mdy']).optional(),
  zone: z.string().optional(),
  encoding: z.enum(ENCODINGS.map(({ value }) => value)).optional(),
});
type Options = z.infer<typeof optionsSchema>;

function answersOf({ weight = 'kg', distance = 'km', pool, dates, encoding }: Options): Answers {
  const dateOrder = dates === 'mdy' ? 'monthFirst' : 'dayFirst';
  return {
    weight,
    distance,
    pool: pool ?? (distance === 'mi' ? 'yd' : 'm'),
    dateOrder,
    encoding: encoding ?? encodingFor([Intl.DateTimeFormat().resolvedOptions().locale]),
  };
}

function remark({ fileName, line, cause }: Remark): void {
  console.error(`${fileName}${line ? `:${line}` : ''}: ${cause}`);
}

function figuresOf(readings: readonly Reading[], zone: Zone): object {
  const totals = totalsIn(readings, zone);
  const context = { exercises: builtInExercises(), newId: () => 'new', now: new Date().toISOString() };
  return {
    ...totals,
    volumeKg: roundTo(totals.volumeKg, 0.001),
    distanceM: roundTo(totals.distanceM, 0.001),
    exercises: matchExercises(readings, new Map(), context).map(({ name, sets, exercise, isNew }) => ({
      name,
      sets,
      builtIn: isNew ? null : exercise.name,
    })),
  };
}

async function inspect(path: string, options: Options, zone: Zone): Promise<object> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) return { refused: `There is no file at ${path}.` };
  const answers = answersOf(options);
  const file = { name: path, size: stats.size, read: async () => new Uint8Array(await readFile(path)) };
  const { readings, refused } = await readFiles([file], answers, createJob());
  if (readings.length === 0) return { refused: refused[0]?.cause };

  const unclearDate = readings.find(({ questions }) => questions.dateOrder)?.questions.dateOrder;
  if (unclearDate && !options.dates) {
    return {
      refused: `The date “${unclearDate}” could be day or month first. Add --dates dmy or --dates mdy.`,
    };
  }
  for (const name of ['weight', 'distance', 'pool', 'encoding'] as const) {
    if (options[name] || !readings.some(({ questions }) => name in questions)) continue;
    remark({
      fileName: path,
      cause: `It does not give its ${name === 'encoding' ? name : `${name} unit`}, so ${answers[name]} is taken. See --${name}.`,
    });
  }
  [...refused, ...readings.flatMap(({ leftOut }) => leftOut)].forEach(remark);
  return figuresOf(readings, zone);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(optionsSchema.keyof().options.map((name) => [name, { type: 'string' }])),
  });
  const parsed = optionsSchema.safeParse(values);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  if (positionals.length === 0) throw new Error('Name a file.');
  const zone = zoneNamed(parsed.data.zone ?? null);
  // npm runs scripts in the project's folder; paths are meant from where it was called.
  process.chdir(process.env.INIT_CWD ?? '.');
  for (const path of positionals) {
    const result = await inspect(path, parsed.data, zone);
    console.log(JSON.stringify(result));
    if ('refused' in result) process.exitCode = 1;
  }
}

main().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  process.exitCode = 2;
});
