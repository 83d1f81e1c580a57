import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../i18n';
import { useAccountQuery } from '../../queries/account';
import { IconButton } from '../common/IconButton';
import { MenuSheet } from '../common/MenuSheet';

/** The account actions that cannot wait for Settings, which needs a profile. */
export function OnboardingMenu() {
  const navigation = useNavigation();
  const account = useAccountQuery().data;
  const signOut = useSignOut();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={account?.email ?? t('settings.account.title')}
          items={[
            { title: t('auth.signOut.action'), icon: LogOut, onPress: signOut },
            {
              title: t('settings.deletion.action'),
              icon: Trash,
              isDestructive: true,
              needsConnection: true,
              onPress: () => navigation.navigate('AccountDeletion'),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
