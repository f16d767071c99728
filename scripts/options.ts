import { parseArgs } from 'node:util';

import { mapValues } from 'remeda';
import { z } from 'zod';

/** The command line's `--name value` options. A field that takes `true` is a flag. Bad input ends the process. */
export function readOptions<Schema extends z.ZodObject>(usage: string, schema: Schema): z.output<Schema> {
  const options = mapValues(schema.shape, (field: z.ZodType) => ({
    type: field.safeParse(true).data === true ? ('boolean' as const) : ('string' as const),
  }));
  try {
    return schema.parse(parseArgs({ options }).values);
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
}
