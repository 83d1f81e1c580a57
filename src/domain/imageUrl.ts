/** Returns `url` without its signature, which changes while the image does not. */
export function getImageCacheKey(url: string): string {
  return url.replace(/\?.*/, '');
}
