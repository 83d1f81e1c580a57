import { expect, type Locator, type Page } from '@playwright/test';
import type { Schema } from '../../src/domain/schema';
import { openTab, pressButton } from './appActions';
import { type Artist, type ArtworkName, getArtworkPath } from './Artist';
import type { DevServer } from './DevServer';
import { openRequest } from './requestActions';

export const CLIENT_WHATSAPP_NUMBER = '+4915112345678';

/** Opens the chat of Maya Okafor from her row in the Requests tab `statusTab`. */
export async function openChat(page: Page, statusTab = 'New'): Promise<void> {
  await openTab(page, statusTab);
  await openRequest(page);
  await pressButton(page, 'Open chat');
}

export function findComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export function findListItem(page: Page, text: string): Locator {
  return page.getByRole('listitem').filter({ hasText: text });
}

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  await findComposer(page).fill(text);
  await pressButton(page, 'Send');
}

interface Reply {
  contact: string;
  text?: string;
  photo?: ArtworkName;
}

/** Answers, in /dev/inbox, the last message that `contact` received. */
export async function replyFromInbox(
  clientPage: Page,
  server: DevServer,
  { contact, text = '', photo }: Reply,
): Promise<void> {
  await clientPage.goto(`${server.url}/dev/inbox`);
  await clientPage.getByRole('button', { name: contact }).click();
  await clientPage.getByRole('textbox', { name: 'Reply' }).fill(text);
  if (photo) {
    await clientPage
      .getByLabel('Attach a photo')
      .setInputFiles(getArtworkPath(photo));
  }
  const [response] = await Promise.all([
    clientPage.waitForResponse(/\/replies$/),
    pressButton(clientPage, 'Send'),
  ]);
  expect(response.ok()).toBe(true);
}

/** Moves the server clock to each retry of the newest message, until that message has failed. */
export async function exhaustRetries(
  server: DevServer,
  artist: Artist,
  requestId: string,
): Promise<void> {
  async function runNextRetry(): Promise<Schema<'MessageState'> | undefined> {
    const { items } = await artist.api.request(
      'get',
      '/requests/{id}/messages',
      { path: { id: requestId } },
    );
    if (items[0]?.nextAttemptAt) {
      await server.setClock(items[0].nextAttemptAt);
    }
    return items[0]?.state;
  }
  await expect.poll(runNextRetry, { intervals: [100] }).toBe('failed');
}
