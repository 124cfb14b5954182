import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PHONES = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
];
/** Map markers glide by script, which the browser does not count among its animations. */
const SCRIPTED_MOTION_MS = 800;

/** Runs in the page. The app's views clip what overflows, so the page's own width tells nothing. */
function findCutOff(): string[] {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  return [...document.querySelectorAll('[dir=auto], button, input, textarea, a, [tabindex="0"]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < -1 || right > window.innerWidth + 1) &&
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true]') &&
        !scrollsSideways(element.parentElement)
      );
    })
    .map((element) => element.ariaLabel || element.textContent || element.outerHTML.slice(0, 120));
}

/** Runs in the page. A phone places an absolute box in its parent, and so must the web build. */
function findAstray(): string[] {
  return [...document.querySelectorAll<HTMLElement>('.absolute')]
    .filter(({ offsetParent, parentElement }) => offsetParent && offsetParent !== parentElement)
    .map((element) => element.outerHTML.slice(0, 120));
}

/** Half-faded text would fail the contrast check. Spinners never finish, so they are left be. */
function animationsHaveEnded(): boolean {
  return document
    .getAnimations()
    .every(
      ({ playState, effect }) =>
        playState !== 'running' || effect?.getTiming().iterations === Infinity,
    );
}

/**
 * Checks what is on screen now: no serious accessibility fault, and nothing past the side of a
 * small phone. With SCREENSHOT_DIR set, saves NAME-360.png and NAME-390.png there.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  for (const size of PHONES) {
    await page.setViewportSize(size);
    await expect.poll(() => page.evaluate(animationsHaveEnded)).toBe(true);
    const folder = process.env.SCREENSHOT_DIR;
    if (folder) {
      await page.waitForTimeout(SCRIPTED_MOTION_MS);
      await page.screenshot({ path: join(folder, `${name}-${size.width}.png`) });
    }
    await expect
      .poll(() => page.evaluate(findCutOff), { message: `${name}: cut off at ${size.width} wide` })
      .toEqual([]);
  }

  expect.soft(await page.evaluate(findAstray), `${name}: no relative parent`).toEqual([]);

  // The app has no frames, and this mode spares a second page for every scan.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(faults, `${name}: accessibility`).toEqual([]);
}
