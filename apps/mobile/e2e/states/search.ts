import { FILTER_FIELDS, type FilterField } from '../../src/directory/filters';
import { HUMLA, KASKI } from '../../test/datasetFixture';
import { countRealContacts, findRecord, REAL_DATASET } from '../../test/realData';
import { expect } from '../support/fixtures';
import type { OpenState, States } from './types';

function createFilterSheetState(field: FilterField): OpenState {
  return async (app) => {
    await app.launch({ settings: { lastUsedFilters: KASKI } });
    await app.search('');
    await app.press(new RegExp(`^${app.t(`filter.name.${field}`)}`));
    await expect(
      app.page.getByRole('dialog').getByRole('button', { name: /, / }).first(),
    ).toBeVisible();
  };
}

export const searchStates: States = {
  async 'search-before-typing'(app) {
    await app.launch();
    await app.search('');
    await expect(app.getRow(app.getName(findRecord('categories', 'police')))).toBeVisible();
  },
  async 'search-results'(app) {
    await app.launch({ settings: { lastUsedFilters: KASKI } });
    await app.search('aspatal');
    await app.showText(
      app.t('search.showAll', { count: countRealContacts({ categoryId: 'hospital' }) }),
    );
  },
  async 'search-corrected'(app) {
    await app.launch();
    await app.search('dhluikhel hospital');
    await app.showText(/“dhluikhel”/);
  },
  async 'search-widened'(app) {
    await app.launch();
    await app.search('ghandruk hospital');
    await app.showText(app.t('search.widened'));
  },
  async 'search-longest-name'(app) {
    const [contact] = [...REAL_DATASET.contacts].sort(
      (first, second) => second.name.length - first.name.length,
    );
    await app.launch();
    await app.search(contact.name);
    await app.showText(app.getName(contact));
  },
  ...Object.fromEntries(
    FILTER_FIELDS.map((field) => [`search-filter-${field}`, createFilterSheetState(field)]),
  ),
  async 'search-filter-typed'(app, context) {
    await createFilterSheetState('palika')(app, context);
    await app.fill(app.t('filter.search.palika'), 'annapurna');
    await app.showText(new RegExp(app.getName(findRecord('districts', '404'))));
  },
  async 'search-no-results'(app) {
    await app.launch({ settings: { lastUsedFilters: HUMLA } });
    await app.search('submarine');
    await app.showText(app.t('search.noResults'));
  },
  async 'search-matches-outside-filters'(app) {
    await app.launch({ settings: { lastUsedFilters: HUMLA } });
    await app.search('blood bank');
    await app.showText(
      app.t('search.hiddenMatches', { count: countRealContacts({ categoryId: 'blood_bank' }) }),
    );
  },
};
