import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  computeProfileDraft,
  type ProfileValues,
} from '../../../domain/profileDraft';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FormContent } from '../../components/common/FormContent';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { AvatarEditor } from '../../components/profile/AvatarEditor';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { BookingLinkCard } from '../../components/studio/BookingLinkCard';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useProfile } from '../../providers/profile';
import { useUpdateProfileMutation } from '../../queries/profile';
import {
  getProfileDraft,
  setProfileDraft,
} from '../../store/profileDraftStore';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { profileSchema } from '../../validation/profileSchema';

export function ProfileEditorScreen({
  navigation,
  route,
}: RouteProps<'ProfileEditor'>) {
  const isNewArtist = route.params?.isNewArtist ?? false;
  const profile = useProfile();
  const [initialProfile] = useState(profile);
  const updateProfile = useUpdateProfileMutation();

  const form = useForm<ProfileValues>({
    initialValues: { ...profile, ...getProfileDraft(), styleTagInput: '' },
    validationSchema: profileSchema,
    onSubmit: saveDraft,
  });
  const draft = useMemo(
    () => computeProfileDraft(initialProfile, form.values),
    [initialProfile, form.values],
  );
  const guard = useDraftGuard(draft !== undefined, () =>
    setProfileDraft(undefined),
  );

  useEffect(() => setProfileDraft(draft), [draft]);

  async function saveDraft(): Promise<void> {
    await updateProfile.mutateAsync(draft ?? {});
    setProfileDraft(undefined);
    showToast(t('profile.saved'));
    guard.allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <Header
          title={t('profile.title')}
          subtitle={draft && t('profile.unsavedChanges')}
          actions={
            <IconButton
              icon={Eye}
              label={t('studio.link.preview')}
              onPress={() => navigation.navigate('ProfilePreview')}
            />
          }
        />
      }
      footer={
        draft ? (
          <Button
            label={t(
              isNewArtist ? 'profile.welcome.saveAndContinue' : 'profile.save',
            )}
            isBusy={form.isSubmitting}
            needsConnection
            onPress={form.submitForm}
          />
        ) : (
          <Button
            label={t(isNewArtist ? 'profile.welcome.continue' : 'common.done')}
            onPress={navigation.goBack}
          />
        )
      }
    >
      <FormContent form={form}>
        {isNewArtist && (
          <View style={styles.welcome}>
            <AppText role="heading" variant="heading">
              {t('profile.welcome.title')}
            </AppText>
            <AppText color="textSecondary">
              {t('profile.welcome.message')}
            </AppText>
          </View>
        )}
        <BookingLinkCard>
          <AppText variant="bodyStrong">{t('studio.published')}</AppText>
          <AppText variant="secondary">
            {t(
              profile.published
                ? 'profile.publishedHint'
                : 'profile.unpublishedHint',
            )}
          </AppText>
        </BookingLinkCard>
        <AvatarEditor />
        <ProfileFields />
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.xs },
});
