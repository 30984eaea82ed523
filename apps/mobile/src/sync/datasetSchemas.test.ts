import { readSnapshot } from '../../scripts/directoryFile';
import { createContact, createDataset } from '../../test/datasetFixture';
import { parseDatasetChanges } from './datasetSchemas';

const DATASET = createDataset();

test('keeps every field of the shipped dataset', async () => {
  const snapshot = readSnapshot();

  expect(await parseDatasetChanges(snapshot)).toEqual(snapshot);
});

test('lets other tasks run while it validates the shipped dataset', async () => {
  const otherTask = jest.fn();
  const snapshot = readSnapshot();
  setImmediate(otherTask);

  await parseDatasetChanges(snapshot);

  expect(otherTask).toHaveBeenCalled();
});

test('drops unknown fields', async () => {
  const contacts = DATASET.contacts.map((contact) => ({ ...contact, openingHours: '24/7' }));

  expect(await parseDatasetChanges({ ...DATASET, contacts, wards: [] })).toEqual(DATASET);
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

  await expect(parseDatasetChanges(payload)).rejects.toThrow(field);
});

test.each(['url', 'copyUrl'])('rejects a source whose %s is not http(s)', async (field) => {
  const sources = [{ ...DATASET.sources[0], [field]: 'file:///sources.csv' }];

  await expect(parseDatasetChanges({ ...DATASET, sources })).rejects.toThrow(field);
});

test('rejects a publishedAt that could not be sent back as since', async () => {
  const meta = { ...DATASET.meta, publishedAt: '1 January 2027' };

  await expect(parseDatasetChanges({ ...DATASET, meta })).rejects.toThrow('publishedAt');
});
