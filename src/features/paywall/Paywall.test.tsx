import { act, screen } from '@testing-library/react-native';
import { fakeServices } from '@/testing/fakeServices';
import { renderApp, settle, tap, type } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

const UNAVAILABLE = 'Store unavailable, try again';
const BUY = 'Subscribe for $19.99 a year';

async function openSettings() {
  const app = await renderApp();
  await tap('Settings', 'tab');
  return app;
}

async function openPaywall() {
  const app = await openSettings();
  await tap('Upgrade');
  return app;
}

const isOpen = () => screen.queryByText('Hybrid Planner PRO') !== null;

test("shows all that the stores' reviews ask for", async () => {
  await openPaywall();
  expect(screen.getByText('Unlimited goals')).toBeOnTheScreen();
  await tap('Monthly, $2.99 a month', 'radio');
  expect(screen.getByText(/renews automatically at \$2\.99 a month/)).toBeOnTheScreen();
  for (const name of ['Subscribe for $2.99 a month', 'Restore purchase', 'Manage subscription', 'Not now']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
  await tap('Terms of use');
  expect(screen.getByText(/until you cancel it/)).toBeOnTheScreen();
  await tap('Close');
  await tap('Privacy policy');
  expect(screen.getByText(/collects nothing/)).toBeOnTheScreen();
});

test('a purchase closes it, and Settings shows PRO', async () => {
  await openPaywall();
  await tap(BUY);
  expect(isOpen()).toBe(false);
  expect(screen.getByText('No limits on what you make')).toBeOnTheScreen();
});

test('a cancelled purchase is no error, and a failed one says to try again', async () => {
  const { services } = await openPaywall();
  services.purchases.outcome = 'cancelled';
  await tap(BUY);
  expect([isOpen(), screen.queryByText(UNAVAILABLE)]).toEqual([true, null]);
  services.purchases.outcome = 'unavailable';
  await tap(BUY);
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
});

test('a pending purchase waits, and turns PRO on when it is approved', async () => {
  const { services, pro } = await openPaywall();
  services.purchases.outcome = 'pending';
  await tap(BUY);
  expect(screen.getByText('Waiting for the payment')).toBeOnTheScreen();
  act(() => services.purchases.grant());
  await settle();
  expect([pro.isPro, isOpen()]).toEqual([true, false]);
});

test('with no prices it offers to try again', async () => {
  const { purchases } = (await openSettings()).services;
  const { onSale } = purchases;
  purchases.onSale = [];
  await tap('Upgrade');
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  purchases.onSale = onSale;
  await tap('Try again');
  expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
});

test('it can be dismissed while the store hangs', async () => {
  const { services } = await openPaywall();
  services.purchases.purchase = () => new Promise(() => {});
  await tap(BUY);
  expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  await tap('Not now');
  expect(isOpen()).toBe(false);
});

test.each([
  ['entitled', 'PRO restored'],
  ['notEntitled', 'No subscription to restore'],
  ['unknown', UNAVAILABLE],
] as const)('a restore from Settings that finds %s says so', async (entitlement, message) => {
  const { services, pro } = await openSettings();
  services.purchases.entitlement = entitlement;
  await tap('Restore purchase');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(pro.isPro).toBe(entitlement === 'entitled');
});

describe('at a limit', () => {
  async function openFullCategories(entitlement: 'entitled' | 'notEntitled') {
    const services = fakeServices();
    services.purchases.entitlement = entitlement;
    const app = await openTestApp(services);
    for (const name of ['A', 'B', 'C', 'D', 'E']) app.library.saveCategory({ ...app.library.stamp(), name });
    await renderApp(app);
    await tap('Library', 'tab');
    await tap(/Manage types/);
    await tap('Categories', 'tab');
    await tap('New category');
    return app;
  }

  test('it opens in place of the editor, which follows a purchase', async () => {
    await openFullCategories('notEntitled');
    expect(screen.getByText('You have used your 5 free categories.')).toBeOnTheScreen();
    await tap(BUY);
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('a draft outlives a lapse and a dismissal, and is saved after a purchase', async () => {
    const { services, pro, db } = await openFullCategories('entitled');
    await type('Name', 'Off-season');
    services.purchases.entitlement = 'notEntitled';
    await act(() => pro.refresh());

    await tap('Save');
    await tap('Not now');
    expect(db.get('categories')).toHaveLength(5);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Off-season');

    await tap('Save');
    await tap(BUY);
    expect(db.get('categories').at(-1)?.name).toBe('Off-season');
  });
});
