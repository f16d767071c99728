import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { clamp } from 'remeda';
import { FONT_FAMILY } from '../font';
import { Row } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { CONTENT_WIDTH, space } from '../tokens';
import { fitLabels, LABEL_SIZE, nearest, plotOf, type AxisLabel, type Plot, type ValueAxis } from './axes';
import { rule } from './shapes';

export interface ChartProps extends Omit<ValueAxis, 'extent'> {
  /** What the chart shows, in a sentence, for those who cannot see it. */
  label: string;
  /** Written above the value axis. */
  unit: string;
  height?: number;
}

interface Drawing {
  marks: ReactNode;
  /** In order of importance, since those that do not fit are dropped. */
  labels: readonly AxisLabel[];
  /** Where the values that answer a touch are, from left to right. */
  stops: readonly number[];
}

interface FrameProps extends ChartProps, ValueAxis {
  draw: (plot: Plot) => Drawing;
  /** The stop that was touched last. */
  selected: number | null;
  onSelect: (stop: number | null) => void;
  describe: (stop: number) => string;
}

const STEPS: Record<string, number> = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * What all charts share: axes, the unit, and reading a value by touch. To a screen reader or a keyboard it is
 * a slider that steps through the values.
 */
export function Frame({
  label,
  unit,
  height = 160,
  draw,
  selected,
  onSelect,
  describe,
  ...axis
}: FrameProps): ReactElement {
  const { colors } = useTheme();
  // A card's likely width, so that the first frame is not empty, and seldom needs a second.
  const guess = Math.min(useWindowDimensions().width, CONTENT_WIDTH) - 60;
  const [measured, setMeasured] = useState<number>();
  const width = measured ?? guess;
  const plot = plotOf(width, height, axis);
  const { marks, labels, stops } = draw(plot);
  const last = stops.length - 1;
  const current = selected !== null && selected <= last ? selected : null;
  const underFinger = useRef<number>(null);
  /** A finger that lands on the value being shown puts it away. */
  const touch = ({ nativeEvent }: GestureResponderEvent, isLanding: boolean): void => {
    const stop = nearest(stops, nativeEvent.locationX);
    if (isLanding || stop !== underFinger.current) onSelect(isLanding && stop === current ? null : stop);
    underFinger.current = stop;
  };
  const step = (name: string): void => {
    const by = STEPS[name];
    if (by) onSelect(clamp((current ?? last) + by, { min: 0, max: last }));
  };
  const control = {
    // VoiceOver steps only through what is `adjustable`, which a browser is given as a slider.
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-valuemin': 0,
    'aria-valuemax': last,
    'aria-valuenow': current ?? last,
    'aria-valuetext': last >= 0 ? describe(current ?? last) : '',
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: { nativeEvent: { actionName: string } }) =>
      step(nativeEvent.actionName),
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event: GestureResponderEvent) => touch(event, true),
    onResponderMove: (event: GestureResponderEvent) => touch(event, false),
    // The touch turned out to be a scroll.
    onResponderTerminate: () => onSelect(null),
  } as const;
  const lettering = { fontSize: LABEL_SIZE, fontFamily: FONT_FAMILY, fill: colors.muted };

  return (
    <View>
      <Row top>
        <Text variant="small" tone="muted">
          {unit}
        </Text>
        <Text variant="small" tabular style={styles.value}>
          {current === null ? '' : describe(current)}
        </Text>
      </Row>
      <View
        accessible
        aria-label={label}
        {...(last >= 0 ? control : { role: 'img' })}
        style={{ height }}
        // A screen that is hidden behind another measures nothing.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && layout.width !== width && setMeasured(layout.width)
        }
      >
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={height}>
            <Path d={plot.yTicks.map(({ y }) => rule(plot.left, width, y)).join('')} stroke={colors.line} />
            {plot.yTicks.map(({ y, label: text }) => (
              <SvgText key={y} x={0} y={y + 4} {...lettering}>
                {text}
              </SvgText>
            ))}
            {marks}
            {fitLabels(labels, plot.left - space.sm, width).map(({ x, label: text }) => (
              <SvgText key={x} x={x} y={height - 4} textAnchor="middle" {...lettering}>
                {text}
              </SvgText>
            ))}
          </Svg>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, textAlign: 'right', fontWeight: '600' },
  // Touches must land on the frame, since their place is given within whatever they land on.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
