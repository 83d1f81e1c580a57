import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { t } from '../../i18n';
import { useAccountQuery } from '../../queries/account';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** Leads to the verification screen. Renders nothing once the address is verified. */
export function EmailVerificationPrompt() {
  const navigation = useNavigation();
  const account = useAccountQuery().data;
  if (!account || account.isEmailVerified) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={MailWarning}
        title={t('auth.verification.title')}
        subtitle={t('auth.verification.reason')}
        onPress={() => navigation.navigate('EmailVerification')}
      />
    </ListGroup>
  );
}
