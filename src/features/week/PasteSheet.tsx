import { useState, type ReactElement } from 'react';
import { addDays, daysBetween, formatWeek } from '@/domain/calendar';
import type { WeekClipboard } from '@/domain/model';
import { includingPinned } from '@/domain/planning/replacing';
import { countOf } from '@/domain/text';
import type { PasteOptions } from '@/domain/week/clipboard';
import { hasLogsApartFromPlan } from '@/domain/workout/workouts';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/fields/Segmented';
import { SwitchRow } from '@/ui/fields/SwitchRow';
import { confirm } from '@/ui/overlay/dialogs';
import { Sheet } from '@/ui/overlay/Sheet';
import { Text } from '@/ui/Text';
import { useStores } from '../useStores';
import { WeekChooser } from './WeekChooser';

const MODES = [
  { value: 'append', label: 'Append' },
  { value: 'replace', label: 'Replace' },
] as const;

const WHAT_STAYS = 'Completed, started and skipped workouts stay.';

interface PasteSheetProps {
  contents: WeekClipboard;
  onPaste: (options: PasteOptions) => void;
}

export function PasteSheet({ contents, onPaste }: PasteSheetProps): ReactElement {
  const { clipboard, week } = useStores();
  const [options, setOptions] = useState<PasteOptions>(() => {
    // Straight after a copy, the week that is wanted is the next one.
    const isOnSource = Math.abs(daysBetween(contents.sourceWeekStart, week.firstDay)) < 4;
    return { firstDay: addDays(week.firstDay, isOnSource ? 7 : 0), mode: 'append', basis: 'planned' };
  });
  const change = (values: Partial<PasteOptions>): void => setOptions({ ...options, ...values });

  async function paste(): Promise<void> {
    const { firstDay, mode } = options;
    const deleted = mode === 'replace' ? await clipboard.replaceable(firstDay) : [];
    const isAgreed =
      deleted.length === 0 ||
      (await confirm({
        title: `Replace ${countOf(deleted.length, 'planned workout')}?`,
        message: `This deletes what is still planned for ${formatWeek(firstDay)}${includingPinned(deleted)}. ${WHAT_STAYS}`,
        confirmLabel: 'Replace',
        destructive: true,
      }));
    if (isAgreed) onPaste(options);
  }

  return (
    <Sheet
      title="Paste week"
      subtitle={`${countOf(contents.workouts.length, 'workout')} from ${formatWeek(contents.sourceWeekStart)}`}
      footer={<Button large look="primary" label="Paste" onPress={paste} />}
    >
      <WeekChooser
        label="Target week"
        firstDay={options.firstDay}
        onChange={(firstDay) => change({ firstDay })}
      />
      <Segmented
        label="How to paste"
        options={MODES}
        value={options.mode}
        onChange={(mode) => change({ mode })}
      />
      <Text variant="caption" tone="muted">
        {options.mode === 'append'
          ? 'Adds to the workouts that the week already has.'
          : `Deletes the week’s planned workouts first. ${WHAT_STAYS}`}
      </Text>
      {hasLogsApartFromPlan(contents.workouts) && (
        <SwitchRow
          label="Use what I did"
          detail="Plans the weights, reps and distances that you logged."
          value={options.basis === 'done'}
          onChange={(isOn) => change({ basis: isOn ? 'done' : 'planned' })}
        />
      )}
    </Sheet>
  );
}
