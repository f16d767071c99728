import type { Job } from '@/formats/job';
import { writeCsv } from '@/formats/writeCsv';
import type { OutgoingFile } from '@/platform/fileTypes';
import type { Core } from '../Core';

export async function csvFile({ db, catalog, settings, clock }: Core, job: Job): Promise<OutgoingFile> {
  const { workouts } = await db.readAll();
  const context = {
    exerciseOf: catalog.exercise,
    typeNameOf: (id: string) => catalog.type(id).name,
    unitSystem: settings.current.unitSystem,
  };
  const text = await writeCsv(workouts, context, job);
  return { name: `hybrid-planner-sets-${clock.today}.csv`, kind: 'csv', text };
}
