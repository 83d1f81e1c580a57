import type { Page } from '@playwright/test';
import { openTab, pressButton } from './appActions';

async function openStudioRow(page: Page, title: RegExp): Promise<void> {
  await openTab(page, 'Studio');
  await pressButton(page, title);
}

export function openProfileEditor(page: Page): Promise<void> {
  return openStudioRow(page, /Profile, FAQs and policies/);
}

export function openPortfolio(page: Page): Promise<void> {
  return openStudioRow(page, /Portfolio and flash/);
}

export function openIntake(page: Page): Promise<void> {
  return openStudioRow(page, /Your books/);
}
