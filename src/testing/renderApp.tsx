import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/shell/App';
import { openTestApp, type TestApp } from './testApp';

/** Lets promises, lazy screens and timers run for a while. */
export async function settle(ms = 200): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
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
