import type { Backup } from '@/domain/model';
import { partOf, type Job } from '@/formats/job';
import { writeBackup } from '@/formats/writeBackup';
import type { OutgoingFile } from '@/platform/fileTypes';
import type { Core } from '../Core';

export async function backupFile({ db, clock }: Core, job: Job): Promise<OutgoingFile> {
  const text = await writeBackup(
    await db.readAll(partOf(job, 0, 0.8).step),
    clock.now(),
    partOf(job, 0.8, 1),
  );
  return { name: `hybrid-planner-backup-${clock.today}.json`, kind: 'json', text };
}

export function noteBackup({ db, clock }: Core): void {
  db.commit({ lastBackup: { at: clock.now() } });
}

/** It rejects if it is cancelled or the data cannot be stored, and then nothing has changed. */
export function restoreBackup({ db }: Core, backup: Backup, job: Job): Promise<void> {
  const { app: _app, format: _format, createdAt, ...data } = backup;
  const ofThisDevice = { lastBackup: { at: createdAt }, alertsOffered: db.get('alertsOffered') };
  return db.replaceAll({ ...data, ...ofThisDevice }, job.step);
}

/** The damaged records, each as the text that was found. */
export async function setAsideFile({ db, clock }: Core): Promise<OutgoingFile> {
  const text = JSON.stringify(Object.fromEntries(await db.readSetAside()), null, 2);
  return { name: `hybrid-planner-damaged-records-${clock.today}.json`, kind: 'json', text };
}
