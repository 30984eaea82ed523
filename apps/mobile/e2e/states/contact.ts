import { addDays } from 'date-fns/addDays';

import type { ContactRecord } from '../../src/sync/apiTypes';
import { createNextRelease, findContact, findRecord, REAL_DATASET } from '../../test/realData';
import type { OpenState, States } from './types';

const VERIFIED_CONTACT = findContact(
  (contact) =>
    contact.verificationStatus === 'verified' &&
    contact.email &&
    contact.website &&
    contact.phones.length > 1,
);

function createContactState(matches: (contact: ContactRecord) => unknown): OpenState {
  return async (app) => {
    await app.launch();
    await app.openContact(findContact(matches).id);
  };
}

export const contactStates: States = {
  'contact-verified': createContactState((contact) => contact === VERIFIED_CONTACT),
  'contact-unverified': createContactState(
    (contact) =>
      contact.verificationStatus === 'unverified' &&
      contact.categoryId === 'hospital' &&
      contact.districtId === '405',
  ),
  'contact-outdated': createContactState(
    (contact) => contact.verificationStatus === 'outdated' && contact.name.length > 70,
  ),
  async 'contact-checked-long-ago'(app) {
    await app.page.clock.install({ time: addDays(VERIFIED_CONTACT.lastCheckedAt, 400) });
    await app.launch();
    await app.openContact(VERIFIED_CONTACT.id);
    await app.showText(app.t('contact.warning.stale'));
  },
  'contact-four-phones': createContactState((contact) => contact.phones.length === 4),
  'contact-no-phone': createContactState((contact) => contact.phones.length === 0),
  'contact-no-email': createContactState(
    (contact) => !contact.email && contact.website && contact.palikaId && contact.phones.length > 0,
  ),
  async 'contact-no-source-link'(app, context) {
    await createContactState((contact) => !findRecord('sources', contact.sourceId).url)(
      app,
      context,
    );
    await app.showText(app.t('source.lastChecked'));
  },
  async 'contact-removed'(app, { server }) {
    server.publish(
      createNextRelease(REAL_DATASET.contacts.filter((contact) => contact !== VERIFIED_CONTACT)),
    );
    // The launch check's download is held back until the contact is open.
    let releaseDownload = () => {};
    const contactIsOpen = new Promise<void>((resolve) => (releaseDownload = resolve));
    await app.page.route('**/dataset/changes*', (route) =>
      contactIsOpen.then(() => route.continue()),
    );
    await app.launch({ controls: { network: 'wifi' } });
    await app.openContact(VERIFIED_CONTACT.id);
    releaseDownload();
    await app.showText(app.t('contact.removedTitle'));
  },
};
