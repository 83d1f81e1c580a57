import BellOff from 'lucide-react-native/icons/bell-off';
import { Linking, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  usePushPermission,
  useRequestPushPermissionMutation,
} from '../../queries/pushPermission';
import { showError } from '../../store/toastStore';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Explains a missing permission and offers the way to grant it. Renders nothing once it is granted. */
export function PushPermissionNotice() {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermissionMutation();

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice
        icon={BellOff}
        isWarning
        title={t('notifications.permission.title')}
        message={t(`notifications.permission.${permission}Message`)}
      />
      {permission === 'denied' ? (
        <Button
          label={t('common.openSettings')}
          onPress={() => Linking.openSettings().catch(showError)}
        />
      ) : (
        <Button
          label={t('notifications.permission.request')}
          isBusy={requestPermission.isPending}
          onPress={requestPermission.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm },
});
