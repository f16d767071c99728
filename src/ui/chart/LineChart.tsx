import { scaleLinear } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import type { AxisLabel } from './axes';
import { Frame, type ChartProps } from './Frame';
import { dot } from './shapes';

export interface Point {
  x: number;
  y: number;
}

export interface Series {
  /** From left to right. */
  points: readonly Point[];
  color: string;
  /** `planned` is what is still to come, and `guide` a thin line to compare with. */
  look?: 'solid' | 'planned' | 'guide';
  /** A value holds until the next point. */
  stepped?: boolean;
  filled?: boolean;
  dots?: 'each' | 'last';
  /** Makes the points answer a touch: gives a point's text. */
  describe?: (index: number) => string;
  /** The points that answer, where the first or last ones only shape the line. */
  touchable?: [from: number, to: number];
}

interface LineChartProps extends ChartProps {
  /** Later ones are drawn on top. */
  series: readonly Series[];
  xExtent: [number, number];
  xLabels: readonly AxisLabel[];
  fromZero?: boolean;
}

const STROKES = {
  solid: { strokeWidth: 2.25 },
  planned: { strokeWidth: 2, strokeDasharray: [1, 5] },
  guide: { strokeWidth: 1, strokeDasharray: [4, 4] },
};
/** More dots than this would run together. */
const MOST_DOTS = 40;
const DOT_ROOM = 4;

interface MarksProps {
  bottom: number;
  series: Series;
  toX: (x: number) => number;
  toY: (y: number) => number;
}

function Marks({ series, toX, toY, bottom }: MarksProps): ReactElement {
  const { points, color, look = 'solid', stepped, filled, dots } = series;
  const curve = stepped ? curveStepAfter : curveLinear;
  const [x, y] = [(point: Point) => toX(point.x), (point: Point) => toY(point.y)];
  const dotted = dots === 'each' && points.length <= MOST_DOTS ? points : points.slice(-1);
  return (
    <>
      {filled && (
        <Path
          d={area<Point>(x, bottom, y).curve(curve).digits(1)(points) ?? ''}
          fill={color}
          fillOpacity={0.12}
        />
      )}
      <Path
        d={line<Point>(x, y).curve(curve).digits(1)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeLinejoin="round"
        strokeLinecap="round"
        {...STROKES[look]}
      />
      {dots && (
        <Path
          d={dotted.map((point) => dot(x(point), y(point), point === dotted.at(-1) ? 4.5 : 2.5)).join('')}
          fill={color}
        />
      )}
    </>
  );
}

function extentOf(series: readonly Series[], fromZero = false): [number, number] {
  let [low, high] = [fromZero ? 0 : Infinity, 0];
  for (const { y } of series.flatMap((each) => each.points))
    [low, high] = [Math.min(low, y), Math.max(high, y)];
  return [Math.min(low, high), high];
}

export function LineChart({ series, xExtent, xLabels, fromZero, ...chart }: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [selected, setSelected] = useState<number | null>(null);
  const stops = series.flatMap(({ points, color, describe, touchable }) =>
    describe
      ? points
          .map((point, index) => ({ point, color, text: () => describe(index) }))
          .slice(...(touchable ?? []))
      : [],
  );
  const touched = stops[selected ?? -1];
  return (
    <Frame
      {...chart}
      extent={extentOf(series, fromZero)}
      selected={selected}
      onSelect={setSelected}
      describe={(stop) => stops[stop]?.text() ?? ''}
      draw={({ left, right, top, bottom, y }) => {
        const x = scaleLinear(xExtent, [left + DOT_ROOM, right]);
        return {
          labels: xLabels.map((each) => ({ ...each, x: x(each.x) })),
          stops: stops.map(({ point }) => x(point.x)),
          marks: (
            <>
              {series.map(
                (each, index) =>
                  each.points.length > 0 && (
                    <Marks key={index} series={each} toX={x} toY={y} bottom={bottom} />
                  ),
              )}
              {touched && (
                <G transform={`translate(${x(touched.point.x)})`}>
                  <Line x1={0} x2={0} y1={top} y2={bottom} stroke={colors.outline} />
                  <Circle
                    cx={0}
                    cy={y(touched.point.y)}
                    r={5}
                    fill={colors.surface}
                    stroke={touched.color}
                    strokeWidth={2.5}
                  />
                </G>
              )}
            </>
          ),
        };
      }}
    />
  );
}
