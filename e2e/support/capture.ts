import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { PROJECT_ROOT } from '../../dev/scripts/environment';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const TRANSITION_DURATION_MS = 350;
const FAILING_IMPACTS = ['serious', 'critical'];
// Keyboard focus rules, which have no equivalent on a touch screen.
const DISABLED_AXE_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

interface Display {
  colorScheme: 'light' | 'dark';
  width: number;
  fontScale: number;
}

const DISPLAYS = {
  light: { colorScheme: 'light', width: 390, fontScale: 1 },
  dark: { colorScheme: 'dark', width: 390, fontScale: 1 },
  narrow: { colorScheme: 'light', width: 320, fontScale: 2 },
} satisfies Record<string, Display>;

export interface CaptureOptions {
  /** Viewport height. A large one shows all of a scrolling screen. */
  height?: number;
}

async function setDisplay(page: Page, display: Display, height: number) {
  await page.emulateMedia({ colorScheme: display.colorScheme });
  await page.setViewportSize({ width: display.width, height });
  await page.evaluate(
    // Pages from the server have no stand-ins.
    scale => window.standIns?.setFontScale(scale),
    display.fontScale,
  );
}

async function waitForRendering(page: Page): Promise<void> {
  // Animations that JavaScript drives give no signal when they finish.
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(DISABLED_AXE_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Writes `<name>.<display>.png` for each display, and scans both colour schemes. */
export async function captureScreen(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  const { height } = page.viewportSize()!;
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    const fileName = `${name}.${displayName}.png`;
    await setDisplay(page, display, options.height ?? height);
    await waitForRendering(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    if (display !== DISPLAYS.narrow) {
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `Accessibility of ${fileName}`).toEqual([]);
    }
  }
  await setDisplay(page, DISPLAYS.light, height);
}
