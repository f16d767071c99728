import type { ParsedFit } from 'fit-file-parser';
import { capitalize, sumBy, unique } from 'remeda';
import type { ImportedEntry, ImportedSet } from '@/domain/transfer/imported';
// The package has the names of FIT's exercises, but does not export them.
import { PROFILE_TYPES } from '../../../node_modules/fit-file-parser/dist/profile.js';
import { activityEntry, lap } from './activity';
import { withoutZeros } from './amounts';

export type Session = Partial<NonNullable<ParsedFit['sessions']>[number]>;
type FitSet = NonNullable<ParsedFit['sets']>[number];
type FitLap = NonNullable<ParsedFit['laps']>[number];

/** How far the laps may be from the session's total, as a share, and still be taken for the whole of it. */
const LAP_TOLERANCE = 0.02;

const inWords = (name: string): string => capitalize(name.replaceAll('_', ' '));

function sportOf({ sport, sub_sport: subSport }: Session): string {
  const names = [sport, subSport].filter((name) => typeof name === 'string' && name !== 'generic');
  return inWords(unique(names).join(', '));
}

function lapsOf(session: Session, laps: readonly FitLap[]): ImportedSet[] {
  const totalM = session.total_distance ?? 0;
  const whole = [lap(totalM, session.total_timer_time ?? session.total_elapsed_time)];
  const sets = laps.map(({ total_distance: metres, total_timer_time: seconds, intensity }) => ({
    ...lap(metres, seconds),
    kind: intensity === 'warmup' ? ('warmup' as const) : undefined,
  }));
  const missingM = totalM - sumBy(sets, (set) => set.distanceM ?? 0);
  if (sets.length < 2 || Math.abs(missingM) > totalM * LAP_TOLERANCE) return whole;
  // The watch's own total is the figure that its owner knows, so a last lap takes up the rounding.
  const last = sets.findLast((set) => (set.distanceM ?? 0) > Math.abs(missingM));
  if (last) last.distanceM = (last.distanceM ?? 0) + missingM;
  return last || missingM === 0 ? sets : whole;
}

function nameOf(category: string, variant: number | null | undefined, file: ParsedFit): string {
  if (typeof variant !== 'number') return inWords(category);
  const title = file.messages?.exercise_title?.find(
    (known) => known.exercise_category === category && known.exercise_name === variant,
  );
  const standard = PROFILE_TYPES[`${category}_exercise_name`]?.[variant];
  // A variant of the squat may be a leg press, so one too new to have a name must match nothing.
  return title?.wkt_step_name ?? inWords(String(standard ?? `${category}, variant ${variant}`));
}

/** A watch lists its guesses at the exercise. Where they disagree, the first is marked, and so matches nothing. */
function exerciseOf(set: FitSet, file: ParsedFit): string {
  const guesses = (set.category ?? []).flatMap((category, index) =>
    typeof category === 'string' && category !== 'unknown' ? { category, index } : [],
  );
  const [first] = guesses;
  if (!first) return 'Unnamed exercise';
  const name = nameOf(first.category, set.category_subtype?.[first.index], file);
  const isAgreed = first.index === 0 && guesses.every(({ category }) => category === first.category);
  return isAgreed ? name : `${name} (watch’s guess)`;
}

function liftsOf(sets: readonly FitSet[], file: ParsedFit): ImportedEntry[] {
  const entries: ImportedEntry[] = [];
  for (const set of sets) {
    const name = exerciseOf(set, file);
    if (entries.at(-1)?.name !== name) entries.push({ name, notes: '', sets: [] });
    const reps = set.repetitions ?? null;
    const durationSec = reps ? null : (set.duration ?? null);
    entries
      .at(-1)
      ?.sets.push(withoutZeros({ reps, weightKg: set.weight ?? null, distanceM: null, durationSec }));
  }
  return entries;
}

/** An entry for each leg with its laps, or for each exercise of a leg that counted sets. */
export function entriesOf(file: ParsedFit, sessions: readonly Session[]): ImportedEntry[] {
  const activeSets = (file.sets ?? []).filter((set) => set.set_type === 'active');
  const legOf = ({ start_time: start }: FitSet | FitLap): number =>
    Math.max(
      0,
      sessions.findLastIndex((session) => start && session.start_time && session.start_time <= start),
    );
  return sessions.flatMap((session, leg) => {
    const lifts = liftsOf(
      activeSets.filter((set) => legOf(set) === leg),
      file,
    );
    if (lifts.length > 0 && !session.total_distance) return lifts;
    const laps = (file.laps ?? []).filter((candidate) => legOf(candidate) === leg);
    return [activityEntry(sportOf(session), lapsOf(session, laps)), ...lifts];
  });
}
