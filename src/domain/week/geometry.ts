/**
 * Where a finger is during a drag. These run on the UI thread at every move, so they are worklets, take only
 * plain numbers, and call nothing but each other.
 */

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** A list that takes a drop. */
export interface Zone {
  rect: Rect;
  /** The vertical middle of each of its items, top first, without the dragged one. */
  middles: number[];
  /** What to mark for each place in it: one more than it has items. */
  markers: Rect[];
}

export interface Landing {
  zone: number;
  index: number;
}

const EDGE_DEPTH = 56;
const FASTEST_SCROLL_PER_SEC = 720;

export function contains(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}

/** Where zones overlap, the earlier one wins. */
export function landingAt(zones: readonly Zone[], point: Point): Landing | null {
  'worklet';
  const zone = zones.findIndex(({ rect }) => contains(rect, point));
  const middles = zones[zone]?.middles;
  return middles ? { zone, index: middles.filter((middle) => middle < point.y).length } : null;
}

/** Points per second, faster the deeper the finger is in an edge of the viewport; negative is upwards. */
export function edgeScrollSpeed(viewport: Rect, y: number): number {
  'worklet';
  const intoTop = viewport.y + EDGE_DEPTH - y;
  const intoBottom = y - (viewport.y + viewport.height - EDGE_DEPTH);
  const depth = intoTop > 0 ? -intoTop : Math.max(intoBottom, 0);
  return Math.max(-1, Math.min(depth / EDGE_DEPTH, 1)) * FASTEST_SCROLL_PER_SEC;
}

/** The screen as it was measured when the drag began, or when its layout last changed. */
export interface DragMap {
  /** In the scrolling content's own coordinates, so that they hold at any scroll offset. */
  zones: Zone[];
  viewport: Rect;
  maxScroll: number;
  arrows: { weeks: number; rect: Rect }[];
}

/** What is under the finger: a place to land, an arrow that turns the week, or nothing. */
export interface Hover {
  landing: Landing | null;
  weeks: number;
}

export function hoverAt({ zones, viewport, arrows }: DragMap, finger: Point, scrollY: number): Hover {
  'worklet';
  const inContent = { x: finger.x - viewport.x, y: finger.y - viewport.y + scrollY };
  return {
    landing: contains(viewport, finger) ? landingAt(zones, inContent) : null,
    weeks: arrows.find(({ rect }) => contains(rect, finger))?.weeks ?? 0,
  };
}

export function isSameHover(a: Hover | null, b: Hover | null): boolean {
  'worklet';
  return (
    a?.weeks === b?.weeks && a?.landing?.zone === b?.landing?.zone && a?.landing?.index === b?.landing?.index
  );
}
