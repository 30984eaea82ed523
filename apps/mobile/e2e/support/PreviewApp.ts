import { expect, type Locator, type Page } from '@playwright/test';
import fs from 'node:fs';

import {
  getStorageKey,
  type ControlName,
  type Controls,
  type OutputName,
} from '../../dev/controls';
import { openNodeDatabase } from '../../scripts/nodeDatabase';
import type { BilingualName } from '../../src/directory/types';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/languages';
import { upsertContact } from '../../src/personal/contactRows';
import { migratePersonalDatabase } from '../../src/personal/migrations';
import type { PersonalContact } from '../../src/personal/personalContact';
import type { Settings } from '../../src/settings/settings';
import { findRecord } from '../../test/realData';

export type LaunchOptions = {
  controls?: Partial<Controls>;
  settings?: Partial<Settings>;
  contacts?: PersonalContact[];
  /** More localStorage entries, such as photos. */
  storage?: Record<string, string>;
  apiUrl?: string;
};

type Options = {
  language: Language;
  textSize: Controls['textSize'];
  apiUrl: string;
  personalDatabasePath: string;
};

/** Drives the browser preview as a user would, in either language. */
export class PreviewApp {
  readonly t;
  readonly language;

  constructor(
    readonly page: Page,
    private readonly options: Options,
  ) {
    this.t = createI18n(options.language).t;
    this.language = options.language;
  }

  /** Starts offline and past the notice, unless `controls` or `settings` say otherwise. */
  async launch({
    controls,
    settings,
    contacts,
    storage,
    apiUrl = this.options.apiUrl,
  }: LaunchOptions = {}) {
    const { language, textSize } = this.options;
    const controlEntries = Object.entries({ network: 'offline', textSize, ...controls });
    const entries = {
      ...Object.fromEntries(
        controlEntries.map(([name, value]) => [getStorageKey(name as ControlName), value]),
      ),
      [getStorageKey('apiUrl')]: apiUrl,
      settings: JSON.stringify({ disclaimerAccepted: true, language, ...settings }),
      ...storage,
    };
    // Any document of the origin can fill its storage before the app starts.
    await this.page.goto('/metadata.json');
    await this.page.evaluate((values) => void Object.assign(localStorage, values), entries);
    if (contacts) await this.storeContacts(contacts);
    await this.page.goto('/');
  }

  private async storeContacts(contacts: PersonalContact[]) {
    const { personalDatabasePath } = this.options;
    const database = openNodeDatabase(personalDatabasePath);
    await migratePersonalDatabase(database);
    for (const contact of contacts) await upsertContact(database, contact);
    await database.execute('PRAGMA journal_mode = DELETE');
    await database.close();
    await this.page.evaluate(
      async (bytes) =>
        (await caches.open('files')).put('/personal.db', new Response(new Uint8Array(bytes))),
      [...fs.readFileSync(personalDatabasePath)],
    );
  }

  async setControl<Name extends ControlName>(name: Name, value: Controls[Name]) {
    await this.page.evaluate(
      ([key, text]) => localStorage.setItem(key, text),
      [getStorageKey(name), String(value)],
    );
  }

  async expectOutput(name: OutputName, expectedValue: string | null) {
    await expect
      .poll(() => this.page.evaluate((key) => localStorage.getItem(key), getStorageKey(name)))
      .toBe(expectedValue);
  }

  getName({ name, nameNe }: Partial<BilingualName> & { name: string }) {
    return this.language === 'ne' ? (nameNe ?? name) : name;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A row's label is its title, a comma, and its details. */
  getRow(title: string): Locator {
    return this.page
      .getByRole('button')
      .and(this.page.locator(`[aria-label^=${JSON.stringify(`${title}, `)}]`));
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async press(name: string | RegExp) {
    await this.getButton(name).last().click();
  }

  async pressRow(title: string) {
    await this.getRow(title).first().click();
  }

  async fill(label: string, text: string) {
    await this.page
      .locator('input, textarea')
      .and(this.page.getByLabel(label, { exact: true }))
      .fill(text);
  }

  /** Waits for `text` and scrolls it into view. */
  async showText(text: string | RegExp) {
    await this.getText(text).first().scrollIntoViewIfNeeded();
  }

  async search(text: string) {
    await this.press(this.t('search.fieldLabel'));
    await this.fill(this.t('search.fieldLabel'), text);
  }

  async openContact(contactId: string) {
    const contact = findRecord('contacts', contactId);
    await this.search(contact.name);
    await this.pressRow(this.getName(contact));
    await expect(this.getText(this.t('source.panelTitle'))).toBeVisible();
  }

  /** Opens Browse and follows the rows of a province, a district and a palika. */
  async browseTo(provinceId?: string, districtId?: string, palikaId?: string) {
    await this.press(this.t('browse.title'));
    if (provinceId) await this.pressRow(this.getName(findRecord('provinces', provinceId)));
    if (districtId) await this.pressRow(this.getName(findRecord('districts', districtId)));
    if (palikaId) await this.pressRow(this.getName(findRecord('palikas', palikaId)));
  }

  async choosePhoto(filePath: string) {
    await this.press(this.t('photo.add'));
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(this.t('photo.library'));
    await (await chooser).setFiles(filePath);
    await expect(this.getButton(this.t('photo.change'))).toBeVisible();
  }
}
