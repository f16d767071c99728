import { chunk } from 'remeda';
import type { IsoDate } from '@/domain/model';
import type { Job } from '@/formats/job';
import type { Database } from '../data/Database';

const DAYS_PER_STEP = 60;

/** An import may touch years of days, and each is validated as it loads. */
export async function loadDaysInSteps(db: Database, dates: readonly IsoDate[], job: Job): Promise<void> {
  const steps = chunk(dates, DAYS_PER_STEP);
  for (const [index, some] of steps.entries()) {
    await db.loadDays(some);
    await job.step((index + 1) / steps.length);
  }
}
