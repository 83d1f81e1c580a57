import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import dagger from '../../../assets/dagger.jpg';
import fern from '../../../assets/fern.jpg';
import moth from '../../../assets/moth.jpg';
import { radii, spacing } from '../../theme';

/** On a window shorter than this, the banner shrinks so that the form stays in view. */
const TALL_WINDOW_HEIGHT = 780;

/** Three tilted flash cards that run past both edges of the screen. */
export function ArtworkBanner() {
  const { width, height } = useWindowDimensions();
  const cardWidth = width * (height < TALL_WINDOW_HEIGHT ? 0.33 : 0.4);
  const cardHeight = cardWidth * (height < TALL_WINDOW_HEIGHT ? 0.85 : 1.14);
  const cardStyle = [styles.card, { width: cardWidth, height: cardHeight }];

  return (
    <View
      aria-hidden
      style={[styles.banner, { paddingVertical: width * 0.07 }]}
    >
      <View style={styles.cards}>
        <Image source={fern} style={cardStyle} />
        <Image source={moth} style={cardStyle} />
        <Image source={dagger} style={cardStyle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    marginHorizontal: -spacing.gutter,
    marginBottom: spacing.xs,
    overflow: 'hidden',
  },
  cards: { flexDirection: 'row', gap: 10, transform: [{ rotate: '-7deg' }] },
  card: { borderRadius: radii.card },
});
