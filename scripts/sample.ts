/** Prints a backup file of made-up training, for the app's Restore. */
import { z } from 'zod';

import { instantOf, localDateOf } from '@/domain/calendar';
import { dateSchema, FORMAT_VERSION, type Backup } from '@/domain/model';

import { readOptions } from './options';
import { sampleHistory } from './sample/history';

const options = readOptions(
  'npm run -s sample -- [--workouts N] [--seed N] [--today YYYY-MM-DD]',
  z.object({
    workouts: z.coerce.number().int().min(0).max(100_000).default(365),
    seed: z.coerce.number().int().min(0).default(1),
    today: dateSchema.default(localDateOf(Date.now())),
  }),
);

const backup: Backup = {
  app: 'hybrid-planner',
  format: FORMAT_VERSION,
  createdAt: instantOf(Date.parse(options.today)),
  ...sampleHistory(options),
};
console.log(JSON.stringify(backup));
