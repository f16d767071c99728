import type { ReactElement } from 'react';
import { formatNearDate } from '@/domain/calendar';
import type { IsoDate, LaidPlan } from '@/domain/model';
import type { TrainingPlan } from '@/domain/planning/planFormat';
import { builtInPlans } from '@/domain/planning/plans';
import type { WorkoutLine } from '@/domain/summary/lines';
import { countOf } from '@/domain/text';
import { PlanningStore } from '@/state/planning/PlanningStore';
import type { Stores } from '@/state/Stores';
import { Button } from '@/ui/Button';
import { Divided, ListRow } from '@/ui/ListRow';
import { openOverlay } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { SportBadge } from '@/ui/sport';
import { Text } from '@/ui/Text';
import { useStores } from '../useStores';
import { PlanSheet } from './PlanSheet';
import { useApply } from './useApply';
import { WorkoutList } from './WorkoutList';

function PlansSheet({ onPick }: { onPick: (plan: TrainingPlan) => unknown }): ReactElement {
  const { catalog } = useStores();
  return (
    <Sheet title="Start a plan" subtitle="Fitted to your days and to what you can do now">
      <Divided>
        {builtInPlans.map((plan) => (
          <ListRow
            key={plan.id}
            strong
            title={plan.name}
            subtitle={`${plan.phases.length} weeks · ${plan.fewestDays} to ${plan.days.length} days a week\n${plan.summary}`}
            leading={<SportBadge type={catalog.type(plan.typeId)} />}
            onPress={() => onPick(plan)}
          />
        ))}
      </Divided>
    </Sheet>
  );
}

export async function openPlans(stores: Stores, firstDay: IsoDate): Promise<void> {
  const planning = new PlanningStore(stores);
  const { today } = stores.clock;
  await planning.loadRecent();
  const setUp = (plan: TrainingPlan): Promise<void> =>
    openOverlay(() => (
      <PlanSheet planning={planning} plan={plan} startDate={firstDay > today ? firstDay : today} />
    ));
  await openOverlay(() => <PlansSheet onPick={setUp} />);
}

interface RemovePlanSheetProps {
  planning: PlanningStore;
  plan: LaidPlan;
  remaining: readonly WorkoutLine[];
}

function RemovePlanSheet({ planning, plan, remaining }: RemovePlanSheetProps): ReactElement {
  const { today } = useStores().clock;
  const apply = useApply();
  const count = countOf(remaining.length, 'workout');
  const remove = (): Promise<void> => apply(`Removed ${count}`, planning.remove(plan));
  return (
    <Sheet
      title={`Remove “${plan.name}”`}
      subtitle={`${count} left, until ${formatNearDate(remaining.at(-1)?.date ?? today, today)}`}
      footer={<Button large look="danger" label={`Remove ${count}`} onPress={remove} />}
    >
      <Text tone="muted">What you have started, completed or skipped stays in your log.</Text>
      <WorkoutList items={remaining} most={4} />
    </Sheet>
  );
}

export async function openRemovePlan(stores: Stores, plan: LaidPlan): Promise<void> {
  const planning = new PlanningStore(stores);
  const remaining = await planning.remainingOf(plan);
  await openOverlay(() => <RemovePlanSheet planning={planning} plan={plan} remaining={remaining} />);
}
