import type { AmountField, Entry, Exercise, SetRecord, Settings } from '../model';
import { editSets, setAndFollowers } from '../workout/editSets';
import { isWorkingSet } from '../workout/sets';
import { liftableKg } from './loads';
import { withWarmUpsLoaded } from './warmUps';

/** A distance that changes by no more than this is being corrected, and its time still holds. */
const CORRECTION = 0.05;

/** One field that is being typed in. */
export interface Typing {
  /** The entry as typing began. Each keystroke starts from it, so the values passed on the way leave no trace. */
  before: Entry;
  setId: string;
  field: AmountField;
  /** The time was just typed, or is a finished workout's, so it is no plan and not last time's. */
  isTimeReal?: boolean;
  /** In Log as done, a tick does not yet mean that the set is logged. */
  isPreTicked?: boolean;
}

/** The time that a set keeps at another distance. One that came with the old distance would be a false record. */
function timeAtDistance(set: SetRecord, distanceM: number | null): number | null {
  const paired = set.planned ?? set;
  const hasOwnTime = set.durationSec !== null && set.durationSec !== paired.durationSec;
  if (hasOwnTime || !paired.durationSec || !paired.distanceM || !distanceM) return set.durationSec;
  return Math.abs(distanceM / paired.distanceM - 1) > CORRECTION ? null : paired.durationSec;
}

/** Before a lift has a 1RM, one typed weight tells what its other shares come to. */
function withSharesScaled(
  entry: Entry,
  source: SetRecord,
  weightKg: number | null,
  liftable: (weightKg: number) => number,
): Entry {
  if (!weightKg || !source.shareOfMax || !isWorkingSet(source)) return entry;
  const maxKg = weightKg / source.shareOfMax;
  const sets = entry.sets.map((set) =>
    set.shareOfMax && set.weightKg === null && !set.done
      ? { ...set, weightKg: liftable(maxKg * set.shareOfMax) }
      : set,
  );
  return { ...entry, sets };
}

function typedInto(typing: Typing, value: number | null, exercise: Exercise, settings: Settings): Entry {
  const { before, setId, field } = typing;
  const source = before.sets.find(({ id }) => id === setId);
  const setIds = setAndFollowers(before.sets, setId, field);
  if (source && field === 'weightKg') {
    // A typed weight takes over from a share of the 1RM.
    const typed = editSets(before, setIds, { weightKg: value, shareOfMax: undefined });
    const scaled = withSharesScaled(typed, source, value, (kg) => liftableKg(kg, exercise, settings));
    return isWorkingSet(source) ? withWarmUpsLoaded(scaled, exercise, settings, before) : scaled;
  }
  const sets = before.sets.map((set) => {
    if (!setIds.includes(set.id)) return set;
    const isTimeInDoubt = field === 'distanceM' && !set.done && !typing.isTimeReal;
    return { ...set, ...(isTimeInDoubt && { durationSec: timeAtDistance(set, value) }), [field]: value };
  });
  return { ...before, sets };
}

/** The entry with a typed value, and with all that follows from it in the other sets. */
export function withTyped(
  typing: Typing,
  value: number | null,
  exercise: Exercise,
  settings: Settings,
): Entry {
  const tickedIds = typing.before.sets.flatMap(({ id, done }) => (done && typing.isPreTicked ? id : []));
  const before = editSets(typing.before, tickedIds, { done: false });
  return editSets(typedInto({ ...typing, before }, value, exercise, settings), tickedIds, { done: true });
}
