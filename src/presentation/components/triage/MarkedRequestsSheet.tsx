import { FlatList, StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { removeTriageMark } from '../../store/triageMarkStore';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { type CloseSheet, Sheet } from '../common/Sheet';
import { Thumbnail } from '../common/Thumbnail';

interface Props {
  title: string;
  requests: Schema<'RequestSummary'>[];
  onClose(): void;
}

export function MarkedRequestsSheet({ title, requests, onClose }: Props) {
  function renderRow(
    request: Schema<'RequestSummary'>,
    closeSheet: CloseSheet,
  ) {
    const undoMark = () => removeTriageMark(request.id);
    return (
      <View style={styles.row}>
        <Thumbnail
          url={request.thumbnailUrl}
          name={request.clientName}
          size={48}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {request.clientName}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {request.idea}
          </AppText>
        </View>
        <Button
          label={t('triage.review.undo')}
          accessibilityLabel={t('triage.summary.undoMark', {
            name: request.clientName,
          })}
          variant="link"
          isCompact
          onPress={requests.length > 1 ? undoMark : () => closeSheet(undoMark)}
        />
      </View>
    );
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      {closeSheet => (
        <FlatList
          data={requests}
          renderItem={({ item }) => renderRow(item, closeSheet)}
          contentContainerStyle={styles.list}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
