import { expect, test as baseTest } from '../support/fixtures';

const SETTLE_DELAY_MS = 400;
const MAX_HEIGHT = 2_400;

interface CaptureOptions {
  /** Lengthens the screen so that its scrolling content is in the picture. */
  isFullLength?: boolean;
  hasSkeleton?: boolean;
}

type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

/** Adds `capture`, which writes build/screenshots/<width>/<name>.png. */
export const test = baseTest.extend<{ capture: Capture }>({
  capture: async ({ page }, provide) => {
    await provide(async (name, { isFullLength, hasSkeleton } = {}) => {
      const viewport = page.viewportSize()!;
      if (!hasSkeleton) {
        await expect(page.getByRole('progressbar')).toHaveCount(0);
      }
      await page.waitForTimeout(SETTLE_DELAY_MS);
      if (isFullLength) {
        const overflow = await page.evaluate(() =>
          Math.max(
            ...[...document.querySelectorAll('div')]
              .filter(element => getComputedStyle(element).overflowY === 'auto')
              .map(element => element.scrollHeight - element.clientHeight),
          ),
        );
        const height = Math.min(viewport.height + overflow, MAX_HEIGHT);
        await page.setViewportSize({ ...viewport, height });
        await page.waitForTimeout(SETTLE_DELAY_MS);
      }
      await page.screenshot({
        path: `build/screenshots/${viewport.width}/${name}.png`,
      });
      await page.setViewportSize(viewport);
    });
  },
});

export const FULL_LENGTH = { isFullLength: true };
export const LOADING = { hasSkeleton: true };
