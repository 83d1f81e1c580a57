export const MAX_MESSAGE_LENGTH = 4000;

export const PLACEHOLDER_NAMES = [
  'client_name',
  'date',
  'time',
  'artist_name',
] as const;

export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];

export interface TextSelection {
  start: number;
  end: number;
}

/**
 * Replaces `selection`, which defaults to the end of `template`, with the placeholder `name`.
 * A space separates it from a preceding word. `cursorIndex` is the index after the placeholder.
 */
export function insertPlaceholder(
  template: string,
  name: PlaceholderName,
  selection: TextSelection = { start: template.length, end: template.length },
): { template: string; cursorIndex: number } {
  const prefix = template.slice(0, selection.start);
  const separator = /[^\s("“‘]$/.test(prefix) ? ' ' : '';
  const head = `${prefix}${separator}{${name}}`;
  return {
    template: head + template.slice(selection.end),
    cursorIndex: head.length,
  };
}
