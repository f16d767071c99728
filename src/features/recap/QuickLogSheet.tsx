import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { IsoDate } from '@/domain/model';
import { canClimb, problemWithAmounts, problemWithDate, unplannedWorkout } from '@/domain/recap/logDone';
import { NO_AMOUNTS } from '@/domain/workout/sets';
import { PickerField } from '@/ui/fields/SelectField';
import { Row } from '@/ui/layout';
import { DateField } from '../dates';
import { pickExercises } from '../exercises';
import { ExtraFields, type Extras } from '../ExtraFields';
import { useStores } from '../useStores';
import { AmountFields } from './AmountFields';
import { LogSheet } from './LogSheet';

const FIRST_EXERCISE_ID = 'run';
const NO_EXTRAS: Extras = {};

/** One short form for a workout that was never planned. */
export const QuickLogSheet = observer(function QuickLogSheet({ firstDate }: { firstDate: IsoDate }) {
  const { catalog, clock, newId } = useStores();
  const [exercise, setExercise] = useState(() => catalog.exercise(FIRST_EXERCISE_ID));
  const [date, setDate] = useState(firstDate);
  const [amounts, setAmounts] = useState(NO_AMOUNTS);
  const [extras, setExtras] = useState(NO_EXTRAS);
  const dateProblem = problemWithDate(date, clock.today);
  const amountsProblem = problemWithAmounts(exercise, amounts);

  async function pickExercise(): Promise<void> {
    const [id] = await pickExercises({ title: 'What did you do?', single: true });
    if (id) setExercise(catalog.exercise(id));
  }

  return (
    <LogSheet
      title="Log a workout"
      isChanged={amounts !== NO_AMOUNTS || extras !== NO_EXTRAS}
      problem={dateProblem ?? amountsProblem}
      refusal={amountsProblem}
      build={() => ({
        ...unplannedWorkout({ exercise, date, amounts }, clock.now(), newId),
        ...extras,
        ...(!canClimb(exercise) && { climbM: undefined }),
      })}
    >
      <Row top wrap>
        <PickerField grow label="Exercise" value={exercise.name} onPress={pickExercise} />
        <DateField grow label="Date" value={date} error={dateProblem} onChange={setDate} />
      </Row>
      <AmountFields
        exercise={exercise}
        amounts={amounts}
        onChange={(field, value) => setAmounts({ ...amounts, [field]: value })}
      />
      <ExtraFields
        extras={extras}
        hasClimb={canClimb(exercise)}
        onChange={(values) => setExtras({ ...extras, ...values })}
      />
    </LogSheet>
  );
});
