import { listAllergies, type RequestContent } from './requestContent';
import type { Schema } from './schema';

/** Returns the distinct allergies of the client record and of the form answers, which are never copied to it. */
export function listClientAllergies(
  client: Schema<'Client'>,
  requests: RequestContent[],
): string[] {
  const texts = [
    client.allergies,
    ...requests.flatMap(request => listAllergies({ ...request, client })),
  ];
  return [...new Set(texts)].filter(Boolean);
}
