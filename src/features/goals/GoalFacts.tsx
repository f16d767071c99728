import { observer } from 'mobx-react-lite';
import { formatNearDate } from '@/domain/calendar';
import {
  describeLead,
  describeNeed,
  describeProjection,
  describeStreak,
  formatValue,
} from '@/domain/goals/describe';
import { projectionOf, scheduleOf } from '@/domain/goals/outlook';
import type { Standing } from '@/domain/goals/standing';
import type { IsoDate } from '@/domain/model';
import { countOf } from '@/domain/text';
import { ListRow, ListSection } from '@/ui/ListRow';
import { useStores } from '../useStores';

/** Ahead or behind, what it takes from here, and where the plan leads. */
export const GoalFacts = observer(function GoalFacts({ standing }: { standing: Standing }) {
  const { goals, clock } = useStores();
  const { goal, period, status } = standing;
  const day = (date: IsoDate): string => formatNearDate(date, clock.today);
  const schedule = scheduleOf(standing, clock.today);
  const projection = projectionOf(standing, clock.today);
  const isProjected = status === 'active' && goal.metric !== 'best_time';
  return (
    <ListSection>
      {schedule && <ListRow title="Pace" value={describeLead(goal, schedule)} />}
      {schedule && <ListRow title="Needed" value={describeNeed(goal, schedule)} />}
      {isProjected && (
        <ListRow
          title={
            projection
              ? `With ${countOf(projection.steps.length, 'planned workout')}`
              : 'Nothing planned toward it'
          }
          subtitle={
            projection
              ? describeProjection(goal, projection, clock.today)
              : 'Workouts you plan will show where they take you.'
          }
          value={projection ? formatValue(goal, projection.value) : undefined}
        />
      )}
      {goal.repeat && <ListRow title="Streak" value={describeStreak(goal, goals.streakOf(goal))} />}
      <ListRow
        title="Dates"
        value={period.to ? `${day(period.from)} – ${day(period.to)}` : `From ${day(period.from)}`}
      />
    </ListSection>
  );
});
