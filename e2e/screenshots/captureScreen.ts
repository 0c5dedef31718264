import { join } from 'node:path';
import { expect } from '@playwright/test';
import { findInaccessibleControls, setTextScale } from './layoutChecks';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 1_000;

const DEFAULT_VARIANT = {
  name: 'dark',
  colorScheme: 'dark',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  textScale: 1,
};

// The default is last, so that the page is left in it.
const VARIANTS = [
  {
    ...DEFAULT_VARIANT,
    name: 'small',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  { ...DEFAULT_VARIANT, name: 'light', colorScheme: 'light' },
  { ...DEFAULT_VARIANT, name: 'large-text', textScale: 1.5 },
  DEFAULT_VARIANT,
];

/** Saves the current screen in every variant, and checks its controls. */
export async function captureScreen({ page }, screenName) {
  const session = await page.context().newCDPSession(page);
  for (const { name, colorScheme, viewport, insets, textScale } of VARIANTS) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(setTextScale, textScale);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, name, `${screenName}.png`),
    });
    expect
      .soft(
        await page.evaluate(findInaccessibleControls),
        `${name}/${screenName}`,
      )
      .toEqual([]);
  }
}
