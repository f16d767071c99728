import { observer } from 'mobx-react-lite';
import { addDays, endOfMonth, formatNearDate } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import { PickerField } from '@/ui/fields/SelectField';
import { choose } from '@/ui/overlay/dialogs';
import { pickDate } from '../dates';
import { useStores } from '../useStores';

const LABEL = 'End date';
const NO_END = 'No end';
const OTHER = 'other';

interface EndDateFieldProps {
  value: IsoDate | null;
  error: string | undefined;
  onChange: (date: IsoDate | null) => void;
}

/** The usual deadlines in one tap, any other from the calendar, or none. */
export const EndDateField = observer(function EndDateField({ value, error, onChange }: EndDateFieldProps) {
  const { today } = useStores().clock;
  const deadline = (label: string, date: IsoDate): { label: string; value: IsoDate; detail: string } => ({
    label,
    value: date,
    detail: formatNearDate(date, today),
  });

  async function pick(): Promise<void> {
    const options = [
      { label: NO_END, value: null },
      deadline('End of this month', endOfMonth(today)),
      deadline('In 12 weeks', addDays(today, 12 * 7)),
      deadline('End of this year', `${today.slice(0, 4)}-12-31`),
      { label: 'Choose a date…', value: OTHER },
    ];
    const picked = await choose(LABEL, options, value);
    const date = picked === OTHER ? await pickDate(LABEL, value ?? today) : picked;
    if (date !== undefined) onChange(date);
  }

  return (
    <PickerField
      grow
      label={LABEL}
      value={value ? formatNearDate(value, today) : NO_END}
      error={error}
      onPress={pick}
    />
  );
});
