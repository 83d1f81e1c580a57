import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getContactAddress } from '../../../domain/clientContact';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { arePropsDeepEqual } from '../common/arePropsDeepEqual';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Thumbnail } from '../common/Thumbnail';

interface Props {
  client: Schema<'ClientSummary'>;
  onPress(client: Schema<'ClientSummary'>): void;
}

export const ClientRow = memo(({ client, onPress }: Props) => {
  const { hasAllergies, isSubmissionDenied, noShowCount } = client;

  return (
    <Card onPress={() => onPress(client)} style={styles.card}>
      <Thumbnail name={client.name} size={44} isRound />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {client.name}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {getContactAddress(client) ?? t('clients.noContact')}
        </AppText>
        {(hasAllergies || isSubmissionDenied || noShowCount > 0) && (
          <View style={styles.badges}>
            {hasAllergies && (
              <Badge label={t('clients.allergies')} tone="danger" />
            )}
            {noShowCount > 0 && (
              <Badge
                label={t('clients.noShowCount', { count: noShowCount })}
                tone="gold"
              />
            )}
            {isSubmissionDenied && <Badge label={t('clients.blocked')} />}
          </View>
        )}
      </View>
    </Card>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
