import { Image, type ImageProps } from 'expo-image';
import { getImageCacheKey } from '../../../domain/imageUrl';

/** An image that stays in the disk cache when the signature of its URL changes. */
export function RemoteImage({
  url,
  ...imageProps
}: Omit<ImageProps, 'source'> & { url: string }) {
  const cacheKey = getImageCacheKey(url);
  return (
    <Image
      cachePolicy="memory-disk"
      recyclingKey={cacheKey}
      {...imageProps}
      source={{ uri: url, cacheKey }}
    />
  );
}
