export const LANGUAGES = ['en', 'ne'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, so that a reader of either can find the switch. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ne: 'नेपाली' };

export function chooseLanguage(preferredCodes: string[]): Language {
  return (
    preferredCodes.find((code): code is Language => Object.hasOwn(LANGUAGE_NAMES, code)) ?? 'en'
  );
}
