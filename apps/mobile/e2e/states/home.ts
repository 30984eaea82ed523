import { HUMLA, POKHARA } from '../../test/datasetFixture';
import { findRecord } from '../../test/realData';
import { expect } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { FAMILY, LARGE_FAMILY, PHOTO_STORAGE } from './samples';
import type { States } from './types';

async function showAreaSection(app: PreviewApp) {
  await app.getText(app.t('home.yourArea')).evaluate((heading) => heading.scrollIntoView());
}

async function openCannotCallSheet(app: PreviewApp) {
  await app.launch({ controls: { calls: 'unavailable' } });
  await expect(app.getButton(/1 0 9 8$/)).toBeVisible();
  await app.press(/1 0 0$/);
  await app.showText(app.t('call.unavailableTitle'));
}

export const homeStates: States = {
  async 'home-first-launch'(app) {
    await app.launch();
    await expect(app.getText(app.t('personal.emptyTitle'))).toBeVisible();
  },
  async 'home-typical'(app) {
    await app.launch({ contacts: FAMILY, settings: { homeArea: POKHARA } });
    await expect(app.getText('Aama')).toBeVisible();
  },
  async 'home-one-contact'(app) {
    await app.launch({ contacts: FAMILY.slice(0, 1) });
    await app.showText('Aama');
  },
  async 'home-many-contacts'(app) {
    await app.launch({ contacts: LARGE_FAMILY, storage: PHOTO_STORAGE });
    await app.showText('Aama');
  },
  async 'home-no-area'(app) {
    await app.launch();
    await app.showText(app.t('location.use'));
  },
  async 'home-area-chosen'(app) {
    await app.launch({ settings: { homeArea: POKHARA } });
    await app.showText(
      app.t('home.allInArea', { name: app.getName(findRecord('palikas', POKHARA.palikaId)) }),
    );
    await showAreaSection(app);
  },
  async 'home-area-without-police'(app) {
    await app.launch({ settings: { homeArea: HUMLA } });
    await app.showText(app.t('area.missing.police'));
    await showAreaSection(app);
  },
  async 'home-area-picker'(app) {
    await app.launch();
    await app.press(app.t('home.chooseArea'));
    await expect(
      app.getText(
        app.t('area.districtName', { name: app.getName(findRecord('districts', '707')) }),
      ),
    ).toBeVisible();
  },
  async 'home-area-picker-locality'(app) {
    await app.launch();
    await app.press(app.t('home.chooseArea'));
    await app.fill(app.t('home.areaSearchLabel'), 'Ghandruk');
    await app.showText(/Ghandruk/);
  },
  async 'home-located'(app) {
    await app.launch({ controls: { network: 'cellular', location: 'ghandruk' } });
    await app.press(app.t('location.use'));
    await expect(app.getText(app.t('location.operatorTitle'))).toBeInViewport();
  },
  async 'home-footer'(app) {
    await app.launch({ settings: { homeArea: POKHARA } });
    await app.showText(app.t('area.missing.fire'));
    await app.getText(app.t('home.independent')).evaluate((text) => text.scrollIntoView());
  },
  'home-cannot-call': openCannotCallSheet,
  async 'home-copied'(app) {
    await openCannotCallSheet(app);
    await app.press(app.t('call.copyNumber'));
    await app.showText(app.t('common.copied'));
  },
};
