import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatWeek } from '@/domain/calendar';
import { weekCaption } from '@/domain/week/caption';
import { IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space, TOUCH_SIZE, typography } from '@/ui/tokens';
import { pickDate } from '../dates';
import { useStores } from '../useStores';
import { useDrag } from './drag/DragState';
import { textWidth } from './textWidth';
import { useWeekClipboard } from './useWeekClipboard';
import { BOARD_WIDTH, useWeekLayout } from './useWeekLayout';
import { WeekMenuButton } from './WeekMenuButton';

const TOOLS_AND_PADDING = 5 * TOUCH_SIZE + space.lg + space.xs;

/** It lights up during a drag, when holding over it turns the week. */
const Arrow = observer(function Arrow({ weeks }: { weeks: 1 | -1 }) {
  const styles = useStyles();
  const { week } = useStores();
  const drag = useDrag();
  const isHovered = drag.hover?.weeks === weeks;
  return (
    <Box ref={drag.landmark(weeks > 0 ? 'next' : 'previous')}>
      <IconButton
        label={weeks > 0 ? 'Next week' : 'Previous week'}
        icon={weeks > 0 ? ChevronRight : ChevronLeft}
        tone={isHovered ? 'inverse' : 'text'}
        style={[drag.lifted && styles.inviting, isHovered && styles.hovered]}
        onPress={() => week.turn(weeks)}
      />
    </Box>
  );
});

const Title = observer(function Title() {
  const styles = useStyles();
  const { clock, week } = useStores();
  const { isCramped, textRoom } = useWeekLayout();
  const title = formatWeek(week.firstDay);
  const caption = weekCaption(week.firstDay, clock.today);
  const fittingSize = isCramped ? Infinity : (textRoom - TOOLS_AND_PADDING) / textWidth(title);

  async function goToDate(): Promise<void> {
    const date = await pickDate('Go to date', week.selectedDate);
    if (date) week.select(date);
  }

  return (
    <Box role="heading" aria-level={1} style={styles.heading}>
      <Tappable
        aria-label={`${caption}, ${title}. Go to date`}
        style={[styles.title, isCramped && styles.oneLine]}
        onPress={goToDate}
      >
        <Text variant="small" tone="muted">
          {caption}
        </Text>
        <Text
          variant="title"
          numberOfLines={1}
          style={{ fontSize: Math.min(fittingSize, typography.title.fontSize) }}
        >
          {title}
        </Text>
      </Tappable>
    </Box>
  );
});

export function WeekHeader(): ReactElement {
  const styles = useStyles();
  const { isCramped } = useWeekLayout();
  const { copy, paste } = useWeekClipboard();
  return (
    <Box style={[styles.header, isCramped && styles.stacked]}>
      <Title />
      <Box style={styles.tools}>
        <Arrow weeks={-1} />
        <Arrow weeks={1} />
        <IconButton label="Copy week" icon={Copy} onPress={copy} />
        <IconButton label="Paste week" icon={ClipboardPaste} onPress={paste} />
        <WeekMenuButton />
      </Box>
    </Box>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    width: '100%',
    maxWidth: BOARD_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingTop: space.xs, paddingBottom: 0 },
  heading: { flexGrow: 1, flexShrink: 1, paddingLeft: space.lg, alignItems: 'flex-start' },
  title: { minHeight: TOUCH_SIZE, maxWidth: '100%', paddingBottom: 6 },
  oneLine: { flexDirection: 'row-reverse', alignItems: 'baseline', gap: space.sm, paddingTop: 6 },
  tools: { flexDirection: 'row', justifyContent: 'space-between' },
  inviting: {
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.fill,
  },
  hovered: { backgroundColor: colors.text },
}));
