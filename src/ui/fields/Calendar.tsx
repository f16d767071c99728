import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { localDateOf } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import { Icon } from '../Icon';
import { textStyles } from '../Text';
import { useTheme } from '../theme';
import { radius, space, TOUCH_SIZE } from '../tokens';
import './pickerInLocalTime';

export interface CalendarProps {
  date: IsoDate;
  weekStart: number;
  onPick: (date: IsoDate) => unknown;
}

const components = { IconPrev: <Icon glyph={ChevronLeft} />, IconNext: <Icon glyph={ChevronRight} /> };

export function Calendar({ date, weekStart, onPick }: CalendarProps): ReactElement {
  const { colors } = useTheme();
  const label = { ...textStyles.body, color: colors.text };
  const cell = { borderRadius: radius.md };
  const chosen = { backgroundColor: colors.text };
  const chosenLabel = { ...textStyles.strong, color: colors.inverse };
  const control = {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const title = { ...textStyles.strong, color: colors.text, paddingHorizontal: space.xs };
  return (
    <DateTimePicker
      mode="single"
      date={date}
      firstDayOfWeek={weekStart}
      containerHeight={300}
      components={components}
      onChange={({ date: picked }) => onPick(localDateOf(picked as Date))}
      styles={{
        button_prev: control,
        button_next: control,
        month_selector: control,
        year_selector: control,
        month_selector_label: title,
        year_selector_label: title,
        weekday_label: { ...textStyles.small, color: colors.muted },
        day: cell,
        day_label: label,
        today: { backgroundColor: colors.fill },
        selected: chosen,
        selected_label: chosenLabel,
        month: cell,
        month_label: label,
        selected_month: chosen,
        selected_month_label: chosenLabel,
        year: cell,
        year_label: label,
        selected_year: chosen,
        selected_year_label: chosenLabel,
      }}
    />
  );
}
