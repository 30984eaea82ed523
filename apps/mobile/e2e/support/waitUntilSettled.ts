import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 250;

/** Waits until the page has stopped changing and no sheet is still fading in. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(async (quietPeriodMs) => {
    const isFinite = (animation: Animation) =>
      animation.effect?.getTiming().iterations !== Infinity;
    let previousHtml;
    while (previousHtml !== document.body.innerHTML || document.getAnimations().some(isFinite)) {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
    }
  }, QUIET_PERIOD_MS);
}
