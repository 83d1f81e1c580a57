import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

interface Props {
  record: Schema<'ConsentRecordSummary'>;
}

function RecordBadge({ record }: Props) {
  if (record.isUnderage) {
    return <Badge label={t('consent.record.underage')} tone="danger" />;
  }
  return record.isIdChecked ? (
    <Badge label={t('consent.record.idChecked')} tone="success" />
  ) : (
    <Badge label={t('consent.record.idUnchecked')} tone="gold" />
  );
}

export const ConsentRecordRow = memo(({ record }: Props) => {
  const navigation = useNavigation();
  const clock = useWallClock();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ConsentRecord', { recordId: record.id })
      }
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {record.signerName}
        </AppText>
        <AppText variant="secondary">
          {clock.formatDateTime(record.signedAt)}
        </AppText>
        {record.eraseAt ? (
          <AppText variant="secondary" color="danger">
            {t('consent.record.erasure', {
              date: clock.formatDate(record.eraseAt),
            })}
          </AppText>
        ) : null}
      </View>
      <RecordBadge record={record} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
