import { once } from 'node:events';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';

const LARGE_TEXT_SCALE = 1.3;

const SMALL_PHONE = { width: 320, height: 640 };
const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };

/** Takes screenshots until two in a row are equal, so that animations and images have settled. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  const options = { animations: 'disabled' } as const;
  let previous = await page.screenshot(options);
  await expect(async () => {
    const current = await page.screenshot({ ...options, path });
    const isStable = current.equals(previous);
    previous = current;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [50] });
}

/** Scales all text as a phone's text size setting does. Returns the function that restores it. */
async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle(scale => {
    const elements = [
      ...document.querySelectorAll(
        '[dir=auto], [dir=auto] span, input, textarea',
      ),
    ];
    const enlargedStyles = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      };
    });
    // An animation overrides a style without changing the attribute that React owns.
    return elements.map((element, index) =>
      element.animate(enlargedStyles[index] ?? null, { fill: 'forwards' }),
    );
  }, LARGE_TEXT_SCALE);
  return () =>
    animations.evaluate(list => list.forEach(animation => animation.cancel()));
}

/** Saves the current app screen at both phone sizes, and with large text. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const viewport of [SMALL_PHONE, PHONE]) {
    await page.setViewportSize(viewport);
    await saveStableScreenshot(
      page,
      `${OUTPUT_DIRECTORY}/${name}-${viewport.width}.png`,
    );
  }

  const restoreText = await enlargeText(page);
  await saveStableScreenshot(
    page,
    `${OUTPUT_DIRECTORY}/${name}-large-text.png`,
  );
  await restoreText();
}

/** Saves the whole of a public page or an email at desktop size and both phone sizes. */
export async function capturePage(page: Page, name: string): Promise<void> {
  for (const viewport of [DESKTOP, SMALL_PHONE, PHONE]) {
    await page.setViewportSize(viewport);
    // A viewport as tall as the page keeps a fixed footer at its end.
    const height = await page.evaluate(() =>
      document.querySelector('dialog[open]')
        ? window.innerHeight
        : document.documentElement.scrollHeight,
    );
    await page.setViewportSize({ ...viewport, height });
    await saveStableScreenshot(
      page,
      `${OUTPUT_DIRECTORY}/${name}-${viewport.width}.png`,
    );
  }
}

/**
 * Saves the loading and error states of the screen that `openScreen` opens, by holding and then
 * failing the requests that match `urlPattern`. It leaves the screen loaded.
 */
export async function captureLoadStates(
  page: Page,
  name: string,
  urlPattern: RegExp,
  openScreen: () => Promise<unknown>,
): Promise<void> {
  const release = new EventTarget();
  const released = once(release, 'release');
  await page.route(urlPattern, async route => {
    await released;
    await route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        status: 500,
        code: 'internal',
        detail: 'Something went wrong on our side. Please try again.',
      },
    });
  });
  await openScreen();
  await captureScreen(page, `${name}-loading`);

  release.dispatchEvent(new Event('release'));
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await retryButton.waitFor();
  await captureScreen(page, `${name}-error`);

  await page.unroute(urlPattern);
  await retryButton.click();
}
