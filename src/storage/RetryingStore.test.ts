import { doNothing } from 'remeda';
import { MemoryStore } from '@/testing/MemoryStore';
import { RetryingStore } from './RetryingStore';

test('@faults a value changed and changed back is retried when only the last of the writes fails', async () => {
  const store = new MemoryStore();
  const retrying = new RetryingStore(store, doNothing());
  const save = (value: string) => retrying.write(new Map([['set', value]]));
  const writes = [save('undone'), save('done')];
  jest.spyOn(store, 'write').mockRejectedValueOnce(new Error('No room'));
  expect(await Promise.all([...writes, save('undone')])).toEqual([true, true, false]);

  await retrying.write(new Map());
  expect(store.values.get('set')).toBe('undone');
});
