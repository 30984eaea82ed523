import type { Controls } from '../../dev/controls';
import type { en } from '../../src/i18n/en';
import { findRecord, REAL_DATASET } from '../../test/realData';
import { expect } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import type { OpenState, States } from './types';

type LocationMessage = Exclude<keyof typeof en.location, 'limitation' | 'accuracy'>;

function createLocationState(controls: Partial<Controls>, message: LocationMessage): OpenState {
  return async (app) => {
    await app.launch({ controls: { network: 'cellular', ...controls } });
    await app.browseTo();
    await app.press(app.t('location.use'));
    await app.showText(app.t(`location.${message}`));
  };
}

function getCategoryName(app: PreviewApp, categoryId: string) {
  return app.getName(findRecord('categories', categoryId));
}

export const browseStates: States = {
  async 'browse-provinces'(app) {
    await app.launch();
    await app.browseTo();
    await expect(app.getText(app.t('browse.group.province'))).toBeVisible();
  },
  async 'browse-districts'(app) {
    await app.launch();
    await app.browseTo('4');
    await expect(app.getText(app.t('browse.group.district'))).toBeVisible();
  },
  async 'browse-palikas'(app) {
    await app.launch();
    await app.browseTo('4', '405');
    await expect(app.getText(app.t('area.palikaType.metropolitan', { count: 1 }))).toBeVisible();
  },
  async 'browse-categories'(app) {
    await app.launch();
    await app.browseTo('4', '405', '40503');
    await expect(app.getRow(getCategoryName(app, 'hospital'))).toBeVisible();
  },
  async 'browse-categories-longest-name'(app) {
    const [palika] = [...REAL_DATASET.palikas].sort(
      (first, second) => second.name.length - first.name.length,
    );
    await app.launch();
    await app.browseTo(
      findRecord('districts', palika.districtId).provinceId,
      palika.districtId,
      palika.id,
    );
    await expect(app.getText(app.t('browse.nationalNumbers'))).toBeVisible();
  },
  async 'browse-contacts'(app) {
    await app.launch();
    await app.browseTo('4', '405', '40504');
    await app.pressRow(getCategoryName(app, 'police'));
    await expect(app.getButton(/\d \d$/).first()).toBeVisible();
  },
  async 'browse-nationwide'(app) {
    await app.launch();
    await app.browseTo();
    await app.pressRow(app.t('area.nationwide'));
    await expect(app.getRow(getCategoryName(app, 'police'))).toBeVisible();
  },
  'browse-locating': createLocationState({ location: 'pending' }, 'locating'),
  'browse-located': createLocationState({}, 'operatorTitle'),
  'browse-denied': createLocationState({ locationPermission: 'denied' }, 'denied'),
  'browse-denied-for-good': createLocationState({ locationPermission: 'blocked' }, 'blocked'),
  'browse-partial-protected-area': createLocationState({ location: 'park' }, 'partial'),
  'browse-partial-approximate': createLocationState({ location: 'approximate' }, 'partial'),
  'browse-needs-internet': createLocationState({ network: 'offline' }, 'needsInternet'),
  'browse-no-fix': createLocationState({ location: 'failure' }, 'noFix'),
  'browse-outside-nepal': createLocationState({ location: 'abroad' }, 'outsideNepal'),
};
