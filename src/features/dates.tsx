import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addDays, formatDate, formatNearDate } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import { Box } from '@/ui/elements';
import { Chip, ChipRow } from '@/ui/fields/Chip';
import { PickerField } from '@/ui/fields/SelectField';
import { lazyComponent } from '@/ui/lazyComponent';
import { openOverlay } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { useStores } from './useStores';

const Calendar = lazyComponent(async () => (await import('@/ui/fields/Calendar')).Calendar, {
  preload: false,
});

const SHORTCUTS = [
  { label: 'Today', days: 0 },
  { label: 'Tomorrow', days: 1 },
  { label: 'Yesterday', days: -1 },
];

interface DateSheetProps {
  title: string;
  date: IsoDate;
  onPick: (date: IsoDate) => void;
}

function DateSheet({ title, date, onPick }: DateSheetProps): ReactElement {
  const { clock, settings } = useStores();
  return (
    <Sheet title={title}>
      <ChipRow>
        {SHORTCUTS.map(({ label, days }) => (
          <Chip key={label} label={label} onPress={() => onPick(addDays(clock.today, days))} />
        ))}
      </ChipRow>
      <Box style={styles.calendar}>
        <Calendar date={date} weekStart={settings.current.weekStart} onPick={onPick} />
      </Box>
    </Sheet>
  );
}

export function pickDate(title: string, date: IsoDate): Promise<IsoDate | undefined> {
  return openOverlay<IsoDate>((close) => <DateSheet title={title} date={date} onPick={close} />);
}

interface DateFieldProps {
  label: string;
  value: IsoDate | null;
  /** Shown while there is no date. */
  placeholder?: string;
  hint?: string;
  error?: string | null;
  grow?: boolean;
  onChange: (date: IsoDate) => unknown;
}

export const DateField = observer(function DateField({
  value,
  placeholder = 'None',
  onChange,
  ...field
}: DateFieldProps) {
  const { today } = useStores().clock;
  async function pick(): Promise<void> {
    const date = await pickDate(field.label, value ?? today);
    if (date) await onChange(date);
  }
  const shown = value ? `${formatDate(value, 'shortWeekday')} ${formatNearDate(value, today)}` : placeholder;
  return <PickerField {...field} value={shown} onPress={pick} />;
});

// The calendar's room is kept while its code loads, so that the sheet does not jump.
const styles = StyleSheet.create({ calendar: { minHeight: 350 } });
