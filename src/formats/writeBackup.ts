import { FORMAT_VERSION, type Backup, type Instant, type UserData } from '@/domain/model';
import { forEachInSteps, type Job } from './job';

/** JSON with a workout to a line, so that it is small and can still be read and compared. */
export async function writeBackup(
  { workouts, ...collections }: UserData,
  createdAt: Instant,
  job: Job,
): Promise<string> {
  const head: Omit<Backup, 'workouts'> = {
    app: 'hybrid-planner',
    format: FORMAT_VERSION,
    createdAt,
    ...collections,
  };
  const fields = Object.entries(head).map(
    ([name, value]) => `${JSON.stringify(name)}: ${JSON.stringify(value)},\n`,
  );
  const lines: string[] = [];
  await forEachInSteps(workouts, job, (workout) => lines.push(JSON.stringify(workout)));
  return `{\n${fields.join('')}"workouts": [\n${lines.join(',\n')}\n]\n}\n`;
}
