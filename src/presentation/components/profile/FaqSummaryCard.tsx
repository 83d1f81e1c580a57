import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

interface Props {
  faq: Schema<'Faq'>;
  onPress(): void;
}

export function FaqSummaryCard({ faq, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {faq.question || t('profile.faqs.untitled')}
        </AppText>
        {faq.answer ? (
          <AppText variant="secondary" numberOfLines={1}>
            {faq.answer}
          </AppText>
        ) : null}
      </View>
      <Icon glyph={Pencil} color="textSecondary" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
