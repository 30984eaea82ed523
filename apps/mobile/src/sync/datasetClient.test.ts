import { RELEASE_1, RELEASE_2, startServerWith } from '../../test/syncFixture';
import { TimeoutError } from '../async/withTimeout';
import { createDatasetClient } from './datasetClient';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('requests', () => {
  test('are two GETs with no body', async () => {
    const server = await startServerWith([RELEASE_1, RELEASE_2]);
    const client = createDatasetClient(server.url);

    await client.getMeta();
    await client.getChanges('2027-01-01T05:45:00+05:45');

    expect(server.requests).toMatchObject([
      { method: 'GET', body: '', url: '/dataset/meta' },
      { method: 'GET', body: '', url: '/dataset/changes?since=2027-01-01T05%3A45%3A00%2B05%3A45' },
    ]);
  });

  test('omit credentials and set no header', async () => {
    const server = await startServerWith([RELEASE_1]);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await createDatasetClient(server.url).getMeta();

    expect(fetchSpy.mock.calls[0][1]).toEqual({ credentials: 'omit', signal: expect.anything() });
  });

  test('reject with the status of an error response', async () => {
    const server = await startServerWith([]);

    await expect(createDatasetClient(server.url).getMeta()).rejects.toThrow('status 503');
  });

  test('succeed when a slow response arrives within the timeout', async () => {
    const server = await startServerWith([RELEASE_1]);
    server.setBehavior({ delayMs: 50 });

    expect(await createDatasetClient(server.url).getMeta()).toEqual(RELEASE_1.meta);
  });
});

describe('a body that never settles, even after an abort', () => {
  function requestStalledBody() {
    jest.useFakeTimers();
    const response = { ok: true, json: () => new Promise(() => {}) } as Response;
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
    const onRejected = jest.fn();
    createDatasetClient('http://dataset.invalid').getMeta().catch(onRejected);
    return { onRejected, signal: fetchSpy.mock.calls[0][1]?.signal };
  }

  test('times out after 15 seconds', async () => {
    const { onRejected } = requestStalledBody();

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledWith(expect.any(TimeoutError));
  });

  test('has its download aborted', async () => {
    const { signal } = requestStalledBody();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(signal?.aborted).toBe(true);
  });
});
