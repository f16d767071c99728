import { fromKeys, omit, unique } from 'remeda';
import { WRITTEN_FIELDS, type Workout, type WrittenField } from '../model';
import { fingerprintOf } from './fingerprint';
import { isRecord, type Step } from './steps';

function editOf(workout: Workout, changed: readonly WrittenField[]): Step {
  return {
    kind: 'edit',
    // A workout that is under way keeps its clock.
    fields: unique(workout.status === 'in_progress' ? [...changed, 'startedAt' as const] : changed),
    workout: changed.includes('entries') ? workout : { ...workout, entries: [] },
  };
}

/** The steps that make a stored workout, down to what the user has changed since the last import. */
export function stepsOf({ origin, ...workout }: Workout): Step[] {
  if (!origin) return [{ kind: 'own', workout }];
  const steps = origin.steps.map((step) => ({ ...step, workout: step.workout ?? workout }));
  const changed = WRITTEN_FIELDS.filter(
    (field) => origin.fingerprints[field] !== fingerprintOf(workout, field),
  );
  return changed.length > 0 ? [...steps, editOf(workout, changed)] : steps;
}

/** The workout as it is stored. With no file's record among its steps, it is simply the user's. */
export function withOrigin({ origin: _origin, ...workout }: Workout, steps: readonly Step[]): Workout {
  const record = steps.find(isRecord);
  if (!record) return workout;
  const origin = {
    steps: steps.length === 1 && !record.sportsApart?.length ? [omit(record, ['workout'])] : [...steps],
    fingerprints: fromKeys(WRITTEN_FIELDS, (field) => fingerprintOf(workout, field)),
  };
  return { ...workout, origin };
}
