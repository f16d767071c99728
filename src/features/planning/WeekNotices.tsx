import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import type { IsoDate } from '@/domain/model';
import { describeHint } from '@/domain/planning/hints';
import { countOf } from '@/domain/text';
import { Icon, type Glyph } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Tappable, type Action } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { radius, space, TOUCH_SIZE } from '@/ui/tokens';
import { useStores } from '../useStores';
import { loadSheets } from './loadSheets';

interface NoticeProps {
  icon: Glyph;
  label: string;
  /** Shown in place of the label, where two notices share the line. */
  short?: string;
  onPress: Action;
}

function Notice({ icon, label, short, onPress }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={styles.notice} onPress={onPress}>
      <Icon glyph={icon} size={16} tone="warning" />
      <Text variant="caption" style={styles.label}>
        {short ?? label}
      </Text>
      <Icon glyph={ChevronRight} size={16} tone="muted" />
    </Tappable>
  );
}

/** One quiet line for the week's missed workouts and hints. */
export const WeekNotices = observer(function WeekNotices({ firstDay }: { firstDay: IsoDate }) {
  const stores = useStores();
  const { today } = stores.clock;
  useEffect(() => void stores.hints.load(firstDay).catch(showError), [stores, firstDay, today]);

  const missed = stores.hints.missed(firstDay);
  const [hint, ...otherHints] = stores.hints.inWeek(firstDay);
  if (missed.length === 0 && !hint) return null;
  const hasRoomForTitle = otherHints.length === 0 && missed.length === 0;
  return (
    <Row wrap>
      {missed.length > 0 && (
        <Notice
          icon={CalendarClock}
          label={countOf(missed.length, 'missed workout')}
          short={hint && `${missed.length} missed`}
          onPress={async () => (await loadSheets()).openMissed(stores, missed)}
        />
      )}
      {hint && (
        <Notice
          icon={Lightbulb}
          label={
            hasRoomForTitle
              ? `Hint: ${describeHint(hint, stores.settings.units.distance).title}`
              : countOf(otherHints.length + 1, 'hint')
          }
          onPress={async () => (await loadSheets()).openHints(stores, firstDay)}
        />
      )}
    </Row>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));
