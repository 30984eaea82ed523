import { readSnapshot } from '../../scripts/directoryFile';
import { createContact, createDataset } from '../../test/datasetFixture';
import { RELEASE_1, RELEASE_2, startServerWith } from '../../test/syncFixture';
import { TimeoutError } from '../async/withTimeout';
import { createDatasetClient } from './datasetClient';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function getChangesFromPayload(payload: unknown) {
  const server = await startServerWith([]);
  server.setBehavior({ payload });
  return createDatasetClient(server.url).getChanges();
}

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

describe('payload validation', () => {
  test('keeps every field of the shipped dataset', async () => {
    const snapshot = readSnapshot();

    expect(await getChangesFromPayload(snapshot)).toEqual(snapshot);
  });

  test('drops unknown fields', async () => {
    const contacts = RELEASE_1.contacts.map((contact) => ({ ...contact, openingHours: '24/7' }));

    expect(await getChangesFromPayload({ ...RELEASE_1, contacts, wards: [] })).toEqual(RELEASE_1);
  });

  test.each([
    ['website', 'javascript:alert(1)'],
    ['website', 'intent://example.org'],
    ['website', 'example.org/?next=https://example.org'],
    ['website', 'https://'],
    ['phones', ['*000#']],
    ['phones', ['01-0000000,00']],
    ['phones', ['01-0000000\n']],
    ['phones', ['-']],
    ['phones', '01-0000000'],
    ['lastCheckedAt', '2026-02-30'],
    ['verificationStatus', 'approved'],
    ['priority', 1.5],
    ['name', ''],
    ['deleted', undefined],
  ])('rejects a contact whose %s is %j', async (field, value) => {
    const payload = createDataset([createContact({ id: 'invalid', [field]: value })]);

    await expect(getChangesFromPayload(payload)).rejects.toThrow(field);
  });

  test.each(['url', 'copyUrl'])('rejects a source whose %s is not http(s)', async (field) => {
    const sources = [{ ...RELEASE_1.sources[0], [field]: 'file:///sources.csv' }];

    await expect(getChangesFromPayload({ ...RELEASE_1, sources })).rejects.toThrow(field);
  });

  test('rejects a publishedAt that could not be sent back as since', async () => {
    const meta = { ...RELEASE_1.meta, publishedAt: '1 January 2027' };

    await expect(getChangesFromPayload({ ...RELEASE_1, meta })).rejects.toThrow('publishedAt');
  });
});
