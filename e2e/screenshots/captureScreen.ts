import { join } from 'node:path';
import { expect } from '@playwright/test';
import {
  findInaccessibleControls,
  setTextScale,
  waitForStableLayout,
} from './layoutChecks';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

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

/** `VARIANTS=dark,small` in the environment selects some of the variants. */
function selectVariants() {
  const allNames = VARIANTS.map(({ name }) => name);
  const names = process.env.VARIANTS?.split(',') ?? allNames;
  expect(allNames, 'VARIANTS').toEqual(expect.arrayContaining(names));
  return VARIANTS.filter(({ name }) => names.includes(name));
}

async function applyVariant(page, session, variant) {
  const { colorScheme, viewport, insets, textScale } = variant;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(setTextScale, textScale);
  await page.evaluate(waitForStableLayout);
}

/** Saves the current screen in each variant, and checks its controls. */
export async function captureScreen({ page }, screenName) {
  const session = await page.context().newCDPSession(page);
  const variants = selectVariants();
  for (const variant of variants) {
    const { name } = variant;
    await applyVariant(page, session, variant);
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
  if (!variants.includes(DEFAULT_VARIANT)) {
    await applyVariant(page, session, DEFAULT_VARIANT);
  }
}
