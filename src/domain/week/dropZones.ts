import { sortBy } from 'remeda';
import type { IsoDate, WorkoutRef } from '../model';
import { contains, type Rect, type Zone } from './geometry';
import type { EntryDestination, EntryRef } from './moveExercise';

export type Draggable = { kind: 'workout'; workout: WorkoutRef } | ({ kind: 'exercise' } & EntryRef);

/** Something on the Week screen that can be dragged or dropped on. A day can be shown twice. */
export type Place = Draggable | { kind: 'day'; date: IsoDate };

export interface MeasuredPlace {
  place: Place;
  rect: Rect;
}

/** A zone, and the day or workout that it stands for. */
export interface DropZone extends Zone {
  place: Place;
  /** False where the zone does not show its items, so that a drop can only add to their end. */
  showsOrder: boolean;
}

export type Move =
  | { kind: 'workout'; workout: WorkoutRef; date: IsoDate; slot: number }
  | { kind: 'exercise'; from: EntryRef; to: EntryDestination };

const LINE_THICKNESS = 3;
/** Enough to show on both sides of the lifted card, which covers the rest of the line. */
const LINE_OVERHANG = 9;
/** Covers the gap between two cards, so that a finger crossing it does not fall through to their day. */
const CARD_MARGIN = 4;

export function dateOf(place: Place): IsoDate {
  return place.kind === 'day' ? place.date : place.workout.date;
}

export function isSamePlace(a: Draggable, b: Place): boolean {
  if (b.kind === 'day' || a.workout.id !== b.workout.id) return false;
  return a.kind === 'exercise' ? b.kind === 'exercise' && a.entryId === b.entryId : b.kind === 'workout';
}

const middleOf = (rect: Rect): number => rect.y + rect.height / 2;

function lineAt({ x, width }: Rect, y: number): Rect {
  return {
    x: x - LINE_OVERHANG,
    y: y - LINE_THICKNESS / 2,
    width: width + 2 * LINE_OVERHANG,
    height: LINE_THICKNESS,
  };
}

/** A line above each item and one below the last; but the dragged item's own place is marked as it stands. */
function listZone(
  { place, rect }: MeasuredPlace,
  items: readonly MeasuredPlace[],
  dragged: Draggable,
): DropZone {
  const inside = sortBy(
    items.filter((item) => contains(rect, { x: item.rect.x + item.rect.width / 2, y: middleOf(item.rect) })),
    (item) => item.rect.y,
  );
  const others = inside.filter((item) => !isSamePlace(dragged, item.place)).map((item) => item.rect);
  const last = others.at(-1);
  const markers = [
    ...others.map((item) => lineAt(item, item.y - 1)),
    last ? lineAt(last, last.y + last.height + 1) : rect,
  ];
  inside.forEach((item, index) => {
    if (isSamePlace(dragged, item.place)) markers[index] = item.rect;
  });
  return { place, rect, middles: others.map(middleOf), markers, showsOrder: inside.length > 0 };
}

function withMargin(zone: DropZone): DropZone {
  const { rect } = zone;
  return { ...zone, rect: { ...rect, y: rect.y - CARD_MARGIN, height: rect.height + 2 * CARD_MARGIN } };
}

/** A workout drops among a day's workouts. An exercise drops into a workout, or else starts one on a day. */
export function dropZones(dragged: Draggable, places: readonly MeasuredPlace[]): DropZone[] {
  const all = (kind: Place['kind']): MeasuredPlace[] => places.filter(({ place }) => place.kind === kind);
  const [days, workouts, exercises] = [all('day'), all('workout'), all('exercise')];
  if (dragged.kind === 'workout') return days.map((day) => listZone(day, workouts, dragged));
  return [
    ...workouts.map((workout) => withMargin(listZone(workout, exercises, dragged))),
    ...days.map((day) => listZone(day, [], dragged)),
  ];
}

/** What a drop at a place in a zone asks for; null when it would leave things as they are. */
export function moveFor(dragged: Draggable, zone: DropZone, index: number): Move | null {
  const { place, showsOrder } = zone;
  if (dragged.kind === 'workout') {
    return { kind: 'workout', workout: dragged.workout, date: dateOf(place), slot: index };
  }
  const from = { workout: dragged.workout, entryId: dragged.entryId };
  if (place.kind === 'day') return { kind: 'exercise', from, to: { date: place.date } };
  if (showsOrder) return { kind: 'exercise', from, to: { workout: place.workout, index } };
  return place.workout.id === dragged.workout.id
    ? null
    : { kind: 'exercise', from, to: { workout: place.workout } };
}
