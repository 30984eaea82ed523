import * as fc from 'fast-check';

import { createContact, createDataset, KASKI } from '../../test/datasetFixture';
import { openFixtureDirectory } from '../../test/directoryDatabase';
import { readDirectoryRows } from '../../test/directoryRows';
import { readSnapshotRows, startServerWith } from '../../test/syncFixture';
import type { DatasetChanges } from './apiTypes';
import { createDatasetClient } from './datasetClient';
import { syncDataset } from './syncDataset';

// The property builds several hundred database files.
jest.setTimeout(180_000);

// Few ids and values, so that rows are often edited, reverted, removed and restored.
const contactArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  name: fc.constantFrom('Clinic', 'अस्पताल "O\'Neil"'),
  phones: fc.subarray(['01-0000000', '061-000000']),
  website: fc.constantFrom(undefined, 'https://example.org'),
  isInOptionalPalika: fc.boolean(),
});

const stepArbitrary = fc.record({
  contacts: fc.uniqueArray(contactArbitrary, { selector: ({ id }) => id }),
  districtAliases: fc.subarray(['Kaskee']),
  hasOptionalPalika: fc.boolean(),
  isPublished: fc.boolean(),
  isBundled: fc.boolean(),
  isSynced: fc.boolean(),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createRelease(step: Step, version: number): DatasetChanges {
  const contacts = step.contacts.map(({ isInOptionalPalika, ...fields }) =>
    createContact({
      ...fields,
      ...KASKI,
      palikaId: isInOptionalPalika && step.hasOptionalPalika ? '40503' : undefined,
    }),
  );
  const dataset = createDataset(contacts, version);
  return {
    ...dataset,
    districts: dataset.districts.map((row) => ({ ...row, aliases: step.districtAliases })),
    palikas: dataset.palikas.filter(({ id }) => id !== '40503' || step.hasOptionalPalika),
  };
}

test('any series of releases, bundles and syncs leaves the rows of a fresh snapshot', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 2, maxLength: 8 }),
    async (steps) => {
      let expectedRelease = createDataset([], 1);
      let publishedRelease = expectedRelease;
      let database = await openFixtureDirectory(expectedRelease);
      const server = await startServerWith([publishedRelease]);

      for (const [index, step] of steps.entries()) {
        const release = createRelease(step, index + 2);
        if (step.isPublished) {
          publishedRelease = release;
          server.publish(release);
        }
        if (step.isBundled) {
          expectedRelease = release;
          await database.close();
          database = await openFixtureDirectory(release);
        }
        if (step.isSynced || index === steps.length - 1) {
          if (publishedRelease.meta.version > expectedRelease.meta.version) {
            expectedRelease = publishedRelease;
          }
          await syncDataset(database, createDatasetClient(server.url));
          expect(await readDirectoryRows(database)).toEqual(
            await readSnapshotRows(expectedRelease),
          );
        }
      }
      await database.close();
    },
  );

  await fc.assert(property, { seed: 20270101, numRuns: 100 });
});
