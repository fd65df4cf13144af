import { savedValue } from '@/db/saved-value';

import { loadSettings } from '..';
import { memoryPreferences } from '../../../../test/memory-preferences';

jest.mock('@/log');

const savedAs = (json) =>
  savedValue(memoryPreferences(new Map([['settings', json]])), 'settings', () => {});

test('a change is there at the next launch', async () => {
  const saved = savedAs('{}');
  (await loadSettings(saved)).setState({ theme: 'sepia' });
  expect((await loadSettings(saved)).getState().theme).toBe('sepia');
});

test('damaged settings fall back field by field', async () => {
  const settings = await loadSettings(
    savedAs('{"fontSize":99,"theme":"dark","speechRate":"fast","analyticsEnabled":false}'),
  );
  expect(settings.getState()).toMatchObject({
    fontSize: 18,
    theme: 'dark',
    speechRate: 1,
    analyticsEnabled: false,
  });
});

test.each(['{"fontSize":2', 'null', '[]', '"dark"'])('%s gives the defaults', async (json) => {
  expect((await loadSettings(savedAs(json))).getState()).toMatchObject({
    fontSize: 18,
    theme: null,
    defaultTranslation: 'WEB',
    analyticsEnabled: true,
  });
});

test('a change that cannot be saved is reported', async () => {
  const preferences = {
    ...memoryPreferences(),
    setItem: () => Promise.reject(new Error('Disk full')),
  };
  const onSaveFailed = jest.fn();
  (await loadSettings(savedValue(preferences, 'settings', onSaveFailed))).setState({
    fontSize: 20,
  });
  await Promise.resolve();
  expect(onSaveFailed).toHaveBeenCalled();
});
