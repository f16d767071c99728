import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatClock } from '@/domain/duration';
import type { PlayerState } from '@/domain/model';
import { elapsedSeconds, shownSeconds } from '@/domain/player/clock';
import type { PlayerView } from '@/domain/player/describe';
import { Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useNow } from '@/ui/useNow';

const REDRAW_MS = 200;

interface PlayerClockProps {
  player: PlayerState;
  /** A rest is green, as it is between lifts, so that a glance tells it from the work. */
  isWaiting: boolean;
  notesAt: PlayerView['notesAt'];
  /** Goes between the bar and the figure, and is not redrawn with them. */
  children: ReactNode;
}

export function PlayerClock({ player, isWaiting, notesAt, children }: PlayerClockProps): ReactElement {
  const { colors } = useTheme();
  const now = useNow(REDRAW_MS);
  const seconds = shownSeconds(player, now);
  return (
    <Stack gap="xs">
      <ProgressBar
        height={4}
        fraction={player.seconds ? 1 - elapsedSeconds(player, now) / player.seconds : 0}
        colors={isWaiting ? { solid: colors.success, soft: colors.successSoft } : undefined}
      />
      {children}
      <Row gap="md">
        <Text
          role="timer"
          variant="display"
          tone={player.pausedAt ? 'muted' : isWaiting ? 'success' : 'text'}
          tabular
          maxFontSizeMultiplier={1}
          style={[styles.figure, seconds >= 3600 && styles.longFigure]}
        >
          {formatClock(seconds)}
        </Text>
        <Stack grow>
          {notesAt(seconds).map((note, line) => (
            <Text key={line} variant="caption" tone="muted" tabular numberOfLines={1} style={styles.note}>
              {note}
            </Text>
          ))}
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Large enough to read from a mat.
  figure: { fontSize: 68, lineHeight: 72, letterSpacing: -2 },
  // "1:00:00" leaves room for the splits on the narrowest phone.
  longFigure: { fontSize: 46, letterSpacing: -1 },
  note: { textAlign: 'right' },
});
