import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';

interface Props {
  isLarge?: boolean;
  children: string;
}

/** A heading of the public page, in the serif font of the phone. */
export function SerifHeading({ isLarge = false, children }: Props) {
  return (
    <AppText role="heading" style={[styles.heading, isLarge && styles.large]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    fontFamily: Platform.select({ ios: 'Times New Roman', default: 'serif' }),
    fontSize: 24,
    lineHeight: 29,
    letterSpacing: -0.5,
  },
  large: { fontSize: 34, lineHeight: 40 },
});
