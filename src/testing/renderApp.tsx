import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/shell/App';
import { openTestApp, type TestApp } from './testApp';

type Drawn = ReturnType<typeof screen.toJSON>;

/** A phone refuses text outside a Text, which a browser and the test renderer both let pass. */
function looseTextIn(drawn: Drawn | string): string[] {
  if (typeof drawn === 'string') return [drawn];
  if (Array.isArray(drawn)) return drawn.flatMap(looseTextIn);
  return drawn?.type === 'Text' ? [] : (drawn?.children ?? []).flatMap(looseTextIn);
}

/** Lets promises, lazy screens and timers run for a while. */
export async function settle(ms = 200): Promise<void> {
  // React draws as each `act` ends, so a screen that loads in one starts its timers in the next.
  for (const step of [0, ms, 0]) await act(() => jest.advanceTimersByTimeAsync(step));
  expect({ looseText: looseTextIn(screen.toJSON()) }).toEqual({ looseText: [] });
}

/** Draws the whole app, as a phone would, on the real stores. */
export async function renderApp(app?: TestApp): Promise<TestApp> {
  const opened = app ?? (await openTestApp());
  render(<App opening={Promise.resolve(opened)} />);
  await settle();
  return opened;
}

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}
