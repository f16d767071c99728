/** The columns of this app's CSV export, which its importer reads back: those of a set, and those around it. */
export const CSV_COLUMNS = {
  before: ['Date', 'Workout', 'Type', 'Status', 'Exercise'],
  set: [
    'Set',
    'Set kind',
    'Done',
    'Weight',
    'Weight unit',
    'Reps',
    'Distance',
    'Distance unit',
    'Seconds',
    'Set effort',
  ],
  after: [
    'Exercise number',
    'Group',
    'Rest seconds',
    'Exercise notes',
    'Started (UTC)',
    'Workout seconds',
    'Workout effort',
    'Average heart rate',
    'Climb (m)',
    'Workout notes',
    'Workout ID',
  ],
} as const;
export type CsvColumn = (typeof CSV_COLUMNS)[keyof typeof CSV_COLUMNS][number];

/** Text that a spreadsheet would run gets an apostrophe before it. So does an apostrophe, so that it can be undone. */
export const NEEDS_ESCAPE = /^(\s*[=+\-@＝＋－＠]|['\t\r])/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && NEEDS_ESCAPE.test(text.slice(1)) ? text.slice(1) : text;
}
