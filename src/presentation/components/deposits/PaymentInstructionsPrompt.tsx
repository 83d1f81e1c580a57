import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** Renders only while the profile has no payment instructions. */
export function PaymentInstructionsPrompt() {
  const navigation = useNavigation();
  if (useProfile().paymentInstructions) {
    return null;
  }
  return (
    <Card variant="dashed" style={styles.card}>
      <ListRow
        icon={Landmark}
        title={t('deposits.settings.promptTitle')}
        subtitle={t('deposits.settings.promptMessage')}
        onPress={() => navigation.navigate('PaymentSettings')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
