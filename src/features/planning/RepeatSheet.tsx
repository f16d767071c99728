import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { addDays, formatNearDate, formatWeek, weekNumber } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import { describeProgression } from '@/domain/planning/preview';
import {
  firstRepeatedDay,
  headlinesOf,
  progressionsOf,
  repeatWeek,
  type Progression,
  type RepeatOptions,
} from '@/domain/planning/repeat';
import { countOf, joinDetails } from '@/domain/text';
import { fieldValue, toStored } from '@/domain/units';
import { hasLogsApartFromPlan } from '@/domain/workout/workouts';
import { PlanningStore } from '@/state/planning/PlanningStore';
import type { Stores } from '@/state/Stores';
import { Button } from '@/ui/Button';
import { Stepper } from '@/ui/fields/Stepper';
import { SwitchRow } from '@/ui/fields/SwitchRow';
import { Icon } from '@/ui/Icon';
import { Divided, ListRow } from '@/ui/ListRow';
import { openOverlay } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { useStores } from '../useStores';
import { useApply } from './useApply';
import { useReplacing } from './useReplacing';
import { WeeksChart } from './WeeksChart';

const LIFT_STEPS = { kg: { usual: 2.5, step: 1.25, max: 10 }, lb: { usual: 5, step: 2.5, max: 20 } };
/** The stepper's lowest value, 1, stands for never. */
const EASY_EVERY = ['Never', '2nd', '3rd', '4th', '5th', '6th'];

const RepeatSheet = observer(function RepeatSheet({
  planning,
  sourceDay,
}: {
  planning: PlanningStore;
  sourceDay: IsoDate;
}) {
  const { clock, settings } = useStores();
  const apply = useApply();
  const { weight: unit, system } = settings.units;
  const source = planning.workoutsInWeek(sourceDay);
  const [options, setOptions] = useState((): RepeatOptions => {
    const firstDay = firstRepeatedDay(source, sourceDay, clock.today);
    const addKg = toStored(LIFT_STEPS[unit].usual, unit);
    return {
      firstDay,
      today: clock.today,
      weeks: 8,
      addKg,
      addPercent: 5,
      easyEvery: 4,
      basis: 'planned',
      switched: {},
    };
  });
  const [showsExercises, setShowsExercises] = useState(false);
  const change = (values: Partial<RepeatOptions>): void => setOptions({ ...options, ...values });
  const from = options.firstDay < options.today ? options.today : options.firstDay;
  const to = addDays(options.firstDay, options.weeks * 7 - 1);
  const { replacing, replaceSwitch } = useReplacing(planning, { from, to });

  const progressions = progressionsOf(source, options, planning.previewTools);
  const describe = (each: Progression): string => describeProgression(each, system);
  const headlines = headlinesOf(progressions).map((each) => `${each.exercise.name} ${describe(each)}`);
  const weeks = countOf(options.weeks, 'week');

  /** Switching back overrules nothing, or a run switched out and in again would lengthen the week's race too. */
  function toggle({ exercise, isOnByDefault }: Progression, isOn: boolean): void {
    change({ switched: { ...options.switched, [exercise.id]: isOn === isOnByDefault ? undefined : isOn } });
  }

  function plan(): Promise<void> {
    const workouts = repeatWeek(source, options, planning.tools).flatMap((week) => week.workouts);
    const repeat = { name: `Repeat of ${formatWeek(sourceDay)}`, startDate: options.firstDay };
    return apply(`Planned ${weeks}`, planning.lay(repeat, workouts, replacing));
  }

  return (
    <Sheet
      title="Repeat this week"
      subtitle={`${countOf(source.length, 'workout')}, starting ${formatNearDate(from, clock.today)}`}
      footer={<Button large look="primary" label={`Plan ${weeks}`} onPress={plan} />}
    >
      <Divided>
        <Stepper
          label="Weeks"
          min={1}
          max={26}
          value={options.weeks}
          onChange={(count) => change({ weeks: count })}
        />
        <Stepper
          label="Add to lifts each week"
          min={0}
          max={LIFT_STEPS[unit].max}
          step={LIFT_STEPS[unit].step}
          value={fieldValue(options.addKg, unit)}
          show={(weight) => `${weight} ${unit}`}
          onChange={(weight) => change({ addKg: toStored(weight, unit) })}
        />
        <Stepper
          label="Add to distance each week"
          min={0}
          max={15}
          value={options.addPercent}
          show={(percent) => `${percent}%`}
          onChange={(addPercent) => change({ addPercent })}
        />
        <Stepper
          label="Easy week every"
          min={1}
          max={EASY_EVERY.length}
          value={options.easyEvery || 1}
          show={(every) => EASY_EVERY[every - 1] ?? ''}
          onChange={(every) => change({ easyEvery: every === 1 ? 0 : every })}
        />
        {hasLogsApartFromPlan(source) && (
          <SwitchRow
            label="Use what I did"
            detail="Start from the log, not the plan"
            value={options.basis === 'done'}
            onChange={(usesLog) => change({ basis: usesLog ? 'done' : 'planned' })}
          />
        )}
        {replaceSwitch}
      </Divided>
      <WeeksChart
        planning={planning}
        weeks={repeatWeek(source, options, planning.previewTools)}
        numberOf={({ firstDay }) => weekNumber(firstDay)}
      />
      {progressions.length > 0 && (
        <Divided>
          <ListRow
            title="Exercises that progress"
            subtitle={joinDetails(...headlines.slice(0, 3)) || 'None'}
            aria-expanded={showsExercises}
            trailing={<Icon glyph={showsExercises ? ChevronUp : ChevronDown} tone="muted" />}
            onPress={() => setShowsExercises(!showsExercises)}
          />
          {showsExercises &&
            progressions.map((each) => (
              <SwitchRow
                key={each.exercise.id}
                label={each.exercise.name}
                detail={describe(each)}
                value={each.isOn}
                onChange={(isOn) => toggle(each, isOn)}
              />
            ))}
        </Divided>
      )}
    </Sheet>
  );
});

export async function openRepeat(stores: Stores, firstDay: IsoDate): Promise<void> {
  const planning = new PlanningStore(stores);
  await planning.loadRecent();
  await openOverlay(() => <RepeatSheet planning={planning} sourceDay={firstDay} />);
}
