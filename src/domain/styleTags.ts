export const MAX_STYLE_TAG_COUNT = 12;
export const MAX_STYLE_TAG_LENGTH = 30;

export function isSameStyleTag(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns both lists in order, with the first spelling of a repeated tag. */
export function mergeStyleTags(
  tags: readonly string[],
  addedTags: readonly string[],
): string[] {
  return [...tags, ...addedTags].filter(
    (tag, index, allTags) =>
      allTags.findIndex(other => isSameStyleTag(other, tag)) === index,
  );
}

/** Splits typed text, such as "Fine line, dotwork" or "#fineline #dotwork", into tags. */
export function parseStyleTags(text: string): string[] {
  return text
    .split(/[,#]/)
    .map(tag => tag.trim().replace(/\s+/g, ' '))
    .filter(tag => tag !== '');
}
