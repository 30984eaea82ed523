import { MAX_CONTACT_COUNT, MAX_LENGTHS } from '../../src/personal/personalContact';
import { createPersonalContacts } from '../../test/personalFixture';
import { expect } from '../support/fixtures';
import type { LaunchOptions, PreviewApp } from '../support/PreviewApp';
import { FAMILY, LARGE_FAMILY, PHOTO_STORAGE } from './samples';
import type { States } from './types';

async function openList(app: PreviewApp, options?: LaunchOptions) {
  await app.launch(options);
  await app.press(app.t('home.seeAll'));
}

async function openNewForm(app: PreviewApp, options?: LaunchOptions) {
  await openList(app, options);
  await app.press(app.t('personal.add'));
  await app.showText(app.t('form.newTitle'));
}

async function openEditForm(app: PreviewApp) {
  await openList(app, { contacts: FAMILY });
  await app.press(app.t('personal.edit', { name: 'Didi' }));
  await app.showText(app.t('form.editTitle'));
}

export const personalStates: States = {
  async 'personal-empty'(app) {
    await openList(app);
    await app.showText(app.t('personal.emptyTitle'));
  },
  async 'personal-list'(app) {
    await openList(app, { contacts: LARGE_FAMILY, storage: PHOTO_STORAGE });
    await app.showText(app.t('personal.hint'));
  },
  async 'personal-reorder'(app) {
    await openList(app, { contacts: FAMILY });
    await app.press(app.t('personal.reorder'));
    await app.showText(app.t('personal.done'));
  },
  async 'personal-full'(app) {
    await openList(app, { contacts: createPersonalContacts(MAX_CONTACT_COUNT) });
    await app.showText(app.t('personal.full', { limit: MAX_CONTACT_COUNT }));
  },
  'personal-new': (app) => openNewForm(app),
  async 'personal-error-required'(app) {
    await openNewForm(app);
    await app.press(app.t('form.save'));
    await app.showText(app.t('form.error.nameRequired'));
  },
  async 'personal-error-phone'(app) {
    await openEditForm(app);
    await app.fill(app.t('form.field.phone'), 'abc');
    await app.press(app.t('form.save'));
    await app.showText(app.t('form.error.phoneInvalid'));
  },
  async 'personal-error-too-long'(app) {
    await openEditForm(app);
    await app.fill(app.t('form.field.name'), 'Didi '.repeat(13));
    await app.fill(app.t('form.field.relation'), 'Sister '.repeat(5));
    await app.fill(app.t('form.field.altPhone'), '98');
    await app.fill(app.t('form.field.note'), 'Has a spare house key. '.repeat(10));
    await app.press(app.t('form.save'));
    await app.showText(app.t('form.error.tooLong', { limit: MAX_LENGTHS.note }));
  },
  async 'personal-save-failed'(app) {
    await openEditForm(app);
    await app.setControl('fault', 'storage');
    await app.press(app.t('form.save'));
    await app.showText(app.t('form.saveFailed'));
  },
  async 'personal-photo-source'(app) {
    await openNewForm(app);
    await app.press(app.t('photo.add'));
    await expect(app.getButton(app.t('photo.camera'))).toBeVisible();
  },
  async 'personal-photo-denied'(app) {
    await openNewForm(app, { controls: { photoPermission: 'blocked' } });
    await app.press(app.t('photo.add'));
    await app.press(app.t('photo.camera'));
    await app.showText(app.t('photo.cameraDenied'));
  },
  async 'personal-delete-confirmation'(app) {
    await openEditForm(app);
    await app.press(app.t('form.delete'));
    await app.showText(app.t('form.deleteMessage'));
  },
  async 'personal-discard-changes'(app) {
    await openEditForm(app);
    await app.fill(app.t('form.field.name'), 'Thuli Didi');
    await app.press(app.t('common.back'));
    await app.showText(app.t('form.discardTitle'));
  },
};
