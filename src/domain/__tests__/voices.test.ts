import { PHONE_VOICES } from '../../../test/fake-speaker';
import { offeredVoices } from '../voices';

const iosNames = (locale) => offeredVoices(PHONE_VOICES.ios, locale).map(({ name }) => name);

test('iOS offers its English voices without the novelties, the best first', () => {
  expect(iosNames('en-US')).toEqual(['Zoe', 'Samantha', 'Daniel']);
});

test('the default voice is from the phone’s own region', () => {
  expect(iosNames('en-GB')[0]).toBe('Daniel');
});

test('a region with no English voice defaults to an American one', () => {
  expect(iosNames('fr-FR')[0]).toBe('Zoe');
});

test('Android’s network voices are not offered', () => {
  expect(offeredVoices(PHONE_VOICES.android, 'en-US').map(({ id }) => id)).toEqual([
    'en-us-x-iob-local',
    'en-us-x-tpf-local',
    'en-gb-x-gba-local',
  ]);
});

test('Android’s voices have no names, and are numbered within each region', () => {
  expect(offeredVoices(PHONE_VOICES.android, 'en-US')).toMatchObject([
    { name: null, region: 'US', number: 1 },
    { name: null, region: 'US', number: 2 },
    { name: null, region: 'GB', number: 1 },
  ]);
});

test('a voice of plain English has no region', () => {
  const voices = [{ id: 'espeak-en', name: 'English', language: 'en' }];
  expect(offeredVoices(voices, 'en-US')).toMatchObject([{ region: null, number: 1 }]);
});
