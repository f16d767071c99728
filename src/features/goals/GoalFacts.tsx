import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { formatNearDate } from '@/domain/calendar';
import {
  describeLead,
  describeNeed,
  describeProjection,
  describeStreak,
  formatValue,
} from '@/domain/goals/describe';
import { nextUntimedOf, projectionOf, scheduleOf } from '@/domain/goals/outlook';
import type { Standing } from '@/domain/goals/standing';
import type { IsoDate } from '@/domain/model';
import { countOf } from '@/domain/text';
import { ListRow, ListSection } from '@/ui/ListRow';
import { useStores } from '../useStores';
import { WorkoutLineRow } from '../WorkoutLineRow';

/** Where the workouts that are already planned lead. */
function forecastRows(standing: Standing, today: IsoDate): ReactNode[] {
  const { goal } = standing;
  const projection = projectionOf(standing, today);
  const untimed = !projection?.reachedOn && nextUntimedOf(standing, today);
  return [
    projection && (
      <ListRow
        key="projection"
        title={`With ${countOf(projection.steps.length, 'planned workout')}`}
        subtitle={describeProjection(goal, projection, today)}
        value={formatValue(goal, projection.value)}
      />
    ),
    untimed && (
      <WorkoutLineRow key="untimed" line={untimed} note="Give it a time or a pace for a forecast." />
    ),
    !projection && !untimed && (
      <ListRow
        key="nothing"
        title="Nothing planned toward it"
        subtitle="Workouts you plan will show where they take you."
      />
    ),
  ];
}

/** Ahead or behind, what it takes from here, and where the plan leads. */
export const GoalFacts = observer(function GoalFacts({ standing }: { standing: Standing }) {
  const { goals, clock } = useStores();
  const { goal, period, status } = standing;
  const day = (date: IsoDate): string => formatNearDate(date, clock.today);
  const schedule = scheduleOf(standing, clock.today);
  return (
    <ListSection>
      {schedule && <ListRow title="So far" value={describeLead(goal, schedule)} />}
      {schedule && <ListRow title="Needed" value={describeNeed(goal, schedule)} />}
      {status === 'active' && forecastRows(standing, clock.today)}
      {goal.repeat && <ListRow title="Streak" value={describeStreak(goal, goals.streakOf(goal))} />}
      <ListRow
        title="Dates"
        value={period.to ? `${day(period.from)} – ${day(period.to)}` : `From ${day(period.from)}`}
      />
    </ListSection>
  );
});
