import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../store/connectivityStore';
import { colors, radii, sizes } from '../../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface Props {
  /** Read by screen readers. The visible text belongs to the row around the toggle. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  /** Disables the toggle while the app is offline. */
  needsConnection?: boolean;
}

export function Toggle({
  label,
  value,
  onChange,
  isDisabled = false,
  needsConnection = false,
}: Props) {
  const isOffline = useIsOffline();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: 140,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [thumbOffset, translateX]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled || (needsConnection && isOffline)}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, { transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: 50,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.gold },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
