import { act, screen } from '@testing-library/react-native';
import { StorageError } from '@/platform/types';
import { renderApp } from '@/testing/renderApp';
import { openTestApp } from '@/testing/testApp';

test('@faults changes that found no room are saved on the return from making some', async () => {
  const app = await openTestApp();
  const { store, device } = app.services;
  await renderApp(app);
  store.failure = new StorageError('full');
  await act(() => app.settings.update({ defaultRestSec: 45 }).saved);
  await act(async () => device.setForeground(false));
  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();

  store.failure = null;
  await act(async () => device.setForeground(true));
  expect(screen.queryByText('Not saved')).toBeNull();
  expect(store.values.get('settings')).toContain('"defaultRestSec":45');
});
