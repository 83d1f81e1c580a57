import type { Artist } from '../support/Artist';

export async function createReplyTemplates(artist: Artist): Promise<void> {
  for (const body of [
    {
      title: 'Deposit',
      template:
        'Hi {client_name}, a €100 deposit holds your slot and comes off the final price.',
    },
    {
      title: 'Photo of the placement',
      template:
        'Could you send a photo of the area in daylight, standing relaxed? It helps me size the design.',
    },
  ]) {
    await artist.api.request('post', '/reply-templates', { body });
  }
}
