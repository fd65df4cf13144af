import { SPEECH_RATES } from '@/constants/settings';

import { engineRate } from '../engine-rate';

const ratesOn = (platform) => SPEECH_RATES.map((speed) => engineRate(speed, platform));

test('Android takes the four speeds as they are', () => {
  expect(ratesOn('android')).toEqual(SPEECH_RATES);
});

test('iOS keeps its normal rate, and takes smaller steps above it', () => {
  const [slow, normal, fast, fastest] = ratesOn('ios');
  expect(slow).toBeLessThan(1);
  expect(normal).toBe(1);
  expect(fast).toBeGreaterThan(normal);
  expect(fastest).toBeGreaterThan(fast);
  expect(fastest).toBeLessThan(1.25);
});
