import { expect, type Page } from '@playwright/test';
import { findText, openTab, pressButton } from './appActions';

export interface CustomQuestion {
  label: string;
  /** The label of the type in the editor, such as "Single choice". */
  type: string;
  options?: string[];
  isRequired?: boolean;
}

export async function openFormBuilder(page: Page): Promise<void> {
  await openTab(page, 'Studio');
  await pressButton(page, /^Booking form/);
  await findText(page, 'Name and contact are always asked').waitFor();
}

export async function fillQuestionEditor(
  page: Page,
  { label, type, options = [], isRequired = false }: CustomQuestion,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Question' }).fill(label);
  await page.getByRole('radio', { name: type }).click();
  for (const [index, option] of options.entries()) {
    if (index >= 2) {
      await pressButton(page, 'Add option');
    }
    await page
      .getByRole('textbox', { name: `Option ${index + 1}` })
      .fill(option);
  }
  if (isRequired) {
    await page.getByRole('switch', { name: 'Required' }).click();
  }
}

export async function addCustomQuestion(
  page: Page,
  question: CustomQuestion,
): Promise<void> {
  await pressButton(page, 'Add custom');
  await fillQuestionEditor(page, question);
  await pressButton(page, 'Add question');
}

export async function saveForm(page: Page): Promise<void> {
  await pressButton(page, 'Save form');
  await expect(findText(page, /^Form saved/)).toBeVisible();
}
