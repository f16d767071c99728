import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { clamp, range } from 'remeda';
import { formatClock } from '@/domain/duration';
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
  /** `whole` has none between whole numbers, and `clock` reads the values as seconds. */
  ticks?: 'whole' | 'clock';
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

/** An extent widened to round values, and the ticks within it. */
interface Steps {
  domain: number[];
  values: number[];
}

function numberSteps(extent: [number, number], count: number): Steps {
  const scale = scaleLinear(extent, [0, 1]).nice(count);
  return { domain: scale.domain(), values: scale.ticks(count) };
}

const ROUND_SECONDS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800];

function clockSteps([low, high]: [number, number], count: number): Steps {
  const least = (high - low) / (count + 1);
  const step = ROUND_SECONDS.find((each) => each >= least) ?? Math.ceil(least / 3600) * 3600;
  const [first, last] = [Math.floor(low / step), Math.ceil(high / step)];
  return { domain: [first * step, last * step], values: range(first, last + 1).map((index) => index * step) };
}

export function plotOf(width: number, height: number, { extent, reversed, ticks }: ValueAxis): Plot {
  const [top, bottom] = [MARGIN.top, height - MARGIN.bottom];
  const [stepsFor, format] = ticks === 'clock' ? [clockSteps, formatClock] : [numberSteps, compact];
  const { domain, values } = stepsFor(widened(extent), height < 140 ? 2 : 3);
  const y = scaleLinear(domain, reversed ? [top, bottom] : [bottom, top]);
  const yTicks = values
    .filter((value) => ticks !== 'whole' || Number.isInteger(value))
    .map((value) => ({ y: y(value), label: format(value) }));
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
