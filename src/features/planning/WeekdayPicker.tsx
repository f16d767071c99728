import { observer } from 'mobx-react-lite';
import { useWindowDimensions } from 'react-native';
import { range } from 'remeda';
import { WEEKDAY_NAMES } from '@/domain/calendar';
import { Box } from '@/ui/elements';
import { Field } from '@/ui/fields/Input';
import { SHEET_PADDING } from '@/ui/overlay/Sheet';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, TOUCH_SIZE } from '@/ui/tokens';
import { useStores } from '../useStores';

interface WeekdayPickerProps {
  value: readonly number[];
  error: string | null;
  onChange: (weekdays: number[]) => void;
}

export const WeekdayPicker = observer(function WeekdayPicker({ value, error, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const { weekStart } = useStores().settings.current;
  // On the narrowest phones, seven full targets need some of the sheet's padding.
  const overhang = Math.max(0, SHEET_PADDING + (7 * TOUCH_SIZE - useWindowDimensions().width) / 2);
  return (
    <Field label="Training days" error={error}>
      <Box role="group" aria-label="Training days" style={[styles.days, { marginHorizontal: -overhang }]}>
        {range(0, 7).map((offset) => {
          const weekday = (weekStart + offset) % 7;
          const name = WEEKDAY_NAMES[weekday] ?? '';
          const isOn = value.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isOn}
              style={[styles.day, isOn && styles.on]}
              onPress={() => onChange(isOn ? value.filter((each) => each !== weekday) : [...value, weekday])}
            >
              <Text variant="label" tone={isOn ? 'inverse' : 'text'} maxFontSizeMultiplier={1.2}>
                {name.slice(0, 3)}
              </Text>
            </Tappable>
          );
        })}
      </Box>
    </Field>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    borderWidth: 2,
    borderColor: colors.surface,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  on: { backgroundColor: colors.text },
}));
