import { observer } from 'mobx-react-lite';
import { View, type ViewStyle } from 'react-native';
import type { Rect } from '@/domain/week/geometry';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { useDrag } from './DragState';

function placed({ x, y, width, height }: Rect): ViewStyle {
  return { left: x, top: y, width, height };
}

/** Shows where the lifted item would land: a wash over the day or workout, and a line or outline at the place. */
export const LandingMarker = observer(function LandingMarker() {
  const styles = useStyles();
  const { hover, hoveredZone } = useDrag();
  const marker = hover?.landing && hoveredZone?.markers[hover.landing.index];
  if (!hoveredZone || !marker) return null;
  return (
    <>
      <View style={[styles.overlay, styles.wash, placed(hoveredZone.rect)]} />
      <View testID="landing-place" style={[styles.overlay, styles.marker, placed(marker)]} />
    </>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  overlay: { position: 'absolute', pointerEvents: 'none', borderRadius: radius.md },
  wash: { backgroundColor: colors.text, opacity: 0.07 },
  marker: { borderWidth: 2, borderColor: colors.text },
}));
