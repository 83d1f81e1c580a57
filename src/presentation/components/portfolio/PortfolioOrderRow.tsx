import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ReorderableCard } from '../common/ReorderableCard';
import { Thumbnail } from '../common/Thumbnail';

interface Props {
  item: Schema<'PortfolioItem'>;
  index: number;
  itemCount: number;
  isDragging: boolean;
  onDragStart(): void;
  onMove(fromIndex: number, toIndex: number): void;
  onPress(index: number): void;
}

export const PortfolioOrderRow = memo(
  ({ item, onPress, ...cardProps }: Props) => {
    const caption = item.caption || t('portfolio.order.noCaption');
    return (
      <ReorderableCard
        {...cardProps}
        label={caption}
        onPress={() => onPress(cardProps.index)}
      >
        <Thumbnail url={item.thumbnailUrl} name="" size={56} />
        <AppText
          color={item.caption ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.caption}
        >
          {caption}
        </AppText>
        <AppText variant="secondary">{cardProps.index + 1}</AppText>
      </ReorderableCard>
    );
  },
);

const styles = StyleSheet.create({
  caption: { flex: 1, marginLeft: spacing.xs },
});
