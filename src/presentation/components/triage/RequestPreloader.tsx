import { StyleSheet, View } from 'react-native';
import { listRequestPhotos } from '../../../domain/requestContent';
import { useTransientRequestQuery } from '../../queries/triage';
import { RemoteImage } from '../common/RemoteImage';

/**
 * Loads a request and the images that `ReviewedRequest` shows. They are mounted invisibly,
 * because `Image.prefetch` of expo-image cannot fill a custom cache key.
 */
export function RequestPreloader({ requestId }: { requestId: string }) {
  const request = useTransientRequestQuery(requestId).data;
  const photos = request ? listRequestPhotos(request) : [];
  const urls = [
    ...photos.slice(0, 1).map(photo => photo.imageUrl),
    ...photos.map(photo => photo.thumbnailUrl),
  ];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.hidden]}>
      {urls.map((url, index) => (
        <RemoteImage
          key={index}
          url={url}
          priority="low"
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
