import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pin from 'lucide-react-native/icons/pin';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { clamp } from 'remeda';
import type { Workout } from '@/domain/model';
import { standingOf, type Standing } from '@/domain/week/standing';
import { describeWorkout } from '@/domain/workout/describe';
import { Box } from '@/ui/elements';
import { Icon, type Glyph } from '@/ui/Icon';
import { paint } from '@/ui/paint';
import { SPORT_GLYPHS } from '@/ui/sport';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { radius, space, typography, type Colors, type SportColors } from '@/ui/tokens';
import { useStores } from '../../useStores';
import { textWidth } from '../textWidth';
import { useWeekLayout } from '../useWeekLayout';

const MARKS: Partial<Record<Standing, Glyph>> = {
  done: Check,
  missed: CircleAlert,
  skipped: SkipForward,
  'in progress': Play,
};

const LISTED_EXERCISES = 5;
/** What a narrow column loses to its own padding, and its card's border and padding. */
const NARROW_INSET = 11;
const SMALLEST_NAME = 9;

type Look = Record<'ground' | 'edge' | 'ink', string>;

function lookOf(standing: Standing, { solid, soft }: SportColors, colors: Colors): Look {
  switch (standing) {
    case 'planned':
      return { ground: soft, edge: soft, ink: solid };
    case 'in progress':
      return { ground: soft, edge: solid, ink: solid };
    case 'done':
      return { ground: solid, edge: solid, ink: colors.inverse };
    case 'missed':
      return { ground: 'transparent', edge: solid, ink: solid };
    case 'skipped':
      return { ground: colors.fill, edge: colors.fill, ink: colors.muted };
  }
}

/** Shrinks a little rather than break a word. A first word that is still too long is cut short. */
function NarrowName({ name, color, room }: { name: string; color: string; room: number }): ReactElement {
  const sizes = name.split(/\s+/, 2).map((word) => room / textWidth(word));
  const fontSize = clamp(Math.min(...sizes), { min: SMALLEST_NAME, max: typography.tiny.fontSize });
  return (
    <Text
      variant="tiny"
      color={color}
      numberOfLines={(sizes[0] ?? 0) < SMALLEST_NAME ? 1 : 2}
      allowFontScaling={false}
      style={[styles.name, { fontSize }]}
    >
      {name}
    </Text>
  );
}

const WideBody = observer(function WideBody({ workout, color }: { workout: Workout; color: string }) {
  const { catalog, settings } = useStores();
  const { entries } = workout;
  const listed = entries.length > LISTED_EXERCISES ? entries.slice(0, LISTED_EXERCISES - 1) : entries;
  return (
    <>
      <Text variant="label" color={color} numberOfLines={3}>
        {workout.name}
      </Text>
      <Box style={styles.list}>
        {listed.map(({ id, exerciseId }) => (
          <Text key={id} variant="small" color={color} numberOfLines={1}>
            {catalog.exercise(exerciseId).name}
          </Text>
        ))}
      </Box>
      <Text variant="tiny" color={color}>
        {describeWorkout(workout, catalog.exercise, settings.current.unitSystem)}
      </Text>
    </>
  );
});

/** How a workout looks in its column. Its standing shows in its shape and its mark, as well as in its colour. */
export const CardFace = observer(function CardFace({ workout }: { workout: Workout }) {
  const { catalog, clock } = useStores();
  const { colors, sports } = useTheme();
  const { isWide, columnWidth } = useWeekLayout();
  const type = catalog.type(workout.typeId);
  const standing = standingOf(workout, clock.today);
  const { ground, edge, ink } = lookOf(standing, sports[type.color], colors);
  const mark = MARKS[standing] ?? (workout.pinned && Pin);

  return (
    <Box
      style={[
        styles.card,
        isWide && styles.wideCard,
        standing === 'missed' && styles.dashed,
        paint('backgroundColor', ground),
        paint('borderColor', edge),
      ]}
    >
      <Box style={styles.icons}>
        <Icon glyph={SPORT_GLYPHS[type.icon]} size={isWide ? 18 : 15} color={ink} />
        {mark && <Icon glyph={mark} size={isWide ? 16 : 13} color={ink} strokeWidth={2.6} />}
      </Box>
      {isWide ? (
        <WideBody workout={workout} color={ink} />
      ) : (
        <>
          <NarrowName name={workout.name} color={ink} room={columnWidth - NARROW_INSET} />
          <Text variant="tiny" color={ink} allowFontScaling={false} numberOfLines={1} style={styles.count}>
            {workout.entries.length} ex
          </Text>
        </>
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: 72,
    paddingHorizontal: 3,
    paddingVertical: space.xs,
    gap: space.xxs,
    borderWidth: 1,
    borderRadius: 10,
  },
  wideCard: {
    minHeight: 104,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    gap: space.xs,
    borderRadius: radius.md,
  },
  dashed: { borderStyle: 'dashed' },
  icons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { flexGrow: 1, letterSpacing: -0.1 },
  list: { flexGrow: 1 },
  count: { fontSize: 10, fontWeight: '400' },
});
