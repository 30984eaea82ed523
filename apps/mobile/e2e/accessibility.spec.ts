import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '../src/theme';
import { LAYOUTS, STATES } from './states';
import { expect, test } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

function listSmallTargets(page: Page) {
  return page
    .locator('[role=button], [role=link], [role=radio], [role=switch], input, textarea')
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => control.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

/** Text that passes the screen's side, outside a row that scrolls sideways. */
function listOverflowingTexts(page: Page) {
  return page
    .locator('[dir=auto]:not(input, textarea)')
    .filter({ visible: true })
    .evaluateAll((texts) => {
      const scrollsSideways = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
      return texts
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return (left < 0 || right > innerWidth) && !scrollsSideways(text);
        })
        .map((text) => text.textContent);
    });
}

for (const [stateName, openState] of Object.entries(STATES)) {
  test(`${stateName} passes axe and has 48-point targets`, async ({ page, showState }) => {
    await showState(openState);
    expect([...(await listAxeViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
  });

  test.describe('in Nepali, on a small screen, with text at 200%', () => {
    test.use({ ...LAYOUTS['320x568-text200'], language: 'ne' });

    test(`${stateName} keeps its text on the screen`, async ({ page, showState }) => {
      await showState(openState);
      expect(await listOverflowingTexts(page)).toEqual([]);
    });
  });
}
