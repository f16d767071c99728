import { dateInWeek, weekNumber } from '../calendar';
import type { IsoDate } from '../model';
import { joinDetails } from '../text';

/** "Week 1", and "Week 53 · 2026" in another year. Like its number, a week's year is its Thursday's. */
export function weekCaption(firstDay: IsoDate, today: IsoDate): string {
  const year = dateInWeek(firstDay, 4).slice(0, 4);
  return joinDetails(`Week ${weekNumber(firstDay)}`, !today.startsWith(year) && year);
}
