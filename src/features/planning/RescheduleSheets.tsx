import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { daysBetween } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import type { MissedAdvice } from '@/domain/planning/missedAdvice';
import type { Move } from '@/domain/planning/moves';
import { countMissedAfter, type Shift } from '@/domain/planning/reschedule';
import type { WorkoutLine } from '@/domain/summary/lines';
import { countOf } from '@/domain/text';
import { PlanningStore } from '@/state/planning/PlanningStore';
import type { Stores } from '@/state/Stores';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/fields/Segmented';
import { Stepper } from '@/ui/fields/Stepper';
import { openOverlay } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { DateField } from '../dates';
import { useStores } from '../useStores';
import { MissedWarning } from './MissedWarning';
import { useApply } from './useApply';
import { WorkoutList } from './WorkoutList';

const SHIFT_DAYS = { min: -28, max: 90 };

/** One way to deal with workouts: what it would do, and the button that does it. */
interface Proposal {
  preview: ReactNode;
  button: ReactElement;
}

function Note({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}

function describeDays(days: number): string {
  return `${countOf(Math.abs(days), 'day')} ${days < 0 ? 'earlier' : 'later'}`;
}

function describeExceptions({ staying, skipped }: Shift): string {
  const stay = `${countOf(staying.length, 'workout stays', 'workouts stay')} put, being pinned or in the week of a race.`;
  const skip = `${countOf(skipped.length, 'workout')} would no longer fit before race week, and will be skipped.`;
  return [staying.length > 0 && stay, skipped.length > 0 && skip].filter(Boolean).join(' ');
}

function useShift(planning: PlanningStore, firstFrom: IsoDate, firstDays: number): Proposal {
  const apply = useApply();
  const { today } = useStores().clock;
  const [from, setFrom] = useState(firstFrom);
  const [days, setDays] = useState(firstDays);
  const [shift, setShift] = useState<Shift | null>(null);
  useEffect(() => {
    let isCurrent = true;
    planning.previewShift(from, days).then((preview) => isCurrent && setShift(preview), showError);
    return () => void (isCurrent = false);
  }, [planning, from, days]);

  const count = countOf(shift?.moves.length ?? 0, 'workout');
  const isIdle = !shift || shift.moves.length + shift.skipped.length === 0;
  const onlySkips = !isIdle && shift.moves.length === 0 && countOf(shift.skipped.length, 'workout');
  const [label, outcome] = onlySkips
    ? [`Skip ${onlySkips}`, `Skipped ${onlySkips}`]
    : [isIdle ? 'Shift workouts' : `Shift ${count}`, `Shifted ${count} ${describeDays(days)}`];
  const exceptions = shift && describeExceptions(shift);
  return {
    preview: (
      <>
        <DateField label="Everything planned from" value={from} onChange={setFrom} />
        <Stepper
          label="Shift by"
          min={SHIFT_DAYS.min}
          // However long a break was, it can end today.
          max={Math.max(SHIFT_DAYS.max, firstDays)}
          value={days}
          show={describeDays}
          onChange={(next) => setDays(next === 0 ? -days : next)}
        />
        {shift && <MissedWarning count={countMissedAfter(shift, today)} />}
        {shift && <WorkoutList items={shift.moves} most={4} />}
        {shift && isIdle && !exceptions && <Note>Nothing is planned from that day on.</Note>}
        {exceptions ? <Note>{exceptions}</Note> : null}
      </>
    ),
    button: (
      <Button
        large
        look="primary"
        label={label}
        disabled={isIdle}
        onPress={() => apply(outcome, planning.shift(from, days))}
      />
    ),
  };
}

function ShiftSheet({ planning, from }: { planning: PlanningStore; from: IsoDate }): ReactElement {
  const { preview, button } = useShift(planning, from, 1);
  return (
    <Sheet title="Shift workouts" subtitle="For an illness, a trip or a change of date" footer={button}>
      {preview}
    </Sheet>
  );
}

const WAYS = [
  { value: 'move', label: 'Move forward' },
  { value: 'shift', label: 'Shift all' },
  { value: 'skip', label: 'Skip' },
] as const;

interface MissedSheetProps {
  planning: PlanningStore;
  missed: readonly WorkoutLine[];
  moves: readonly Move[];
  advice: MissedAdvice;
  today: IsoDate;
}

const MissedSheet = observer(function MissedSheet({
  planning,
  missed,
  moves,
  advice,
  today,
}: MissedSheetProps) {
  const apply = useApply();
  const [way, setWay] = useState(advice.way);
  const ways = WAYS.filter(({ value }) => value !== 'shift' || advice.shiftFrom);
  const from = advice.shiftFrom ?? today;
  const count = countOf(missed.length, 'workout');
  const proposals: Record<typeof way, Proposal> = {
    shift: useShift(planning, from, daysBetween(from, today)),
    move: {
      preview: (
        <>
          <Note>Onto the quietest of the next seven days. The rest of your plan stays as it is.</Note>
          <WorkoutList items={moves} />
        </>
      ),
      button: (
        <Button
          large
          look="primary"
          label={`Move ${count}`}
          onPress={() => apply(`Moved ${count}`, planning.move(moves))}
        />
      ),
    },
    skip: {
      preview: (
        <>
          <Note>Let them go and carry on. They stay on their days, marked as skipped.</Note>
          <WorkoutList items={missed} />
        </>
      ),
      button: (
        <Button
          large
          look="primary"
          label={`Skip ${count}`}
          onPress={() => apply(`Skipped ${count}`, planning.skip(missed))}
        />
      ),
    },
  };
  return (
    <Sheet
      title={countOf(missed.length, 'missed workout')}
      subtitle="Life happens. Pick up from today."
      footer={proposals[way].button}
    >
      <Segmented label="What to do" options={ways} value={way} onChange={setWay} />
      {proposals[way].preview}
    </Sheet>
  );
});

export async function openMissed(stores: Stores, missed: readonly WorkoutLine[]): Promise<void> {
  const planning = new PlanningStore(stores);
  const [moves, advice] = await Promise.all([planning.catchUp(missed), planning.adviseOn(missed)]);
  await openOverlay(() => (
    <MissedSheet
      planning={planning}
      missed={missed}
      moves={moves}
      advice={advice}
      today={stores.clock.today}
    />
  ));
}

export async function openShift(stores: Stores): Promise<void> {
  await openOverlay(() => (
    <ShiftSheet planning={new PlanningStore(stores)} from={stores.week.selectedDate} />
  ));
}
