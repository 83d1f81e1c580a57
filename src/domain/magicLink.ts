const MAGIC_LINK_PATTERN = /^needlebook:\/\/sign-in\/?\?(?:.*&)?token=([\w-]+)/;

/** Returns the token of a sign-in deep link, or undefined for any other URL. */
export function parseMagicLinkToken(url: string): string | undefined {
  return MAGIC_LINK_PATTERN.exec(url)?.[1];
}
