import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderApp, settle, tap, type } from '@/testing/renderApp';

let newestFirst: (() => boolean | null | undefined)[] = [];

beforeEach(() => {
  newestFirst = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    const listener = handler as (typeof newestFirst)[number];
    newestFirst = [listener, ...newestFirst];
    return { remove: () => (newestFirst = newestFirst.filter((other) => other !== listener)) };
  });
});

/** As Android does: the newest listener first, and the app is left if none takes the press. */
async function pressBack() {
  let staysInApp = false;
  act(() => void (staysInApp = newestFirst.some((listener) => listener())));
  await settle(500);
  return staysInApp;
}

describe("Android's back button", () => {
  test('closes sheets one at a time, then returns to Week, and only then leaves the app', async () => {
    await renderApp();
    await tap('Settings', 'tab');
    await tap('Upgrade');
    await tap('Terms of use');

    await pressBack();
    expect(screen.queryByText(/not medical advice/)).toBeNull();
    expect(screen.getByText('Hybrid Planner PRO')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('Hybrid Planner PRO')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
    await pressBack();
    expect(screen.getByRole('tab', { name: 'Week' })).toBeSelected();
    expect(await pressBack()).toBe(false);
  });

  test('answers no to a question', async () => {
    const { db } = await renderApp();
    await tap('Settings', 'tab');
    await tap('Delete all data');
    expect(await pressBack()).toBe(true);
    expect([screen.queryByText('Delete all data?'), db.generation]).toEqual([null, 0]);
  });

  test('leaves the editor with what was typed saved', async () => {
    const { db } = await renderApp();
    await tap('Add workout on Tuesday');
    await type('Name', 'Leg day');
    expect(await pressBack()).toBe(true);
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(db.day('2027-01-05')).toMatchObject([{ name: 'Leg day' }]);
  });
});
