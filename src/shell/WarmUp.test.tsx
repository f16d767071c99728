import { screen } from '@testing-library/react-native';
import type { Workout } from '@/domain/model';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { renderApp, settle } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';
import { Span } from '@/ui/elements';

jest.mock('@/ui/elements', () => {
  const actual = jest.requireActual('@/ui/elements');
  return { ...actual, Span: jest.fn(actual.Span) };
});

const TODAY = '2027-01-06';
const entries = () => [
  anEntry('squat', [{ weightKg: 100, reps: 5 }]),
  anEntry('plank', [{ durationSec: 60 }]),
];

/** A text from the library, the editor, the live screen, the rest bar and the summary. */
const EVERY_SCREEN = ['Workout templates', 'Save as template', 'Finish', '+15 s', 'Legs done'];

// Rehearsal hides an error from the user, but React still logs it, and that fails a test.
test.each<[string, Workout[], string[]]>([
  ['an empty week', [], ['Workout templates', 'New workout']],
  ['a planned workout', [aWorkout(TODAY, entries(), { name: 'Legs' })], EVERY_SCREEN],
  ['a completed workout', [aCompletedWorkout(TODAY, entries(), { name: 'Legs' })], EVERY_SCREEN],
  ['an empty workout on another day', [aWorkout('2027-01-04', [], { name: 'Legs' })], EVERY_SCREEN],
])(
  'with %s, the warm-up draws the everyday screens unseen and stores nothing',
  async (_, workouts, texts) => {
    const app = await openTestApp();
    for (const workout of workouts) app.workouts.put(workout);
    // The live screen records its offer of alerts, which must be kept for when it can be seen.
    app.services.alerts.status = { notifications: 'askable', exactAlarms: 'notNeeded' };
    await renderApp(await app.restart());
    const stored = new Map(app.services.store.values);
    const span = jest.mocked(Span).mockClear();

    await settle(1000);

    const drawn = span.mock.calls.map(([{ children }]) => [children].flat().join(''));
    expect(drawn).toEqual(expect.arrayContaining(texts));
    expect(texts.filter((text) => screen.queryByText(text, { includeHiddenElements: true }))).toEqual([]);
    expect(app.services.store.values).toEqual(stored);
    expect(app.services.alerts).toMatchObject({ pending: [], signals: [] });
  },
);
