import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import axios from 'axios';
import type { ApiClient } from '../../src/data/api/ApiClient';
import { createBackend } from '../../src/data/api/Backend';
import type { Schema } from '../../src/domain/schema';
import { FakeTokenStorage } from '../../test/fakes/FakeTokenStorage';

export const ARTIST_CREDENTIALS = {
  email: 'artist@example.com',
  password: 'correct horse battery',
};

export const CLIENT_EMAIL = 'maya@example.com';

export type ArtworkName =
  | 'dagger'
  | 'daisies'
  | 'fern'
  | 'lotus'
  | 'mandala'
  | 'moth'
  | 'mountains'
  | 'sun';

export function getArtworkPath(name: ArtworkName): string {
  return path.resolve(`server/dev/demo/artwork/${name}.jpg`);
}

function readArtwork(name: ArtworkName): Blob {
  return new Blob([new Uint8Array(readFileSync(getArtworkPath(name)))], {
    type: 'image/jpeg',
  });
}

interface Submission {
  name?: string;
  email?: string;
  whatsappNumber?: string;
  /** Answers to the predefined questions that the form has. */
  answers?: Partial<Record<Schema<'PresetKey'>, string>>;
  artwork?: ArtworkName[];
}

/** The artist "Ink Lab", with the calls that arrange a test without the screens. */
export class Artist {
  private constructor(
    readonly api: ApiClient,
    readonly publicUrl: string,
  ) {}

  static async create(serverUrl: string): Promise<Artist> {
    const { api, session } = createBackend(
      serverUrl,
      new FakeTokenStorage(null),
    );
    await session.saveTokens(
      await api.request('post', '/auth/sign-up', { body: ARTIST_CREDENTIALS }),
    );
    const profile = await api.request('post', '/profile', {
      body: {
        displayName: 'Ink Lab',
        handle: 'ink-lab',
        timezone: 'Europe/Berlin',
        city: 'Berlin',
        currency: 'EUR',
      },
    });
    return new Artist(api, profile.publicUrl);
  }

  /** Posts the public form as a client would, and returns the new request. */
  async submitRequest({
    name = 'Maya Okafor',
    email = CLIENT_EMAIL,
    whatsappNumber,
    answers,
    artwork = [],
  }: Submission = {}): Promise<Schema<'RequestSummary'>> {
    const values = {
      idea: 'Luna moth with a small crescent above',
      placement: 'Forearm',
      size: '14',
      ...answers,
    };
    const form = new FormData();
    form.append('name', name);
    form.append('preferredChannel', whatsappNumber ? 'whatsapp' : 'email');
    form.append(
      whatsappNumber ? 'whatsappNumber' : 'email',
      whatsappNumber ?? email,
    );

    const { questions } = await this.api.request(
      'get',
      '/form-versions/current',
      {},
    );
    for (const { id, presetKey } of questions) {
      const value = presetKey && values[presetKey];
      if (value) {
        form.append(`answer.${id}`, value);
      } else if (presetKey === 'referenceImages') {
        artwork.forEach(artworkName =>
          form.append(
            `answer.${id}`,
            readArtwork(artworkName),
            `${artworkName}.jpg`,
          ),
        );
      }
    }
    await axios.post(`${this.publicUrl}/book`, form);

    const { items } = await this.api.request('get', '/requests', {
      query: { search: name },
    });
    assert(items[0]);
    return items[0];
  }

  confirmRequest(
    requestId: string,
    startAt: string,
    durationMin = 120,
  ): Promise<Schema<'BookingRequest'>> {
    return this.api.request('post', '/requests/{id}/status-changes', {
      path: { id: requestId },
      body: { to: 'confirmed', startAt, durationMin },
    });
  }

  uploadArtwork(name: ArtworkName): Promise<Schema<'UploadedImage'>> {
    const formPart = readArtwork(name);
    return this.api.uploadFile('/images', {
      uri: getArtworkPath(name),
      name,
      sizeBytes: formPart.size,
      formPart,
    });
  }
}
