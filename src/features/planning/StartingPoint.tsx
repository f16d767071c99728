import { observer } from 'mobx-react-lite';
import { chunk } from 'remeda';
import {
  answerSchemas,
  mainLiftsOf,
  shareLiftedFor,
  sportsOf,
  type Athlete,
} from '@/domain/planning/athlete';
import type { TrainingPlan } from '@/domain/planning/planFormat';
import { labelValue, toStored, type Unit } from '@/domain/units';
import type { KnownAthlete } from '@/state/planning/PlanningStore';
import { NumberField } from '@/ui/fields/NumberField';
import {
  convertedFormat,
  decimalFormat,
  unitFormat,
  wholeFormat,
  type NumberFormat,
} from '@/ui/fields/numberFormats';
import { Row, Stack } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';
import { useStores } from '../useStores';

const minutesFormat = convertedFormat(
  wholeFormat,
  (seconds) => Math.round(seconds / 60),
  (minutes) => minutes * 60,
);

/** Few people know their one-rep maximum, so it is asked for as a set of five. */
function setOfFiveFormat(unit: Unit): NumberFormat {
  return convertedFormat(
    decimalFormat,
    (maxKg) => labelValue(maxKg * shareLiftedFor(5), unit),
    (weight) => toStored(weight, unit) / shareLiftedFor(5),
  );
}

interface StartingPointProps {
  plan: TrainingPlan;
  logged: KnownAthlete;
  value: Athlete;
  onChange: (athlete: Athlete) => void;
}

/** The few questions that size a plan, answered from the log wherever it can. */
export const StartingPoint = observer(function StartingPoint({
  plan,
  logged,
  value,
  onChange,
}: StartingPointProps) {
  const { catalog, settings } = useStores();
  const [runUnit, poolUnit] = [settings.units.distance, settings.unitsFor(catalog.exercise('swim')).distance];
  const questions = {
    running: { label: 'Longest run in the last month', unit: runUnit, format: unitFormat(runUnit) },
    cycling: { label: 'Longest ride in the last month', unit: 'min', format: minutesFormat },
    swimming: { label: 'Longest swim in the last month', unit: poolUnit, format: unitFormat(poolUnit) },
  };
  return (
    <Stack gap="md">
      {sportsOf(plan).map((sport) => (
        <NumberField
          key={sport}
          required
          {...questions[sport]}
          hint={logged.longest[sport] ? 'From your log' : 'A typical start. Enter your own.'}
          schema={answerSchemas[sport]}
          value={value.longest[sport] ?? null}
          onChange={(longest) => onChange({ ...value, longest: { ...value.longest, [sport]: longest } })}
        />
      ))}
      <Stack gap="xxs">
        <Heading>What can you lift five times?</Heading>
        <Text variant="caption" tone="muted">
          Leave one blank, and its weights will follow your log once you have lifted it.
        </Text>
      </Stack>
      {chunk(mainLiftsOf(plan), 2).map((pair) => (
        <Row key={pair[0]} gap="md" top>
          {pair.map((id) => {
            const exercise = catalog.exercise(id);
            const unit = settings.unitsFor(exercise).weight;
            return (
              <NumberField
                key={id}
                grow
                label={exercise.name}
                unit={unit}
                format={setOfFiveFormat(unit)}
                schema={answerSchemas.lift}
                value={value.oneRepMaxKg[id] ?? null}
                onChange={(maxKg) =>
                  onChange({ ...value, oneRepMaxKg: { ...value.oneRepMaxKg, [id]: maxKg ?? undefined } })
                }
              />
            );
          })}
        </Row>
      ))}
    </Stack>
  );
});
