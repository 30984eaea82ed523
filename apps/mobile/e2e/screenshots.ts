/** Writes `screenshots/<layout>/<language>/<state>.png` in the repository root. */
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../scripts/paths';
import { LANGUAGES } from '../src/i18n/languages';
import { LAYOUTS, STATES } from './states';
import { test } from './support/fixtures';

for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
  for (const language of LANGUAGES) {
    test.describe(`${layoutName} ${language}`, () => {
      test.use({ ...layout, language });
      for (const [stateName, openState] of Object.entries(STATES)) {
        test(stateName, async ({ page, showState }) => {
          await showState(openState);
          await page.screenshot({
            path: path.join(
              REPOSITORY_DIRECTORY,
              'screenshots',
              layoutName,
              language,
              `${stateName}.png`,
            ),
          });
        });
      }
    });
  }
}
