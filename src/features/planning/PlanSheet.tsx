import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { addDays, formatNearDate } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import { startingPoint } from '@/domain/planning/athlete';
import {
  layPlan,
  problemWithAnchor,
  recordOf,
  type PlanChoices,
  type PlanLayout,
} from '@/domain/planning/layPlan';
import { problemWithWeekdays, usualWeekdays } from '@/domain/planning/planDays';
import type { TrainingPlan } from '@/domain/planning/planFormat';
import { countOf } from '@/domain/text';
import { formatQuantity } from '@/domain/units';
import { isMissed } from '@/domain/week/missed';
import { describeWorkout } from '@/domain/workout/describe';
import type { PlanningStore } from '@/state/planning/PlanningStore';
import { Segmented } from '@/ui/fields/Segmented';
import { Stack } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { Heading } from '@/ui/Text';
import { DateField } from '../dates';
import { FormSheet } from '../FormSheet';
import { useStores } from '../useStores';
import { MissedWarning } from './MissedWarning';
import { StartingPoint } from './StartingPoint';
import { useApply } from './useApply';
import { useReplacing } from './useReplacing';
import { WeekdayPicker } from './WeekdayPicker';
import { WeeksChart } from './WeeksChart';
import { WorkoutList } from './WorkoutList';

const ANCHORS = [
  { value: 'start', label: 'From a start date' },
  { value: 'race', label: 'Up to a race' },
] as const;

const PlanPreview = observer(function PlanPreview({
  planning,
  layout,
}: {
  planning: PlanningStore;
  layout: PlanLayout;
}) {
  const { catalog, settings } = useStores();
  const { weeks, weeksLeftOut } = layout;
  const firstWorkouts = weeks.find(({ workouts }) => workouts.length > 0)?.workouts ?? [];
  return (
    <Stack gap="md">
      <Heading>The plan</Heading>
      <WeeksChart
        planning={planning}
        weeks={weeks}
        numberOf={(week) => weeksLeftOut + weeks.indexOf(week) + 1}
      />
      <Heading>It begins with</Heading>
      <WorkoutList
        most={firstWorkouts.length}
        items={firstWorkouts.map((workout) => ({
          ...workout,
          detail: describeWorkout(workout, catalog.exercise, settings.units.system),
        }))}
      />
    </Stack>
  );
});

interface PlanSheetProps {
  planning: PlanningStore;
  plan: TrainingPlan;
  startDate: IsoDate;
}

export const PlanSheet = observer(function PlanSheet({ planning, plan, startDate }: PlanSheetProps) {
  const { clock, settings, week } = useStores();
  const { today } = clock;
  const apply = useApply();
  const [logged] = useState(() => planning.athlete);
  const [offered] = useState<PlanChoices>(() => ({
    weekdays: usualWeekdays(plan),
    anchor: { kind: 'start', date: startDate },
    athlete: { ...logged, longest: startingPoint(plan, logged.longest, settings.units.system) },
  }));
  const [choices, setChoices] = useState(offered);
  const [pickedDates, setPickedDates] = useState<{ start: IsoDate; race?: IsoDate }>({ start: startDate });
  const { weekdays, anchor, athlete } = choices;
  const change = (values: Partial<PlanChoices>): void => setChoices({ ...choices, ...values });

  const [daysProblem, dateProblem] = [problemWithWeekdays(plan, weekdays), problemWithAnchor(anchor, today)];
  const canLay = !daysProblem && !dateProblem;
  const layout = useMemo(
    () => (canLay ? layPlan(plan, choices, today, planning.previewTools) : null),
    [canLay, plan, choices, today, planning],
  );
  const workouts = layout?.weeks.flatMap((each) => each.workouts) ?? [];
  const [from, to] = [layout?.startDate ?? today, workouts.at(-1)?.date ?? today];
  const { replacing, replaceSwitch } = useReplacing(planning, { from, to, racePlan: plan.race && plan.name });
  const missed = workouts.filter((workout) => isMissed(workout, today));
  const weeks = countOf(layout?.weeks.length ?? plan.phases.length, 'week');

  async function lay(): Promise<void> {
    const final = layPlan(plan, choices, today, planning.tools);
    const laid = final.weeks.flatMap((each) => each.workouts);
    await apply(`Planned ${weeks}`, planning.lay(recordOf(plan, choices, final), laid, replacing));
    week.select(laid[0]?.date ?? from);
  }

  return (
    <FormSheet
      title={plan.name}
      subtitle={
        layout
          ? `${countOf(workouts.length, 'workout')}, ${formatNearDate(from, today)} to ${formatNearDate(to, today)}`
          : weeks
      }
      isChanged={choices !== offered}
      problem={daysProblem ?? dateProblem}
      refusal="Not planned yet: see the marked field."
      saveLabel={`Plan ${weeks}`}
      onSave={lay}
    >
      <WeekdayPicker value={weekdays} error={daysProblem} onChange={(days) => change({ weekdays: days })} />
      {plan.race && (
        <Segmented
          label="Timing"
          options={ANCHORS}
          value={anchor.kind}
          onChange={(kind) => {
            const date =
              pickedDates[kind] ?? layout?.race?.date ?? addDays(startDate, plan.phases.length * 7 - 1);
            if (kind !== anchor.kind) change({ anchor: { kind, date } });
          }}
        />
      )}
      <DateField
        label={anchor.kind === 'race' ? 'Race date' : 'Start date'}
        value={anchor.date}
        error={dateProblem}
        hint={
          layout?.weeksLeftOut
            ? `There is time for ${weeks}, so you join in week ${layout.weeksLeftOut + 1}.`
            : undefined
        }
        onChange={(date) => {
          setPickedDates({ ...pickedDates, [anchor.kind]: date });
          change({ anchor: { ...anchor, date } });
        }}
      />
      <MissedWarning count={missed.length} />
      <StartingPoint
        plan={plan}
        logged={logged}
        value={athlete}
        onChange={(answers) => change({ athlete: answers })}
      />
      {layout?.fallsShortAtM ? (
        <Banner
          look="warning"
          title="Race day will be a big step"
          message={`Building by 10% a week, your longest run reaches ${formatQuantity(layout.fallsShortAtM, settings.units.distance)}. ${layout.weeksLeftOut > 0 ? 'A later or shorter race' : 'A shorter race, or some weeks of easy running first,'} would close the gap.`}
        />
      ) : null}
      {layout && replaceSwitch}
      {layout && <PlanPreview planning={planning} layout={layout} />}
    </FormSheet>
  );
});
