import HandCoins from 'lucide-react-native/icons/hand-coins';
import { StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../domain/personName';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface Props {
  clientName: string;
  reportedAt: string;
}

/** Says that the client has reported the deposit as paid. */
export function DepositReportNote({ clientName, reportedAt }: Props) {
  const clock = useWallClock();
  return (
    <View accessible style={styles.note}>
      <Icon glyph={HandCoins} color="gold" />
      <View style={styles.text}>
        <AppText variant="label" color="gold">
          {t('deposits.billing.reported', { name: getFirstName(clientName) })}
        </AppText>
        <AppText variant="secondary">
          {clock.formatDateTime(reportedAt)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.goldTint,
  },
  text: { flex: 1 },
});
