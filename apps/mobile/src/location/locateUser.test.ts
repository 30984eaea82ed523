import { openBundledDirectory } from '../../test/directoryDatabase';
import { createFakeGeocoder } from '../../test/fakeGeocoder';
import { locateUser } from './locateUser';
import type { PermissionResult, Position } from './types';

const LAKESIDE: Position = { latitude: 28.2096, longitude: 83.9591, accuracyMeters: 10 };
const database = openBundledDirectory();

function createServices() {
  return {
    database,
    geocoder: createFakeGeocoder(),
    network: { getState: jest.fn(async () => ({ isOnline: true, isWifi: true })) },
    position: {
      requestPermission: jest.fn(async (): Promise<PermissionResult> => 'granted'),
      getPosition: jest.fn(async () => LAKESIDE),
    },
  };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('returns the area together with the position', async () => {
  expect(await locateUser(createServices())).toEqual({
    status: 'resolved',
    area: { provinceId: '4', districtId: '405', palikaId: '40504' },
    limitation: null,
    isOffline: false,
    position: LAKESIDE,
  });
});

test.each(['denied', 'blocked'] as const)(
  'gets no position when permission is %s',
  async (status) => {
    const services = createServices();
    services.position.requestPermission.mockResolvedValue(status);

    expect(await locateUser(services)).toEqual({ status });
    expect(services.position.getPosition).not.toHaveBeenCalled();
  },
);

test('treats a failed permission request as denied', async () => {
  const services = createServices();
  services.position.requestPermission.mockRejectedValue(new Error('no activity'));

  expect(await locateUser(services)).toEqual({ status: 'denied' });
});

describe('has no fix', () => {
  test('when location services are off', async () => {
    const services = createServices();
    services.position.getPosition.mockRejectedValue(new Error('location services are off'));

    expect(await locateUser(services)).toEqual({ status: 'noFix' });
  });

  test('when no position arrives in 30 seconds', async () => {
    jest.useFakeTimers();
    const services = createServices();
    services.position.getPosition.mockReturnValue(new Promise(() => {}));
    const result = locateUser(services);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toEqual({ status: 'noFix' });
  });

  test.each([{ latitude: NaN }, { longitude: Infinity }, { latitude: 91 }])(
    'when the position has %o',
    async (invalidFields) => {
      const services = createServices();
      services.position.getPosition.mockResolvedValue({ ...LAKESIDE, ...invalidFields });

      expect(await locateUser(services)).toEqual({ status: 'noFix' });
    },
  );
});

describe('an abort', () => {
  test('during the permission prompt requests no position', async () => {
    const services = createServices();
    const controller = new AbortController();

    const result = locateUser(services, controller.signal);
    controller.abort();
    await result;

    expect(services.position.getPosition).not.toHaveBeenCalled();
  });

  test('while waiting for a position settles without one', async () => {
    const services = createServices();
    const controller = new AbortController();
    services.position.getPosition.mockImplementation(() => {
      setImmediate(() => controller.abort());
      return new Promise(() => {});
    });

    expect(await locateUser(services, controller.signal)).toEqual({ status: 'noFix' });
  });

  test('after the position has arrived keeps it from the geocoder', async () => {
    const services = createServices();
    const controller = new AbortController();
    services.network.getState.mockImplementation(async () => {
      controller.abort();
      return { isOnline: true, isWifi: true };
    });

    await locateUser(services, controller.signal);

    expect(services.geocoder.requests).toEqual([]);
  });
});

describe('the coordinates', () => {
  test('reach the geocoder without the accuracy', async () => {
    const services = createServices();

    await locateUser(services);

    expect(services.geocoder.requests).toEqual([{ latitude: 28.2096, longitude: 83.9591 }]);
  });

  test('appear in no SQL statement or parameter', async () => {
    const getAllSpy = jest.spyOn(database, 'getAll');

    await locateUser(createServices());

    expect(getAllSpy).toHaveBeenCalled();
    expect(JSON.stringify(getAllSpy.mock.calls)).not.toMatch(/\d\.\d/);
  });

  test('are resolved on a read-only connection', async () => {
    const readOnlyDatabase = openBundledDirectory();
    await readOnlyDatabase.execute('PRAGMA query_only = ON');
    const geocoder = createFakeGeocoder({ city: 'Pokhara' });

    const result = await locateUser({ ...createServices(), database: readOnlyDatabase, geocoder });

    expect(result.status).toBe('resolved');
  });
});
