import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Badge } from '../common/Badge';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function AccountSection({ account }: { account: Schema<'Account'> }) {
  const navigation = useNavigation();
  const emailRowProps = account.isEmailVerified
    ? {
        accessory: (
          <Badge label={t('settings.account.verified')} tone="success" />
        ),
      }
    : {
        accessory: (
          <Badge label={t('settings.account.unverified')} tone="gold" />
        ),
        onPress: () => navigation.navigate('EmailVerification'),
      };

  return (
    <Section title={t('settings.account.title')}>
      <ListGroup>
        <ListRow
          icon={Mail}
          title={t('auth.email.label')}
          subtitle={account.email}
          {...emailRowProps}
        />
        <ListRow
          icon={KeyRound}
          title={t(
            account.hasPassword
              ? 'auth.password.changeTitle'
              : 'auth.password.setTitle',
          )}
          onPress={() => navigation.navigate('Password')}
        />
      </ListGroup>
    </Section>
  );
}
