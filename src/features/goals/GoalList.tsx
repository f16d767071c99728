import Target from 'lucide-react-native/icons/target';
import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { describeStanding } from '@/domain/goals/describe';
import type { Standing } from '@/domain/goals/standing';
import type { Goal } from '@/domain/model';
import { BelowTheFold } from '@/ui/belowTheFold';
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

/** The cards that a phone has room for. */
const SCREENFUL = 5;

interface GoalCardProps {
  goal: Goal;
  value: number | null;
  detail: string;
  /** The standing to draw, for the one card that has a chart. */
  charted: Standing | undefined;
}

/** It takes plain figures, so that a workout redraws only the goals it has moved. */
const GoalCard = memo(function GoalCard({ charted, ...summary }: GoalCardProps) {
  const navigator = useNavigator();
  return (
    <Card gap="sm">
      <Tappable onPress={() => navigator.navigate('Goal', { id: summary.goal.id })}>
        <GoalSummary {...summary} />
      </Tappable>
      {charted && <GoalChart standing={charted} compact />}
    </Card>
  );
});

const EXAMPLES = {
  metric: '100 km in a month, a 120 kg squat',
  imperial: '60 mi in a month, a 275 lb squat',
};

export const GoalList = observer(function GoalList() {
  const { goals, clock, settings } = useStores();
  const editor = useGoalEditor();
  useMonths(goals.span);
  if (goals.all.length === 0) {
    return (
      <EmptyState
        icon={Target}
        title="Set your first goal."
        message={`${EXAMPLES[settings.current.unitSystem]}, yoga twice a week. Every workout you finish counts by itself.`}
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
  const cards = standings.map((standing) => (
    <GoalCard
      key={standing.goal.id}
      goal={standing.goal}
      value={standing.value}
      detail={describeStanding(standing, goals.streakOf(standing.goal), clock.today)}
      charted={standing === charted ? standing : undefined}
    />
  ));
  return (
    <>
      {cards.slice(0, SCREENFUL)}
      <BelowTheFold>{cards.slice(SCREENFUL)}</BelowTheFold>
    </>
  );
});
