import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/ui/theme';

const SIX_DOTS = 'M6 3h.01M10 3h.01M6 8h.01M10 8h.01M6 13h.01M10 13h.01';

/** One path, where the icon set's grip is six shapes: every exercise row draws one at each turn of the week. */
export const Grip = memo(function Grip() {
  return (
    <Svg aria-hidden width={16} height={16}>
      <Path d={SIX_DOTS} stroke={useTheme().colors.outline} strokeWidth={2.4} strokeLinecap="round" />
    </Svg>
  );
});
