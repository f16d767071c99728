import Target from 'lucide-react-native/icons/target';
import { observer } from 'mobx-react-lite';
import { useDeferredValue } from 'react';
import { describeStanding } from '@/domain/goals/describe';
import type { Standing } from '@/domain/goals/standing';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/layout';
import { EmptyState, Loading } from '@/ui/notices';
import { Tappable } from '@/ui/Tappable';
import { useNavigator } from '../routes';
import { useMonths } from '../useMonths';
import { useStores } from '../useStores';
import { GoalChart } from './GoalChart';
import { GoalSummary } from './GoalSummary';
import { useGoalEditor } from './useGoalEditor';

/** These are painted first, and the rest just after. */
const SCREENFUL = 7;

const GoalCard = observer(function GoalCard({
  standing,
  withChart,
}: {
  standing: Standing;
  withChart: boolean;
}) {
  const { goals, clock } = useStores();
  const navigator = useNavigator();
  const { goal, value } = standing;
  return (
    <Card gap="sm">
      <Tappable onPress={() => navigator.navigate('Goal', { id: goal.id })}>
        <GoalSummary
          goal={goal}
          value={value}
          detail={describeStanding(standing, goals.streakOf(goal), clock.today)}
        />
      </Tappable>
      {withChart && <GoalChart standing={standing} compact />}
    </Card>
  );
});

export const GoalList = observer(function GoalList() {
  const { goals } = useStores();
  const editor = useGoalEditor();
  const shownCount = useDeferredValue(Infinity, SCREENFUL);
  useMonths(goals.span);
  if (goals.all.length === 0) {
    return (
      <EmptyState
        icon={Target}
        title="Set your first goal."
        message="100 km in a month, a 120 kg squat, yoga twice a week. Every workout you finish counts by itself."
      >
        <Button look="primary" label="Set a goal" onPress={editor.create} />
      </EmptyState>
    );
  }
  const { standings } = goals;
  if (!standings) return <Loading />;
  const charted = standings.find(
    ({ goal, status, value }) => status === 'active' && !goal.repeat && value !== null,
  );
  return standings
    .slice(0, shownCount)
    .map((standing) => (
      <GoalCard key={standing.goal.id} standing={standing} withChart={standing === charted} />
    ));
});
