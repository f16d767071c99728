import { sumBy } from 'remeda';
import { addMonths, monthOf, type IsoMonth } from '@/domain/calendar';
import type { Core } from '../Core';

/** From this many workouts in no backup, Settings suggests one. */
const WORTH_A_BACKUP = 12;

/** Enough to notice a habit, without reading years of history to show Settings. */
export function recentMonths({ clock }: Core): IsoMonth[] {
  return [0, -1, -2, -3].map((months) => monthOf(addMonths(clock.today, months)));
}

/** Whether much was logged or imported since the last backup, going by `recentMonths` once they are loaded. */
export function isBackupDue(core: Core): boolean {
  const { db } = core;
  const since = db.get('lastBackup')?.at ?? '';
  const lines = recentMonths(core).flatMap((month) => db.month(month) ?? []);
  const logged = lines.filter(({ finishedAt, records }) => !records && finishedAt && finishedAt > since);
  const imported = sumBy(db.get('imports'), (record) => (record.importedAt > since ? record.changeCount : 0));
  return logged.length + imported >= WORTH_A_BACKUP;
}
