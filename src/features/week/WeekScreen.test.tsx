import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import type { Workout } from '@/domain/model';
import type { Point, Rect } from '@/domain/week/geometry';
import { haptics } from '@/platform/haptics';
import { anEntry, aWorkout } from '@/testing/builders';
import { renderApp, settle, tap } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const NEXT_ARROW = { x: 220, y: 0, width: 44, height: 44 };

const labelOf = (node: ReactTestInstance) => String(node.props['aria-label'] ?? '');
const inColumn = (weekday: string, y = 100): Point => ({ x: WEEKDAYS.indexOf(weekday) * 50 + 25, y });
const columnOf = (weekday: string) => within(screen.getByLabelText(new RegExp(`^${weekday} \\d+ January`)));

/** Jest lays nothing out, so this stands in: columns 50 wide, each with one card, and the rest far below. */
function rectOf(node: ReactTestInstance): Rect {
  const labels = node.findAll((each) => labelOf(each) !== '').map(labelOf);
  const isColumn = (each: ReactTestInstance) => /^\w+day \d+ January/.test(labelOf(each));
  let column: ReactTestInstance | null = node;
  while (column && !isColumn(column)) column = column.parent;
  if (column) {
    const x = WEEKDAYS.indexOf(labelOf(column).split(' ')[0]!) * 50;
    return isColumn(node) ? { x, y: 50, width: 50, height: 250 } : { x, y: 70, width: 50, height: 70 };
  }
  if (labels.includes('Add workout on Monday')) return { x: 0, y: 0, width: 350, height: 700 };
  return labels.includes('Next week') ? NEXT_ARROW : { x: 0, y: 2000, width: 350, height: 44 };
}

beforeAll(() => {
  Object.assign((View as unknown as { prototype: object }).prototype, {
    getBoundingClientRect(this: View) {
      return rectOf(screen.UNSAFE_root.find((node) => node.instance === this));
    },
  });
});

/** The events of one touch, as the native gesture handler sends them. `fireGestureHandler` cannot pause midway. */
function touch(start: Point) {
  const { handlerTag } = getByGestureTestId('week-drag');
  let [at, state]: [Point, State] = [start, State.UNDETERMINED];
  const enter = (next: State) => {
    act(() =>
      DeviceEventEmitter.emit('onGestureHandlerStateChange', {
        handlerTag,
        oldState: state,
        state: next,
        ...at,
      }),
    );
    state = next;
  };
  enter(State.BEGAN);
  return {
    async lift(element: ReactTestInstance) {
      fireEvent(element, 'longPress');
      await settle();
    },
    async moveTo(point: Point) {
      at = point;
      if (state !== State.ACTIVE) enter(State.ACTIVE);
      act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, state, ...at }));
      await settle();
    },
    async end(how: State = State.END) {
      enter(how);
      await settle();
    },
  };
}

const legDay = () =>
  aWorkout('2027-01-06', [anEntry('squat', [{ reps: 5 }]), anEntry('run', [{ distanceM: 2000 }])], {
    name: 'Leg day',
  });

async function renderWith(...workouts: Workout[]) {
  const app = await openTestApp();
  await app.workouts.add(workouts);
  return renderApp(app);
}

async function liftLegDay() {
  const finger = touch(inColumn('Wednesday'));
  await finger.lift(columnOf('Wednesday').getByRole('button', { name: /^Leg day/ }));
  return finger;
}

test('an empty week says what to do, under its seven + buttons', async () => {
  await renderApp();
  expect(screen.getByText('No workouts this week. Tap + on a day.')).toBeTruthy();
  expect(screen.getAllByRole('button', { name: /^Add workout on/ })).toHaveLength(7);
});

