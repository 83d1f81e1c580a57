import { Image } from 'expo-image';
import type { ImageCache } from '../../domain/device/Services';
import { getImageCacheKey } from '../../domain/imageUrl';

export const expoImageCache: ImageCache = {
  // Image.prefetch takes no cache key, so it would store the image under its expiring URL.
  async prefetchImage(url) {
    const cacheKey = getImageCacheKey(url);
    if (!(await Image.getCachePathAsync(cacheKey))) {
      const image = await Image.loadAsync({ uri: url, cacheKey });
      image.release();
    }
  },
  async clearImages() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
