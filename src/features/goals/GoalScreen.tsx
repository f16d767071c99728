import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { capitalize } from 'remeda';
import { describeStanding, formatAmount, formatProgress } from '@/domain/goals/describe';
import { isSum, METRICS, shareOf } from '@/domain/goals/metrics';
import { contributionsTo, type Standing } from '@/domain/goals/standing';
import type { Goal } from '@/domain/model';
import { nameOfDistance } from '@/domain/summary/bests';
import { joinDetails } from '@/domain/text';
import { BelowTheFold } from '@/ui/belowTheFold';
import { IconButton } from '@/ui/Button';
import { Card, Stack } from '@/ui/layout';
import { ListSection } from '@/ui/ListRow';
import { EmptyState, Loading } from '@/ui/notices';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import type { ScreenProps } from '../routes';
import { useMonths } from '../useMonths';
import { usePages } from '../usePages';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import { WorkoutLineRow } from '../WorkoutLineRow';
import { GoalChart } from './GoalChart';
import { GoalFacts } from './GoalFacts';
import { PeriodBars } from './PeriodBars';
import { useGoalEditor } from './useGoalEditor';
import { useGoalScope } from './useGoalScope';

const PAGE_SIZE = 10;

const Headline = observer(function Headline({ standing }: { standing: Standing }) {
  const { goals, clock } = useStores();
  const { goal, value, status } = standing;
  return (
    <Card gap="md">
      <Stack>
        <Text variant="title" tabular maxFontSizeMultiplier={1.2}>
          {formatProgress(goal, value)}
        </Text>
        <Text variant="caption" tone={status === 'achieved' ? 'success' : 'muted'}>
          {describeStanding(standing, goals.streakOf(goal), clock.today)}
        </Text>
      </Stack>
      <ProgressBar label="Progress" fraction={shareOf(goal, value)} colors={useGoalScope(goal).colors} />
      <GoalChart standing={standing} />
    </Card>
  );
});

const Contributions = observer(function Contributions({ standing }: { standing: Standing }) {
  const { goal } = standing;
  const { shown, moreButton } = usePages(contributionsTo(standing).reverse(), PAGE_SIZE);
  if (shown.length === 0)
    return <EmptyState title="No workout counts yet" message={METRICS[goal.metric].explanation} />;
  const valueOf = (amount: number): string => `${isSum(goal) ? '+' : ''}${formatAmount(goal, amount)}`;
  return (
    <>
      <ListSection title="Workouts that count">
        {shown.map(({ line, amount }) => (
          <WorkoutLineRow
            key={line.id}
            line={line}
            value={goal.unit === 'sessions' ? undefined : valueOf(amount)}
          />
        ))}
      </ListSection>
      {moreButton}
    </>
  );
});

const GoalDetail = observer(function GoalDetail({ goal, onBack }: { goal: Goal; onBack: () => void }) {
  const { goals } = useStores();
  const editor = useGoalEditor();
  const offerUndo = useUndo();
  const scope = useGoalScope(goal);
  useMonths(goals.span);
  const standing = goals.standings?.find((each) => each.goal === goal);

  function remove(): void {
    onBack();
    offerUndo('Goal deleted', goals.remove(goal.id));
  }

  return (
    <Screen
      title={goal.title}
      subtitle={joinDetails(
        goal.distanceM ? capitalize(nameOfDistance(goal.distanceM)) : METRICS[goal.metric].label,
        scope.name,
      )}
      onBack={onBack}
      actions={
        <>
          <IconButton label="Edit goal" icon={Pencil} onPress={() => editor.edit(goal)} />
          <IconButton label="Delete goal" icon={Trash} onPress={remove} />
        </>
      }
    >
      {standing ? (
        <>
          <Headline standing={standing} />
          <GoalFacts standing={standing} />
          <BelowTheFold>
            {goal.repeat && <PeriodBars goal={goal} />}
            <Contributions standing={standing} />
          </BelowTheFold>
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
});

export const GoalScreen = observer(function GoalScreen({ route, navigation }: ScreenProps<'Goal'>) {
  const goal = useStores().goals.get(route.params.id);
  if (goal) return <GoalDetail goal={goal} onBack={navigation.goBack} />;
  return (
    <Screen title="Goal" onBack={navigation.goBack}>
      <EmptyState title="This goal was deleted" />
    </Screen>
  );
});
