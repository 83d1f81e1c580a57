import type { Schema } from './schema';

type Answer = Schema<'Answer'>;
type BookingRequest = Schema<'BookingRequest'>;

export interface Photo {
  imageUrl: string;
  thumbnailUrl: string;
}

/** Answers such as "None." or "n/a", which are no reason for a warning. */
const NO_ALLERGIES_PATTERN =
  /^(no|none|nope|nothing|n\/?a|none known|no (known )?allergies)?[-.!\s]*$/i;

export function listAnswerPhotos(answer: Answer): Photo[] {
  return answer.fileUrls.map((imageUrl, index) => ({
    imageUrl,
    thumbnailUrl: answer.thumbnailUrls[index] ?? imageUrl,
  }));
}

/** Returns the flash design, if any, and then every photo that the client attached. */
export function listRequestPhotos(request: BookingRequest): Photo[] {
  const photos = request.answers.flatMap(listAnswerPhotos);
  return request.flashDesign ? [request.flashDesign, ...photos] : photos;
}

export function findPresetAnswer(
  answers: Answer[],
  presetKey: Schema<'PresetKey'>,
): Answer | undefined {
  return answers.find(answer => answer.presetKey === presetKey);
}

export function isAllergyReported(text: string): boolean {
  return !NO_ALLERGIES_PATTERN.test(text);
}

/** Returns the distinct allergies of the form answer and the client record. */
export function listAllergies(request: BookingRequest): string[] {
  const texts = [
    findPresetAnswer(request.answers, 'allergies')?.displayValue ?? '',
    request.client.allergies,
  ];
  return [...new Set(texts.map(text => text.trim()))].filter(isAllergyReported);
}
