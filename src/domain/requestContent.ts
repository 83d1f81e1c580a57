import type { Schema } from './schema';

type Answer = Schema<'Answer'>;

/** A whole request, or its list row while the rest is loading. */
export type RequestContent = Schema<'RequestSummary'> &
  Partial<Schema<'BookingRequest'>>;

export interface Photo {
  imageUrl: string;
  thumbnailUrl: string;
}

export function listAnswerPhotos(answer: Answer): Photo[] {
  return answer.fileUrls.map((imageUrl, index) => ({
    imageUrl,
    thumbnailUrl: answer.thumbnailUrls[index] ?? imageUrl,
  }));
}

/** Returns the flash design, if any, and then every photo that the client attached. */
export function listRequestPhotos({
  answers,
  flashDesign,
  thumbnailUrl,
}: RequestContent): Photo[] {
  if (!answers) {
    return thumbnailUrl ? [{ imageUrl: thumbnailUrl, thumbnailUrl }] : [];
  }
  const photos = answers.flatMap(listAnswerPhotos);
  return flashDesign ? [flashDesign, ...photos] : photos;
}

/** Returns the answer to a predefined question as text, or an empty string. */
export function getPresetText(
  request: RequestContent,
  presetKey: Schema<'PresetKey'>,
): string {
  return (
    request.answers?.find(answer => answer.presetKey === presetKey)
      ?.displayValue ?? ''
  );
}

/** Returns the answers without a dedicated view: custom ones, and an allergy answer that is no warning. */
export function listAdditionalAnswers({
  answers = [],
  client,
}: RequestContent): Answer[] {
  return answers.filter(
    ({ presetKey, displayValue }) =>
      !presetKey ||
      (presetKey === 'allergies' &&
        !client?.allergyWarnings.includes(displayValue)),
  );
}
