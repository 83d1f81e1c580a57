import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { PreviewFaqRow } from '../../components/profile/PreviewFaqRow';
import { PreviewGallery } from '../../components/profile/PreviewGallery';
import { PreviewIntro } from '../../components/profile/PreviewIntro';
import { SerifHeading } from '../../components/profile/SerifHeading';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { useFlashDesignsQuery } from '../../queries/flashDesigns';
import { useIntakeQuery } from '../../queries/intake';
import { usePortfolioItemsQuery } from '../../queries/portfolioItems';
import { useProfileDraft } from '../../store/profileDraftStore';
import { showError, showToast } from '../../store/toastStore';

/** The layout of the public page, with the draft applied. Its text needs no connection. */
export function ProfilePreviewScreen() {
  const draft = useProfileDraft();
  const profile = { ...useProfile(), ...draft };
  const isIntakeOpen = useIntakeQuery().data?.isIntakeOpen ?? true;
  const itemsQuery = usePortfolioItemsQuery();
  const designs = useFlashDesignsQuery().data ?? [];
  const faqs = profile.policies
    ? [
        ...profile.faqs,
        { question: t('profile.policies'), answer: profile.policies },
      ]
    : profile.faqs;
  const isEmpty =
    itemsQuery.data?.length === 0 && designs.length === 0 && faqs.length === 0;

  return (
    <Screen
      savedAt={itemsQuery.dataUpdatedAt}
      header={
        <Header
          title={t('studio.link.preview')}
          subtitle={t(
            draft
              ? 'profile.preview.draftSubtitle'
              : 'profile.preview.subtitle',
          )}
          actions={
            <IconButton
              icon={ExternalLink}
              label={t('profile.preview.openInBrowser')}
              onPress={() =>
                Linking.openURL(profile.publicUrl).catch(showError)
              }
            />
          }
        />
      }
      footer={
        <Button
          label={t(
            isIntakeOpen
              ? 'profile.preview.request'
              : 'profile.preview.joinWaitlist',
          )}
          onPress={() => showToast(t('profile.preview.actionHint'))}
        />
      }
    >
      <ScrollContent>
        {!profile.published && (
          <Notice isWarning message={t('profile.preview.unpublished')} />
        )}
        <PreviewIntro profile={profile} isIntakeOpen={isIntakeOpen} />
        <PreviewGallery items={itemsQuery.data ?? []} designs={designs} />
        {faqs.length > 0 && (
          <>
            <SerifHeading>{t('profile.preview.faqs')}</SerifHeading>
            <ListGroup>
              {faqs.map((faq, index) => (
                <PreviewFaqRow key={index} {...faq} />
              ))}
            </ListGroup>
          </>
        )}
        {isEmpty && <Notice message={t('profile.preview.empty')} />}
      </ScrollContent>
    </Screen>
  );
}
