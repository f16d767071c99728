import { partOf, type Job } from '@/formats/job';
import { writeCsv } from '@/formats/writeCsv';
import type { OutgoingFile } from '@/platform/fileTypes';
import type { Core } from '../Core';

export async function csvFile({ db, catalog, settings, clock }: Core, job: Job): Promise<OutgoingFile> {
  const { workouts } = await db.readAll(partOf(job, 0, 0.5).step);
  const context = {
    exerciseOf: catalog.exercise,
    typeNameOf: (id: string) => catalog.type(id).name,
    unitSystem: settings.current.unitSystem,
  };
  const text = await writeCsv(workouts, context, partOf(job, 0.5, 1));
  return { name: `hybrid-planner-sets-${clock.today}.csv`, kind: 'csv', text };
}
