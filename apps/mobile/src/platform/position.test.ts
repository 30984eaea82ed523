import * as Location from 'expo-location';

import { BLOCKED, DENIED, GRANTED } from '../../test/nativeModules/permissionResponses';
import { position } from './position';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);

function setFix(accuracy: number | null) {
  const coords = { latitude: 28.2, longitude: 83.98, altitude: 822, accuracy };
  location.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: 0 } as never);
}

beforeEach(() => {
  jest.resetAllMocks();
  location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  setFix(12);
});

describe('requestPermission', () => {
  test.each([
    ['granted', GRANTED],
    ['denied', DENIED],
    ['blocked', BLOCKED],
  ])('resolves to %s', async (expected, response) => {
    location.requestForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await position.requestPermission()).toBe(expected);
  });

  test('does not prompt again once permission, even approximate, is granted', async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    expect(await position.requestPermission()).toBe('granted');
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('getPosition', () => {
  test('returns only the coordinates and their accuracy', async () => {
    const expected = { latitude: 28.2, longitude: 83.98, accuracyMeters: 12 };
    expect(await position.getPosition()).toEqual(expected);
  });

  test.each([null, 0, -1])('reports an accuracy of %s as unknown', async (accuracy) => {
    setFix(accuracy);
    expect((await position.getPosition()).accuracyMeters).toBeNull();
  });

  test("asks for a GPS fix without Google's accuracy dialog when location is on", async () => {
    await position.getPosition();
    expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
  });

  test('lets Android offer to turn location on when it is off', async () => {
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    await position.getPosition();
    expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: true }),
    );
  });

  test('rejects when the platform has no fix', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('location is unavailable'));
    await expect(position.getPosition()).rejects.toThrow('location is unavailable');
  });
});
