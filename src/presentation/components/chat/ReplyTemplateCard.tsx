import { StyleSheet } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props {
  replyTemplate: Schema<'ReplyTemplate'>;
  onPress(): void;
}

export function ReplyTemplateCard({ replyTemplate, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {replyTemplate.title}
      </AppText>
      <AppText variant="secondary" numberOfLines={3}>
        {replyTemplate.text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