test('a card lifts with a haptic tap, says where it will land, and its drop can be undone', async () => {
  const lift = jest.spyOn(haptics, 'lift');
  const { db } = await renderWith(legDay());
  const finger = await liftLegDay();
  expect(lift).toHaveBeenCalledTimes(1);
  await finger.moveTo(inColumn('Friday'));
  expect(screen.getByText('Move to Friday 8 Jan')).toBeTruthy();
  await finger.end();
  expect(db.day('2027-01-08')).toMatchObject([{ name: 'Leg day' }]);

  await tap('Undo');
  expect(columnOf('Wednesday').getByRole('button', { name: /^Leg day/ })).toBeTruthy();
});

test('within one place the card follows the finger, and React draws nothing', async () => {
  await renderWith(legDay());
  const finger = await liftLegDay();
  await finger.moveTo(inColumn('Friday'));
  const drawn = () => screen.UNSAFE_root.findAll(() => true).map(({ props }) => props);
  const before = drawn();
  await finger.moveTo(inColumn('Friday', 180));
  expect(drawn().filter((props, index) => props !== before[index])).toHaveLength(0);
  const { transform } = screen.getByTestId('lifted', { includeHiddenElements: true }).props.jestAnimatedStyle
    .value;
  expect(transform.slice(0, 2)).toEqual([{ translateX: 200 }, { translateY: 150 }]);
});

test('a drag that the system interrupts, or whose finger has already gone, moves nothing', async () => {
  const { db } = await renderWith(legDay());
  const interrupted = await liftLegDay();
  await interrupted.moveTo(inColumn('Friday'));
  await interrupted.end(State.CANCELLED);
  await interrupted.lift(columnOf('Wednesday').getByRole('button', { name: /^Leg day/ }));
  expect(screen.queryByTestId('lifted', { includeHiddenElements: true })).toBeNull();
  expect(db.day('2027-01-06')).toHaveLength(1);
});

test('holding over an arrow turns the week, and the drag outlives its card', async () => {
  const { db } = await renderWith(legDay());
  const finger = await liftLegDay();
  await finger.moveTo({ x: NEXT_ARROW.x + 20, y: 20 });
  await settle(650);
  await finger.moveTo(inColumn('Monday'));
  await finger.end();
  expect(db.day('2027-01-11')).toMatchObject([{ name: 'Leg day' }]);
});

test('an exercise is dragged onto a card, or moved from its list', async () => {
  const { db } = await renderWith(legDay(), aWorkout('2027-01-07', [], { name: 'Extra' }));
  const finger = touch({ x: 20, y: 400 });
  await finger.lift(screen.getByRole('button', { name: 'Move Squat to…' }));
  await finger.moveTo(inColumn('Thursday'));
  await finger.end();
  expect(db.day('2027-01-07')).toMatchObject([{ entries: [{ exerciseId: 'squat', sets: [{ reps: 5 }] }] }]);

  await tap('Move Squat to…');
  await tap('New workout on Sunday');
  expect(
    columnOf('Sunday').getByRole('button', { name: 'Squat, 1 exercise, Strength, planned' }),
  ).toBeTruthy();
});

test.each([
  [-120, '11–17 Jan'],
  [120, '28 Dec – 3 Jan'],
  [-20, '4–10 Jan'],
])('a swipe of %i shows %s', async (translationX, title) => {
  await renderApp();
  fireGestureHandler(getByGestureTestId('week-swipe'), [
    {},
    { translationX, velocityX: 0 },
    { state: State.END, translationX, velocityX: 0 },
  ]);
  await settle();
  expect(screen.getByText(title)).toBeTruthy();
});

test('Paste says when there is nothing to paste, and then pastes a copy into the next week', async () => {
  await renderWith(legDay());
  await tap('Paste week');
  expect(screen.getByText('Nothing to paste')).toBeTruthy();
  await tap('Copy week');
  await tap('Paste week');
  await tap('Paste');
  expect(screen.getByText('11–17 Jan')).toBeTruthy();
  expect(columnOf('Wednesday').getByRole('button', { name: /^Leg day.*planned$/ })).toBeTruthy();
});
