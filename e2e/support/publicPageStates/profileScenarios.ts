import { pressButton } from '../appActions';
import { type Artist, CLIENT_EMAIL } from '../Artist';
import {
  createFlashDesign,
  createPortfolioItems,
  fillGallery,
  LONG_DISPLAY_NAME,
  updateIntake,
  updateProfile,
} from '../profileData';
import {
  attachArtwork,
  fillRequestForm,
  followLink,
  requestFlashDesign,
  submitWaitlistForm,
} from '../publicPageActions';
import type { Scenario } from './Scenario';

async function saveFormWithEveryQuestionType({ api }: Artist): Promise<void> {
  const { items } = await api.request('get', '/predefined-questions', {});
  await api.request('post', '/form-versions', {
    body: {
      questions: [
        ...items,
        {
          kind: 'custom',
          type: 'multiChoice',
          label: 'Which days suit you?',
          options: ['Weekdays', 'Saturdays', 'Evenings'],
          required: false,
        },
        { kind: 'custom', type: 'date', label: 'Needed by', required: false },
      ],
    },
  });
}

export const profileScenarios: Record<string, Scenario> = {
  async profile({ page, artist, reportState }) {
    await createPortfolioItems(artist, ['sun', 'fern', 'lotus']);
    await fillGallery(artist);
    const request = await requestFlashDesign(page, artist, 'Night ridge');
    await artist.confirmRequest(request.id, '2027-06-21T09:00:00Z');
    await page.goto(artist.publicUrl);
    await reportState('profile', 'Taken');
    await followLink(page, 'Luna moth');
    await reportState('profile-viewer', '1 of 10');
    await pressButton(page, 'Close');
    await page.getByText('1 more').click();
    await page.getByText('Do you take a deposit?').click();
    await reportState('profile-expanded', 'It comes off the final price');
  },

  async 'minimal and unpublished profile'({ page, artist, reportState }) {
    await updateProfile(artist, {
      displayName: LONG_DISPLAY_NAME,
      avatarImageId: null,
      bio: '',
      styleTags: [],
      faqs: [],
      policies: '',
    });
    await page.goto(artist.publicUrl);
    await reportState('profile-minimal', 'How booking works');
    await updateProfile(artist, { published: false });
    await page.reload();
    await reportState('profile-unpublished', 'Not accepting requests');
  },

  async 'booking form'({ page, artist, reportState }) {
    await page.goto(`${artist.publicUrl}/book`);
    await reportState('form', 'Tell me your idea');
    await attachArtwork(page, 'Reference images', ['moth', 'lotus']);
    await pressButton(page, 'Send request');
    await reportState('form-invalid', 'Not sent yet');

    await fillRequestForm(page);
    await page.route('**/book', route => route.abort(), { times: 1 });
    await pressButton(page, 'Send request');
    await reportState('form-offline', 'That didn’t send');
    await pressButton(page, 'Send request');
    await reportState('form-sent', 'Request sent');
  },

  async 'booking form variants'({ page, artist, reportState }) {
    const design = await createFlashDesign(artist, 'dagger');
    await page.goto(`${artist.publicUrl}/book?flashDesignId=${design.id}`);
    await reportState('form-flash', 'Make it yours');
    await artist.api.request('delete', '/flash-designs/{id}', {
      path: { id: design.id },
    });
    await page.reload();
    await reportState('form-flash-unavailable', 'no longer available');

    await saveFormWithEveryQuestionType(artist);
    await page.goto(`${artist.publicUrl}/book`);
    await page.getByRole('radio', { name: 'WhatsApp' }).check();
    await reportState('form-all-types', 'By choosing WhatsApp');
  },

  async waitlist({ page, server, artist, reportState }) {
    await createPortfolioItems(artist, ['moth', 'daisies', 'mandala']);
    await updateIntake(artist, {
      mode: 'scheduled',
      intakeOpensAt: '2027-07-01T16:00:00Z',
    });
    await page.goto(`${artist.publicUrl}/book`);
    await reportState('form-closed', 'Not accepting requests');
    await followLink(page, 'Join the waitlist');
    await reportState('profile-closed', 'They open on');
    await submitWaitlistForm(page, artist, 'maya');
    await reportState('waitlist-invalid', 'Enter an email address');
    await submitWaitlistForm(page, artist, CLIENT_EMAIL);
    await reportState('waitlist-submitted', 'Check your email');

    const entryUrl = await server.waitForLink(CLIENT_EMAIL, '/waitlist/');
    await page.goto(entryUrl);
    await reportState('waitlist-confirmation', 'Join the waitlist?');
    await pressButton(page, 'Confirm my place');
    await reportState('waitlist-confirmed', 'You’re on the waitlist');
    await page.goto(`${entryUrl}/unsubscribe`);
    await reportState('waitlist-unsubscribe', 'Leave the waitlist?');
    await pressButton(page, 'Unsubscribe');
    await reportState('waitlist-unsubscribed', 'You’re off the waitlist');
  },
};
