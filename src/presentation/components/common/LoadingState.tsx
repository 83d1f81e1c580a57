import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, radii, sizes, spacing } from '../../theme';
import { Card } from './Card';

const SPINNER_DELAY_MS = 1_000;
const PLACEHOLDER_KEYS = [1, 2, 3, 4];
const TILE_KEYS = [1, 2, 3, 4, 5, 6];

export type SkeletonShape =
  'rows' | 'cards' | 'fields' | 'detail' | 'grid' | 'messages';

function TextLines() {
  return (
    <View style={styles.lines}>
      <View style={[styles.block, styles.shortLine]} />
      <View style={[styles.block, styles.line]} />
    </View>
  );
}

function TextCard() {
  return (
    <Card style={styles.row}>
      <TextLines />
    </Card>
  );
}

function Skeleton({ shape }: { shape: SkeletonShape }) {
  switch (shape) {
    case 'rows':
      return PLACEHOLDER_KEYS.map(key => (
        <Card key={key} style={styles.row}>
          <View style={[styles.block, styles.thumbnail]} />
          <TextLines />
        </Card>
      ));
    case 'cards':
      return PLACEHOLDER_KEYS.map(key => <TextCard key={key} />);
    case 'fields':
      return PLACEHOLDER_KEYS.map(key => (
        <View key={key} style={styles.field}>
          <View style={[styles.block, styles.shortLine]} />
          <View style={[styles.block, styles.control]} />
        </View>
      ));
    case 'detail':
      return (
        <>
          <View style={[styles.block, styles.photo]} />
          <TextCard />
          <TextCard />
        </>
      );
    case 'messages':
      return PLACEHOLDER_KEYS.map(key => (
        <View
          key={key}
          style={[
            styles.block,
            styles.bubble,
            key % 2 === 0 && styles.outgoingBubble,
          ]}
        />
      ));
    case 'grid':
      return (
        <View style={styles.grid}>
          {TILE_KEYS.map(key => (
            <View key={key} style={[styles.block, styles.tile]} />
          ))}
        </View>
      );
  }
}

/** A skeleton in the shape of the content, joined by a spinner after one second. */
export function LoadingState({ shape }: { shape: SkeletonShape }) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={styles.container}
    >
      <Skeleton shape={shape} />
      {isSlow && (
        <ActivityIndicator
          size="large"
          color={colors.gold}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: 10,
    paddingHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
  block: { borderRadius: radii.thumbnail, backgroundColor: colors.raised },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 68, height: 68 },
  lines: { flex: 1, gap: spacing.md },
  line: { width: '80%', height: 12 },
  shortLine: { width: '40%', height: 14 },
  field: { gap: spacing.sm, marginBottom: spacing.sm },
  control: { height: sizes.control },
  bubble: {
    width: '64%',
    height: 60,
    marginTop: spacing.sm,
    borderRadius: radii.chip,
  },
  outgoingBubble: { alignSelf: 'flex-end' },
  photo: { height: 240 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, width: '30%', aspectRatio: 1 },
});
