import { useEffect, useReducer } from 'react';
import type { TextProps } from 'react-native';
import type { Instant } from '../../../domain/WallClock';
import { formatAge } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { AppText } from './AppText';

const REFRESH_INTERVAL_MS = 60_000;

/** The age of `instant`, which keeps advancing inside a memoised row. */
export function AgeText({
  instant,
  ...textProps
}: TextProps & { instant: Instant }) {
  const clock = useWallClock();
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );

  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <AppText variant="secondary" {...textProps}>
      {formatAge(clock, instant)}
    </AppText>
  );
}
