import { expect } from '@playwright/test';
import axios from 'axios';
import { pressButton } from '../appActions';
import {
  expectPageHeading,
  fillRequestForm,
  followLink,
} from '../publicPageActions';
import { createBooking } from './bookingData';
import type { Scenario } from './Scenario';

const POST_BATCH_SIZE = 50;

async function exhaustRateLimit(formUrl: string): Promise<void> {
  async function postBatch(): Promise<number[]> {
    const responses = await Promise.all(
      Array.from({ length: POST_BATCH_SIZE }, () =>
        axios.post(formUrl, 'name=', { validateStatus: null }),
      ),
    );
    return responses.map(({ status }) => status);
  }
  await expect
    .poll(postBatch, { intervals: [0], timeout: 60_000 })
    .toContain(429);
}

export const errorScenarios: Record<string, Scenario> = {
  async 'revoked link'({ page, server, artist, reportState }) {
    const booking = await createBooking(server, artist);
    await artist.api.request('patch', '/clients/{id}', {
      path: { id: booking.clientId },
      body: { email: 'maya.okafor@example.com' },
    });
    await page.goto(booking.url);
    await reportState('link-revoked', 'Use the link in the latest message');
  },

  async 'rate limit'({ page, artist, reportState }) {
    await page.goto(`${artist.publicUrl}/book`);
    await fillRequestForm(page);
    await exhaustRateLimit(page.url());
    await pressButton(page, 'Send request');
    await reportState('form-rate-limited', 'Wait a minute');
  },

  async 'server error'({ page, server, artist, reportState }) {
    const booking = await createBooking(server, artist);
    await axios.put(`${server.url}/dev/database`, { mode: 'refuse' });
    await page.goto(booking.url);
    await reportState('server-error', 'unavailable just now');

    await axios.put(`${server.url}/dev/database`, { mode: 'accept' });
    await followLink(page, 'Try again');
    await expectPageHeading(page, 'Request received');
  },
};
