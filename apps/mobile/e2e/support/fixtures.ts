/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import { test as baseTest, expect } from '@playwright/test';
import fs from 'node:fs';

import type { Controls } from '../../dev/controls';
import type { Language } from '../../src/i18n/languages';
import { startDatasetServer, type DatasetServer } from '../../test/datasetServer';
import { REAL_DATASET } from '../../test/realData';
import type { OpenState } from '../states/types';
import { PreviewApp } from './PreviewApp';
import { waitUntilSettled } from './waitUntilSettled';

type Fixtures = {
  language: Language;
  textSize: Controls['textSize'];
  /** Holds the bundled release. */
  server: DatasetServer;
  /** Console errors that the test causes on purpose. Any other error or warning fails it. */
  expectedErrors: RegExp[];
  app: PreviewApp;
  /** Opens a state and waits until the page has settled in it. */
  showState: (openState: OpenState) => Promise<void>;
};

export const test = baseTest.extend<Fixtures>({
  language: ['en', { option: true }],
  textSize: ['normal', { option: true }],
  server: async ({}, provide) => {
    const server = await startDatasetServer();
    server.publish(REAL_DATASET);
    await provide(server);
    await server.close();
  },
  expectedErrors: ({}, provide) => provide([]),
  app: async ({ page, language, textSize, server, expectedErrors }, provide, testInfo) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    // The development bundle connects to Metro for hot reloading, and no Metro runs here.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    fs.mkdirSync(testInfo.outputDir, { recursive: true });
    await provide(
      new PreviewApp(page, {
        language,
        textSize,
        apiUrl: server.url,
        personalDatabasePath: testInfo.outputPath('personal.db'),
      }),
    );
    expect(
      problems.filter((problem) => !expectedErrors.some((pattern) => pattern.test(problem))),
    ).toEqual([]);
  },
  showState: ({ app, server, expectedErrors }, provide) =>
    provide(async (openState) => {
      await openState(app, { server, expectedErrors });
      await waitUntilSettled(app.page);
    }),
});

export { expect };
