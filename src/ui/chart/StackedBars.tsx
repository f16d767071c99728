import { scaleBand } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { G, Line, Path } from 'react-native-svg';
import { groupBy, range, sumBy } from 'remeda';
import { useTheme } from '../theme';
import { Frame, type ChartProps } from './Frame';
import { roundedBox } from './shapes';

export interface Bar {
  /** Under the bar, where there is room. */
  label: string;
  /** The answer to a touch: "4–10 Jan · 5 h 20 min". */
  text: string;
  /** From the bottom up. */
  parts: readonly { value: number; color: string }[];
}

interface StackedBarsProps extends ChartProps {
  bars: readonly Bar[];
  /** Draws a line across at this value. */
  target?: number;
  /** Told which bar is being read, if any. */
  onSelect?: (index: number | null) => void;
}

const WIDEST_BAR = 44;
const LABEL_CHARACTER_ROOM = 8;

/** The bars to label: evenly spaced, and always the last. */
function labelled(bars: readonly Bar[], step: number): number[] {
  const room = Math.max(...bars.map(({ label }) => label.length + 1)) * LABEL_CHARACTER_ROOM;
  const every = Math.ceil(room / step);
  return range(0, bars.length)
    .filter((index) => (bars.length - 1 - index) % every === 0)
    .reverse();
}

interface Block {
  color: string;
  outline: string;
}

function blocksOf({ parts }: Bar, x: number, width: number, toY: (value: number) => number): Block[] {
  const gap = width > 10 ? 1.5 : 0;
  let total = 0;
  return parts
    .filter(({ value }) => value > 0)
    .map(({ value, color }, place) => {
      const [base, y] = [toY(total), toY((total += value))];
      const height = Math.max(1, base - y - (place > 0 ? gap : 0));
      return { color, outline: roundedBox({ x, y, width, height }, Math.min(3, width / 5)) };
    });
}

function pathsOf(blocks: readonly Block[]): ReactElement[] {
  return Object.entries(groupBy(blocks, ({ color }) => color)).map(([color, alike]) => (
    <Path key={color} d={alike.map(({ outline }) => outline).join('')} fill={color} />
  ));
}

export function StackedBars({ bars, target, onSelect, ...chart }: StackedBarsProps): ReactElement {
  const { colors } = useTheme();
  const [selected, setSelected] = useState<number | null>(null);
  const tallest = Math.max(target ?? 0, ...bars.map(({ parts }) => sumBy(parts, (part) => part.value)));
  return (
    <Frame
      {...chart}
      extent={[0, tallest]}
      selected={selected}
      onSelect={(index) => {
        setSelected(index);
        onSelect?.(index);
      }}
      describe={(index) => bars[index]?.text ?? ''}
      draw={({ left, right, y }) => {
        const band = scaleBand(range(0, bars.length), [left, right]).paddingInner(0.22).paddingOuter(0.05);
        const width = Math.min(band.bandwidth(), WIDEST_BAR);
        const middles = bars.map((_, index) => (band(index) ?? 0) + band.bandwidth() / 2);
        const blocks = bars.map((bar, index) => blocksOf(bar, (middles[index] ?? 0) - width / 2, width, y));
        const touched = blocks[selected ?? -1];
        return {
          stops: middles,
          labels: labelled(bars, band.step()).map((index) => ({
            x: middles[index] ?? 0,
            label: bars[index]?.label ?? '',
          })),
          marks: (
            <>
              <G opacity={touched ? 0.35 : 1}>{pathsOf(blocks.flat())}</G>
              {touched && pathsOf(touched)}
              {target !== undefined && (
                <Line
                  x1={left}
                  x2={right}
                  y1={y(target)}
                  y2={y(target)}
                  stroke={colors.outline}
                  strokeDasharray={[4, 4]}
                />
              )}
            </>
          ),
        };
      }}
    />
  );
}
