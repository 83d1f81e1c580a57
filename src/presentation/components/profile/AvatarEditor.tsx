import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { usePickImages } from '../../hooks/usePickImages';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { useUploadImageMutation } from '../../queries/images';
import { useUpdateProfileMutation } from '../../queries/profile';
import { requestConfirmation } from '../../store/confirmationStore';
import { useIsOffline } from '../../store/connectivityStore';
import { showError, showToast } from '../../store/toastStore';
import { radii, spacing } from '../../theme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Thumbnail } from '../common/Thumbnail';
import { UploadProgress } from '../common/UploadProgress';

/** Saves the avatar at once. A draft cannot hold it, because an unattached upload expires. */
export function AvatarEditor() {
  const { avatarUrl, displayName } = useProfile();
  const isOffline = useIsOffline();
  const pickImages = usePickImages();
  const uploadImage = useUploadImageMutation();
  const updateProfile = useUpdateProfileMutation();
  const isBusy = uploadImage.isPending || updateProfile.isPending;

  async function changeAvatar(): Promise<void> {
    const [file] = await pickImages(1);
    if (file) {
      const image = await uploadImage.mutateAsync(file);
      await updateProfile.mutateAsync({ avatarImageId: image.id });
      showToast(t('profile.avatar.saved'));
    }
  }

  async function removeAvatar(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.avatar.removalTitle'),
      message: t('profile.avatar.removalMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateProfile.mutateAsync({ avatarImageId: null });
      showToast(t('profile.avatar.removed'));
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.avatar}>
        <Thumbnail
          url={uploadImage.isPending ? uploadImage.variables.uri : avatarUrl}
          name={displayName}
          size={76}
          isRound
        />
        {uploadImage.isPending && (
          <UploadProgress progress={uploadImage.progress} />
        )}
      </View>
      <Button
        label={t(avatarUrl ? 'profile.avatar.change' : 'profile.avatar.add')}
        icon={Camera}
        variant="secondary"
        isCompact
        isBusy={isBusy}
        needsConnection
        onPress={() => changeAvatar().catch(showError)}
        style={styles.changeButton}
      />
      {avatarUrl ? (
        <IconButton
          icon={Trash}
          label={t('profile.avatar.remove')}
          isDisabled={isBusy || isOffline}
          onPress={() => removeAvatar().catch(showError)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  avatar: {
    marginRight: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  changeButton: { flexShrink: 1 },
});
