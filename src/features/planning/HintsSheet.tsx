import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { observer } from 'mobx-react-lite';
import type { IsoDate } from '@/domain/model';
import { describeHint } from '@/domain/planning/hints';
import { countOf } from '@/domain/text';
import { PlanningStore } from '@/state/planning/PlanningStore';
import type { Stores } from '@/state/Stores';
import { Button, IconButton } from '@/ui/Button';
import { Divider, Row, Stack } from '@/ui/layout';
import { Banner, EmptyState } from '@/ui/notices';
import { openOverlay } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { Heading, Text } from '@/ui/Text';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import { useApply } from './useApply';
import { WorkoutList } from './WorkoutList';

const HintsSheet = observer(function HintsSheet({
  planning,
  firstDay,
}: {
  planning: PlanningStore;
  firstDay: IsoDate;
}) {
  const stores = useStores();
  const apply = useApply();
  const offerUndo = useUndo();
  const hints = stores.hints.inWeek(firstDay);
  if (hints.length === 0) {
    return (
      <Sheet title="Hints">
        <EmptyState
          icon={CircleCheck}
          title="Nothing to tidy"
          message="A hint shows when heavy legs crowd a hard or long run or ride, or when a run jumps in distance."
        />
      </Sheet>
    );
  }

  const { moves, cleared } = planning.tidy(firstDay);
  const tidy = (): Promise<void> => apply(`Moved ${countOf(moves.length, 'workout')}`, planning.move(moves));
  const share = hints.length > 1 ? `${cleared} of ${hints.length} hints` : 'this hint';
  return (
    <Sheet
      title="Hints"
      subtitle="You can turn these off in Settings"
      footer={moves.length > 0 && <Button large look="primary" label="Tidy my week" onPress={tidy} />}
    >
      {moves.length > 0 && (
        <>
          <Heading>{`${countOf(moves.length, 'move')} would clear ${share}`}</Heading>
          <WorkoutList items={moves} />
          <Divider />
        </>
      )}
      {hints.map((hint) => {
        const { title, finding, reason } = describeHint(hint, stores.settings.units.distance);
        return (
          <Row key={hint.id} gap="xxs">
            <Stack grow gap="xxs">
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{finding}</Text>
              <Text variant="caption" tone="muted">
                {reason}
              </Text>
            </Stack>
            <IconButton
              label={`Dismiss hint: ${title}`}
              icon={EyeOff}
              tone="muted"
              onPress={() => offerUndo('Hint dismissed', stores.hints.dismiss(hint))}
            />
          </Row>
        );
      })}
      {moves.length === 0 && (
        <Banner
          title="No move would help"
          message="Rest days, past days and pinned workouts are left alone, and no day is given two big sessions. You could make a workout lighter or shorter, or keep the week as it is."
        />
      )}
    </Sheet>
  );
});

export async function openHints(stores: Stores, firstDay: IsoDate): Promise<void> {
  await stores.hints.load(firstDay);
  await openOverlay(() => <HintsSheet planning={new PlanningStore(stores)} firstDay={firstDay} />);
}
