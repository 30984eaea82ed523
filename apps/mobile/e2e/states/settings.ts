import { DOCUMENTS } from '../../src/legal/documents';
import { DOCUMENT_IDS, type DocumentId } from '../../src/legal/types';
import { createNextRelease, REAL_DATASET } from '../../test/realData';
import { expect } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import type { OpenState, States } from './types';

const { version } = REAL_DATASET.meta;

async function openSettings(app: PreviewApp) {
  await app.launch();
  await app.press(app.t('settings.title'));
}

async function checkOnline(app: PreviewApp) {
  await openSettings(app);
  await app.setControl('network', 'wifi');
  await app.press(app.t('update.check'));
}

function createDocumentState(documentId: DocumentId): OpenState {
  return async (app) => {
    const { title, summary } = DOCUMENTS[documentId][app.language];
    await openSettings(app);
    await app.press(title);
    await expect(app.getText(summary)).toBeVisible();
  };
}

export const settingsStates: States = {
  async 'settings-never-checked'(app) {
    await openSettings(app);
    await app.showText(app.t('update.neverChecked'));
  },
  async 'settings-checking'(app, { server }) {
    server.setBehavior({ delayMs: 60_000 });
    await checkOnline(app);
    await app.showText(app.t('update.status.checking', { version }));
  },
  async 'settings-up-to-date'(app) {
    await checkOnline(app);
    await app.showText(app.t('update.status.upToDate', { version }));
  },
  async 'settings-updated'(app, { server }) {
    server.publish(createNextRelease(REAL_DATASET.contacts.slice(0, -1)));
    await checkOnline(app);
    await app.showText(app.t('update.status.updated', { version: version + 1 }));
  },
  async 'settings-failed'(app, { server }) {
    server.setBehavior('captivePortal');
    await checkOnline(app);
    await app.showText(app.t('update.failedMessage'));
  },
  async 'settings-offline'(app) {
    await openSettings(app);
    await app.press(app.t('update.check'));
    await app.showText(app.t('update.offlineMessage'));
  },
  async 'document-sources'(app) {
    await openSettings(app);
    await app.press(app.t('source.indexTitle'));
    await expect(app.getText(app.t('source.officialIndexes'))).toBeVisible();
  },
  ...Object.fromEntries(
    DOCUMENT_IDS.map((documentId) => [`document-${documentId}`, createDocumentState(documentId)]),
  ),
};
