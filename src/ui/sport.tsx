import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart-pulse';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Person from 'lucide-react-native/icons/person-standing';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import Trees from 'lucide-react-native/icons/trees';
import Ball from 'lucide-react-native/icons/volleyball';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { SportIcon, WorkoutType } from '@/domain/model';
import { Box } from './elements';
import { Icon, type Glyph } from './Icon';
import { paint } from './paint';
import { useTheme } from './theme';

export const SPORT_GLYPHS: Record<SportIcon, Glyph> = {
  dumbbell: Dumbbell,
  footprints: Footprints,
  bike: Bike,
  waves: Waves,
  flower: Flower,
  sailboat: Sailboat,
  trees: Trees,
  person: Person,
  flame: Flame,
  mountain: Mountain,
  snowflake: Snowflake,
  target: Target,
  ball: Ball,
  activity: Activity,
  heart: Heart,
  zap: Zap,
  swords: Swords,
  music: Music,
};

interface SportBadgeProps {
  type: Pick<WorkoutType, 'icon' | 'color'>;
  size?: number;
  /** Filled, as for a workout that is done. */
  solid?: boolean;
}

/** A sport's icon on its colour. */
export const SportBadge = memo(function SportBadge({ type, size = 40, solid }: SportBadgeProps) {
  const { colors, sports } = useTheme();
  const sport = sports[type.color];
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <Box style={[styles.badge, shape, paint('backgroundColor', solid ? sport.solid : sport.soft)]}>
      <Icon glyph={SPORT_GLYPHS[type.icon]} size={size / 2} color={solid ? colors.inverse : sport.solid} />
    </Box>
  );
});

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
