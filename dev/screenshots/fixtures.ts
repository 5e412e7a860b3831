import { SCREENSHOT_VARIANTS, type ScreenshotVariant } from './variants';
import { test as base } from '../../e2e/support/fixtures';

const ANIMATION_TIMEOUT_MS = 600;

export interface ScreenshotOptions {
  variant: ScreenshotVariant;
}

interface ScreenshotFixtures {
  /** Writes screenshots/<variant>/<name>.png. */
  captureScreen: (name: string) => Promise<void>;
}

/** Runs in the page. A browser has no system font scale, so this applies it as `AppText` would. */
function scaleText(fontScale: number): void {
  const excluded = '[data-scaled], [data-testid="fixed-font-scale"] *';
  const selector = `[style*="Inter_"][style*="line-height"]:not(${excluded})`;
  new MutationObserver(() => {
    for (const { style, dataset } of document.querySelectorAll<HTMLElement>(selector)) {
      const fontSize = parseFloat(style.fontSize);
      const scale = fontSize >= 20 ? Math.min(fontScale, 1.15) : fontScale;
      style.fontSize = `${fontSize * scale}px`;
      style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
      dataset.scaled = 'true';
    }
  }).observe(document, { childList: true, subtree: true });
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  variant: [SCREENSHOT_VARIANTS[0], { option: true }],

  page: async ({ page, variant }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
    await page.addInitScript(scaleText, variant.fontScale);
    await provide(page);
  },

  app: async ({ app, variant }, provide) => {
    await app.pressButton('Settings');
    for (const option of variant.settings) await app.selectOption(option);
    await app.pressButton('Back');
    await provide(app);
  },

  captureScreen: async ({ page, variant }, provide) => {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.getByTestId('app').screenshot({ path: `screenshots/${variant.name}/${name}.png` });
    });
  },
});

export { expect } from '@playwright/test';
