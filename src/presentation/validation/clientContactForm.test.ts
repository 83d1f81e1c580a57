import { type ClientContactValues, toClientInput } from './clientContactForm';

const VALUES: ClientContactValues = {
  name: 'Maya Okafor',
  email: 'maya@example.com',
  whatsappNumber: '+49 151 12345678',
  hasWhatsappConsent: true,
  preferredChannel: 'whatsapp',
};

it.each([
  [{}, 'whatsapp'],
  [{ hasWhatsappConsent: false }, 'email'],
  [{ whatsappNumber: ' ' }, 'email'],
  [{ email: '', preferredChannel: 'email' }, 'whatsapp'],
  [{ email: '', hasWhatsappConsent: false }, undefined],
] as const)(
  'with %j prefers the reachable channel %s',
  (overrides, expected) => {
    expect(toClientInput({ ...VALUES, ...overrides }).preferredChannel).toBe(
      expected,
    );
  },
);

it('drops the consent of a removed number', () => {
  expect(
    toClientInput({ ...VALUES, whatsappNumber: '' }).hasWhatsappConsent,
  ).toBe(false);
});
