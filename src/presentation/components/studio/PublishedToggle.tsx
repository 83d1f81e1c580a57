import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { useUpdateProfileMutation } from '../../queries/profile';
import { showToast } from '../../store/toastStore';
import { Toggle } from '../common/Toggle';

/** Publishes or hides the public page at once. */
export function PublishedToggle() {
  const profile = useProfile();
  const updateProfile = useUpdateProfileMutation();
  const pendingValue = updateProfile.isPending
    ? updateProfile.variables.published
    : undefined;

  const setPublished = (published: boolean) =>
    updateProfile.mutate(
      { published },
      {
        onSuccess: () =>
          showToast(
            t(published ? 'studio.publishedToast' : 'studio.unpublishedToast'),
          ),
      },
    );

  return (
    <Toggle
      label={t('studio.published')}
      value={pendingValue ?? profile.published}
      isDisabled={updateProfile.isPending}
      needsConnection
      onChange={setPublished}
    />
  );
}
