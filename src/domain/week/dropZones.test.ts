import { dropZones, moveFor, type Draggable, type MeasuredPlace, type Place } from './dropZones';
import { edgeScrollSpeed, landingAt } from './geometry';

const [MONDAY, TUESDAY] = ['2027-01-04', '2027-01-05'];
const ref = (id: string) => ({ id, date: MONDAY });
const card = (id: string): Draggable => ({ kind: 'workout', workout: ref(id) });
const row = (entryId: string): Draggable => ({ kind: 'exercise', workout: ref('a'), entryId });
const at = (place: Place, x: number, y: number, width: number, height: number): MeasuredPlace => ({
  place,
  rect: { x, y, width, height },
});

// Two columns, with Monday's first workout opened below them.
const places = [
  at({ kind: 'day', date: MONDAY }, 0, 0, 50, 300),
  at({ kind: 'day', date: TUESDAY }, 50, 0, 50, 300),
  at(card('c'), 0, 188, 50, 60),
  at(card('a'), 0, 60, 50, 60),
  at(card('b'), 0, 124, 50, 60),
  at(card('a'), 0, 400, 300, 150),
  at(row('squat'), 0, 460, 300, 44),
  at(row('lunge'), 0, 504, 300, 44),
];

function drop(dragged: Draggable, x: number, y: number) {
  const zones = dropZones(dragged, places);
  const landing = landingAt(zones, { x, y });
  const zone = landing && zones[landing.zone]!;
  return zone && { move: moveFor(dragged, zone, landing.index), marker: zone.markers[landing.index] };
}

test('a workout lands in the slot under the finger, counted without itself', () => {
  const slots = [10, 150, 160, 290].map((y) => drop(card('a'), 20, y)?.move);
  expect(slots).toMatchObject([0, 0, 1, 2].map((slot) => ({ date: MONDAY, slot })));
  expect(drop(card('a'), 70, 200)?.move).toMatchObject({ date: TUESDAY, slot: 0 });
  expect(drop(card('a'), 120, 200)).toBeNull();
});

test('the marker is its own place, a line between cards, or an empty day', () => {
  expect(drop(card('b'), 20, 150)?.marker).toEqual({ x: 0, y: 124, width: 50, height: 60 });
  expect(drop(card('c'), 20, 120)?.marker).toEqual({ x: -9, y: 121.5, width: 68, height: 3 });
  expect(drop(card('c'), 70, 120)?.marker).toEqual({ x: 50, y: 0, width: 50, height: 300 });
});

test('an exercise lands among rows, at the end of a narrow card, or on a day', () => {
  expect(drop(row('lunge'), 100, 465)?.move).toMatchObject({ to: { workout: ref('a'), index: 0 } });
  expect(drop(row('lunge'), 20, 150)?.move).toHaveProperty('to', { workout: ref('b') });
  expect(drop(row('lunge'), 70, 150)?.move).toHaveProperty('to', { date: TUESDAY });
});

test('the gap between two cards starts no workout, and its own card moves nothing', () => {
  expect(drop(row('lunge'), 20, 186)?.move).toHaveProperty('to.workout');
  expect(drop(row('squat'), 20, 80)?.move).toBeNull();
});

test('scrolling speeds up towards each edge, to a limit', () => {
  const viewport = { x: 0, y: 100, width: 300, height: 500 };
  const speeds = [0, 100, 128, 350, 572, 900].map((y) => edgeScrollSpeed(viewport, y));
  expect(speeds).toEqual([-720, -720, -360, 0, 360, 720]);
});
