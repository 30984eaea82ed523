import * as z from 'zod/mini';

import { LANGUAGES } from '../i18n/languages';
import type { KeyValueStore } from '../storage/keyValueStore';

const SETTINGS_KEY = 'settings';

const optionalId = z.optional(z.string());
const areaFields = { provinceId: optionalId, districtId: optionalId, palikaId: optionalId };

/** A field that is missing or unreadable takes its default, and the others keep their values. */
const settingsSchema = z.object({
  disclaimerAccepted: z.catch(z.boolean(), false),
  wifiOnlyUpdates: z.catch(z.boolean(), true),
  /** Null follows the phone's language. */
  language: z.catch(z.nullable(z.enum(LANGUAGES)), null),
  lastUsedFilters: z.catch(z.object({ ...areaFields, categoryId: optionalId }), {}),
  homeArea: z.catch(z.object(areaFields), {}),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Rejects when the store cannot be read. Stored text that is not a JSON object gives the defaults. */
export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  const json = await store.getItem(SETTINGS_KEY);
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

/** Keeps every stored field that `changes` does not name. Calls must not overlap. */
export async function saveSettings(
  store: KeyValueStore,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...(await loadSettings(store)), ...changes };
  await store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
