import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function PreviewFaqRow({ question, answer }: Schema<'Faq'>) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <AppText variant="bodyStrong" style={styles.question}>
          {question}
        </AppText>
        <Icon glyph={isExpanded ? Minus : Plus} color="gold" size={18} />
      </Touchable>
      {isExpanded && (
        <AppText color="textSecondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  question: { flex: 1, paddingVertical: spacing.md },
  answer: { paddingBottom: spacing.lg },
});
