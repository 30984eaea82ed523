import { expect } from '../support/fixtures';
import type { States } from './types';

export const startStates: States = {
  async 'start-splash'(app) {
    await app.page.route('**/sqlite3.wasm', () => {});
    await app.launch();
    await expect(app.page.getByRole('progressbar').locator('img')).toHaveJSProperty(
      'complete',
      true,
    );
  },
  async 'start-slow'(app) {
    await app.page.route('**/sqlite3.wasm', () => {});
    await app.launch();
    await app.showText(app.t('call.urgent'));
  },
  async 'start-notice'(app) {
    await app.launch({ settings: { disclaimerAccepted: false } });
    await app.showText(app.t('notice.tagline'));
  },
  async 'start-storage-failure'(app, { expectedErrors }) {
    expectedErrors.push(/opening directory\.db failed/);
    await app.launch({ controls: { fault: 'storage' } });
    await app.showText(app.t('failure.storage.title'));
  },
  async 'start-render-error'(app, { expectedErrors }) {
    expectedErrors.push(/contact form crashes/);
    await app.launch({ controls: { fault: 'render' } });
    await app.press(app.t('personal.emptyTitle'));
    await app.showText(app.t('failure.render.title'));
  },
};
