import assert from 'node:assert';
import { expect, type Locator, type Page } from '@playwright/test';

const DRAG_STEP_PX = 6;

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  assert(box);
  return box;
}

/** Drags the `ReorderableCard` with `label` upwards until the one with `targetLabel` gives way. */
export async function dragCardAbove(
  page: Page,
  label: string,
  targetLabel: string,
): Promise<void> {
  const handle = page.getByLabel(`Drag to move ${label}`);
  const targetHandle = page.getByLabel(`Drag to move ${targetLabel}`);
  await handle.hover();
  const source = await getBox(handle);
  const target = await getBox(targetHandle);

  await page.mouse.down();
  // A card is scaled up once its drag has started.
  await expect
    .poll(async () => (await getBox(handle)).width)
    .toBeGreaterThan(source.width);
  await page.mouse.move(target.x + target.width / 2, target.y + DRAG_STEP_PX, {
    steps: Math.ceil((source.y - target.y) / DRAG_STEP_PX),
  });
  await expect
    .poll(async () => (await getBox(targetHandle)).y)
    .toBeGreaterThan(target.y + source.height / 2);
  await page.mouse.up();
  await expect
    .poll(async () => (await getBox(handle)).width)
    .toBe(source.width);
}
