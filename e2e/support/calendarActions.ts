import { expect, type Locator, type Page } from '@playwright/test';
import { findText, openTab, pressButton } from './appActions';

export function pressRadio(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** `dayName` is a day of the shown month, such as "Monday 7". */
export async function openCalendarDay(
  page: Page,
  dayName: string,
): Promise<void> {
  await openTab(page, 'Calendar');
  await pressRadio(page, new RegExp(`^${dayName} `));
}

export async function openAppointment(
  page: Page,
  dayName: string,
  clientName = 'Maya Okafor',
): Promise<void> {
  await openCalendarDay(page, dayName);
  await pressButton(page, new RegExp(clientName));
}

export async function openCalendarSetting(
  page: Page,
  name: 'Availability' | 'Calendar feed',
): Promise<void> {
  await openTab(page, 'Calendar');
  await pressButton(page, 'Calendar settings');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function chooseAppointmentAction(
  page: Page,
  name: string,
): Promise<void> {
  await pressButton(page, 'More for this appointment');
  await pressButton(page, name);
}

async function pickInSheet(
  page: Page,
  fieldLabel: string,
  choices: Locator[],
): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}`));
  const sheet = page.getByRole('dialog');
  for (const choice of choices) {
    await sheet.locator(choice).click();
  }
  await expect(sheet).toHaveCount(0);
}

/** `date` is YYYY-MM-DD, in the month that the picker opens on. */
export function pickDate(
  page: Page,
  fieldLabel: string,
  date: string,
): Promise<void> {
  return pickInSheet(page, fieldLabel, [
    page.getByTestId(`datePicker.day_${date}`),
  ]);
}

export function pickTime(
  page: Page,
  fieldLabel: string,
  time: string,
): Promise<void> {
  return pickInSheet(page, fieldLabel, [
    page.getByRole('radio', { name: time, exact: true }),
  ]);
}

export function pickNumber(
  page: Page,
  fieldLabel: string,
  presetLabel: string,
): Promise<void> {
  return pickInSheet(page, fieldLabel, [
    page.getByRole('radio', { name: presetLabel, exact: true }),
    page.getByRole('button', { name: 'Done', exact: true }),
  ]);
}

/** Presses a button and waits for the text that reports its outcome. */
export async function submitAndWait(
  page: Page,
  buttonName: string,
  outcomeText: string,
): Promise<void> {
  await pressButton(page, buttonName);
  await expect(findText(page, outcomeText)).toBeVisible();
}
