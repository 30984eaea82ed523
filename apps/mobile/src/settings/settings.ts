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

export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  return settingsSchema.parse(JSON.parse((await store.getItem(SETTINGS_KEY)) ?? '{}'));
}

export function saveSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
