import type { Page, ViewportSize } from '@playwright/test';

const VIEWPORTS = {
  phone: [
    { width: 390, height: 844 },
    { width: 360, height: 640 },
  ],
  dashboard: [
    { width: 1440, height: 920 },
    { width: 820, height: 1180 },
  ],
} satisfies Record<string, ViewportSize[]>;

/** Runs in the page. A resize takes one frame to reach React and another to be laid out. */
async function waitForPaint() {
  await document.fonts.ready;
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Saves the page as `screenshots/<area>/<name>-<width>.png` at each of the area's viewports. */
export async function captureState(
  page: Page,
  area: keyof typeof VIEWPORTS,
  name: string,
  extraViewports: ViewportSize[] = [],
) {
  const initialViewport = page.viewportSize()!;
  await page.mouse.move(0, 0);
  for (const viewport of [...VIEWPORTS[area], ...extraViewports]) {
    await page.setViewportSize(viewport);
    await page.evaluate(waitForPaint);
    await page.screenshot({
      path: `screenshots/${area}/${name}-${viewport.width}.png`,
      animations: 'disabled',
      style: '[aria-label="Dev toolbar"] { display: none !important }',
    });
  }
  await page.setViewportSize(initialViewport);
}
