import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: jest.fn(async () => ({ coords: { latitude: 1, longitude: 2 } })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 3, longitude: 4 } })),
}));

it('uses a recent known position', async () => {
  expect(await location.readPosition()).toEqual({
    status: 'available',
    position: { lat: 1, lng: 2 },
  });
});

it('requests a new position with isPrecise', async () => {
  expect((await location.readPosition({ isPrecise: true })).position).toEqual({ lat: 3, lng: 4 });
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('maps a missing permission with canAskAgain=%s to %s', async (canAskAgain, status) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });

  expect(await location.readPosition()).toEqual({ status });
});

it('reports disabled location services', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await location.readPosition()).toEqual({ status: 'disabled' });
});

it.each([
  ['times out', () => new Promise(() => {})],
  ['rejects', () => Promise.reject(new Error('No fix'))],
])('is unavailable when the position request %s', async (_description, requestPosition) => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(null);
  Location.getCurrentPositionAsync.mockImplementationOnce(requestPosition);

  const reading = location.readPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await reading).toEqual({ status: 'unavailable' });
});
