import { fakeLocation, SAMPLE_POSITIONS } from '@dev/fakes/location';

import { BALANCED_ACCURACY_TIMEOUT_MS, HIGH_ACCURACY_TIMEOUT_MS, readPosition } from './device';

const neverSettle = () => new Promise<never>(() => undefined);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a position that never arrives times out', async () => {
  jest.spyOn(fakeLocation, 'getPosition').mockImplementation(neverSettle);

  const position = readPosition();
  await jest.advanceTimersByTimeAsync(HIGH_ACCURACY_TIMEOUT_MS + BALANCED_ACCURACY_TIMEOUT_MS);

  expect(await position).toBeNull();
});

test('lower accuracy is tried after high accuracy times out', async () => {
  jest
    .spyOn(fakeLocation, 'getPosition')
    .mockImplementation(async (accuracy) =>
      accuracy === 'high' ? neverSettle() : SAMPLE_POSITIONS.park,
    );

  const position = readPosition();
  await jest.advanceTimersByTimeAsync(HIGH_ACCURACY_TIMEOUT_MS);

  expect(await position).toEqual(SAMPLE_POSITIONS.park);
});

test('disabled location services give no position', async () => {
  jest.spyOn(fakeLocation, 'getPosition').mockRejectedValue(new Error('Services are disabled'));

  expect(await readPosition()).toBeNull();
});
