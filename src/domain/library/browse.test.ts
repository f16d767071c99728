import { stillIn } from './browse';

test('a filter does not outlive its type', () => {
  const items = [{ id: 'throw', name: 'Throw', typeId: 'running', categoryId: 'speed' }];
  expect(stillIn(items, { typeId: 'judo', categoryId: 'speed' })).toEqual({
    typeId: null,
    categoryId: 'speed',
  });
});
