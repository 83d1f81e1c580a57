import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../domain/personName';
import type { MarkedRequest } from '../../../domain/triage';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface Props {
  lastMarked: MarkedRequest | undefined;
  onUndo(requestId: string): void;
  onSkip?(): void;
}

/** Names the last mark, between the buttons that undo it and that skip the current request. */
export function UndoBar({ lastMarked, onUndo, onSkip }: Props) {
  if (!lastMarked && !onSkip) {
    return null;
  }
  return (
    <View style={styles.bar}>
      {lastMarked && (
        <Button
          label={t('triage.review.undo')}
          icon={Undo2}
          variant="link"
          isCompact
          onPress={() => onUndo(lastMarked.request.id)}
        />
      )}
      <AppText
        variant="secondary"
        numberOfLines={1}
        aria-live="polite"
        style={styles.text}
      >
        {lastMarked
          ? `${t(`triage.mark.${lastMarked.decision}`)}: ${getFirstName(lastMarked.request.clientName)}`
          : t('triage.review.hint')}
      </AppText>
      {onSkip && (
        <Button
          label={t('triage.review.skip')}
          variant="link"
          isCompact
          onPress={onSkip}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  text: { flex: 1 },
});
