import { savedValue } from '@/db/saved-value';

import { createUnlock } from '..';
import { createFakePurchases } from '../../../../dev/fakePurchases';
import { memoryPreferences } from '../../../../test/memory-preferences';

const unlockWith = (purchases, preferences = memoryPreferences()) =>
  createUnlock(
    purchases,
    savedValue(preferences, 'purchase', () => {}),
  );

afterEach(() => jest.useRealTimers());

test('a purchase is remembered when the store cannot be reached', async () => {
  const preferences = memoryPreferences();
  await unlockWith(createFakePurchases('locked'), preferences).buy();
  expect(await unlockWith(createFakePurchases('failed'), preferences).check()).toBe('unlocked');
});

test('a refused purchase stays locked', async () => {
  const unlock = unlockWith(createFakePurchases('failed'));
  expect([await unlock.buy(), unlock.store.getState().status]).toEqual(['failed', 'locked']);
});

test.each(['locked', 'unlocked'])(
  'restoring from a store that says %s gives that',
  async (state) => {
    expect(await unlockWith(createFakePurchases(state)).restore()).toBe(state);
  },
);

test('a slow store allows a retry after eight seconds', async () => {
  jest.useFakeTimers();
  const unlock = unlockWith(createFakePurchases('locked', 15_000));
  void unlock.buy();
  await jest.advanceTimersByTimeAsync(7_999);
  expect(unlock.store.getState().status).toBe('waiting');
  await jest.advanceTimersByTimeAsync(1);
  expect(unlock.store.getState().status).toBe('slow');
});

test('a late refusal does not undo a retry that succeeded', async () => {
  jest.useFakeTimers();
  const purchases = createFakePurchases('locked', 15_000);
  const unlock = unlockWith(purchases);
  void unlock.buy();
  purchases.delayMs = 0;
  void unlock.buy();
  await jest.advanceTimersByTimeAsync(1);
  purchases.state = 'failed';
  await jest.runAllTimersAsync();
  expect(unlock.store.getState().status).toBe('unlocked');
});
