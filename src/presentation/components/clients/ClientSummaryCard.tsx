import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { FigureRow } from '../common/FigureRow';
import { ListGroup } from '../common/ListGroup';
import { Thumbnail } from '../common/Thumbnail';

export function ClientSummaryCard({ client }: { client: Schema<'Client'> }) {
  const clock = useWallClock();
  return (
    <ListGroup>
      <View style={styles.identity}>
        <Thumbnail name={client.name} size={60} isRound />
        <AppText role="heading" variant="heading" style={styles.name}>
          {client.name}
        </AppText>
      </View>
      <FigureRow
        figures={[
          {
            label: t('clients.detail.requests'),
            value: String(client.requestCount),
          },
          {
            label: t('clients.detail.noShows'),
            value: String(client.noShowCount),
            color: client.noShowCount > 0 ? 'gold' : 'text',
          },
          {
            label: t('clients.detail.since'),
            value: clock.formatPattern(client.createdAt, 'YYYY'),
          },
        ]}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
  },
  name: { flex: 1 },
});
