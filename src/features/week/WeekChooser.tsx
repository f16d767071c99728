import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { addDays, formatWeek, startOfWeek } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import { weekCaption } from '@/domain/week/caption';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { pickDate } from '../dates';
import { useStores } from '../useStores';

interface WeekChooserProps {
  label: string;
  firstDay: IsoDate;
  onChange: (firstDay: IsoDate) => void;
}

/** A week to step through, or to pick from the calendar. */
export function WeekChooser({ label, firstDay, onChange }: WeekChooserProps): ReactElement {
  const styles = useStyles();
  const { clock, settings } = useStores();

  async function pick(): Promise<void> {
    const date = await pickDate(label, firstDay);
    if (date) onChange(startOfWeek(date, settings.current.weekStart));
  }

  return (
    <Row style={styles.chooser}>
      <IconButton label="Earlier week" icon={ChevronLeft} onPress={() => onChange(addDays(firstDay, -7))} />
      <Tappable aria-label={`${label}: ${formatWeek(firstDay)}`} style={styles.week} onPress={pick}>
        <Text variant="strong" aria-live="polite">
          {formatWeek(firstDay)}
        </Text>
        <Text variant="small" tone="muted">
          {weekCaption(firstDay, clock.today)}
        </Text>
      </Tappable>
      <IconButton label="Later week" icon={ChevronRight} onPress={() => onChange(addDays(firstDay, 7))} />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chooser: { borderRadius: radius.md, backgroundColor: colors.fill, paddingHorizontal: space.xs },
  week: { flex: 1, alignItems: 'center', paddingVertical: space.sm },
}));
