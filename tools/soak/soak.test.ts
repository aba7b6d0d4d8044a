import { search } from './search';

test('random lives with every kind of fault keep every promise', async () => {
  const { mornings, failure } = await search(1, 120);
  expect(failure).toBeUndefined();
  expect(mornings).toBeGreaterThan(2000);
});
