import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { clamp } from 'remeda';
import { roundTo } from '@/domain/units';

export const LABEL_SIZE = 11;
/** About the width of a character of an axis label. SVG cannot measure text before drawing it. */
const CHARACTER_WIDTH = 6.4;
const LABEL_GAP = 8;
const MARGIN = { top: 8, right: 6, bottom: 22 };

export interface ValueAxis {
  /** The values that must fit. */
  extent: [number, number];
  /** Puts small values at the top, as for a pace. */
  reversed?: boolean;
  /** No ticks between whole numbers. */
  whole?: boolean;
  formatTick?: (value: number) => string;
}

/** The room inside the axes, in points from the chart's top left corner. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  y: ScaleLinear<number, number>;
  yTicks: { y: number; label: string }[];
}

export interface AxisLabel {
  x: number;
  label: string;
}

/** "2.5", "800", "12k". */
function compact(value: number): string {
  if (value >= 1e6) return `${roundTo(value / 1e6, 0.001)}M`;
  return value >= 1e4 ? `${roundTo(value / 1e3, 0.001)}k` : String(roundTo(value, 0.001));
}

/** One value alone gets some room above and below it. */
function widened([low, high]: [number, number]): [number, number] {
  if (high - low > high * 0.001) return [low, high];
  const room = Math.max(high * 0.1, 1);
  return [Math.max(0, low - room), high + room];
}

export function plotOf(width: number, height: number, axis: ValueAxis): Plot {
  const { extent, reversed, whole, formatTick = compact } = axis;
  const [top, bottom] = [MARGIN.top, height - MARGIN.bottom];
  const count = height < 140 ? 2 : 3;
  const y = scaleLinear(widened(extent), reversed ? [top, bottom] : [bottom, top]).nice(count);
  const yTicks = y
    .ticks(count)
    .filter((value) => !whole || Number.isInteger(value))
    .map((value) => ({ y: y(value), label: formatTick(value) }));
  const left = Math.max(0, ...yTicks.map(({ label }) => label.length)) * CHARACTER_WIDTH + LABEL_GAP;
  return { left, right: width - MARGIN.right, top, bottom, y, yTicks };
}

/** Keeps each label inside the chart, and drops one that would touch an earlier one of the list. */
export function fitLabels(labels: readonly AxisLabel[], from: number, to: number): AxisLabel[] {
  const halfOf = ({ label }: AxisLabel): number => (label.length * CHARACTER_WIDTH) / 2;
  const kept: AxisLabel[] = [];
  for (const each of labels) {
    const x = clamp(each.x, { min: from + halfOf(each), max: to - halfOf(each) });
    const isClear = kept.every((other) => Math.abs(other.x - x) >= halfOf(other) + halfOf(each) + LABEL_GAP);
    if (isClear) kept.push({ ...each, x });
  }
  return kept;
}

/** The index of the position that is nearest to `x`. */
export function nearest(positions: readonly number[], x: number): number {
  return positions.reduce(
    (best, position, index) =>
      Math.abs(position - x) <= Math.abs((positions[best] ?? 0) - x) ? index : best,
    0,
  );
}
