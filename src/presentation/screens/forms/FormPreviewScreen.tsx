import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Thumbnail } from '../../components/common/Thumbnail';
import { QuestionPreview } from '../../components/forms/QuestionPreview';
import { SerifHeading } from '../../components/profile/SerifHeading';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useProfile } from '../../providers/profile';
import { spacing } from '../../theme';

function PageIntro({ title, lead }: { title: string; lead: string }) {
  return (
    <View style={styles.intro}>
      <SerifHeading isLarge>{title}</SerifHeading>
      <AppText color="textSecondary">{lead}</AppText>
    </View>
  );
}

/** A field that the public page adds to the questions of the artist. */
function BuiltInField({
  label,
  type = 'shortText',
  required = true,
  options,
}: Partial<Schema<'QuestionInput'>> & { label: string }) {
  return <QuestionPreview question={{ label, type, required, options }} />;
}

function BookingPage({ children }: PropsWithChildren) {
  const { isWhatsappAvailable } = useProfile();
  return (
    <>
      <PageIntro
        title={t('forms.preview.heading')}
        lead={t('forms.preview.lead')}
      />
      {children}
      <SerifHeading>{t('forms.preview.contactHeading')}</SerifHeading>
      <BuiltInField label={t('forms.preview.name')} />
      {isWhatsappAvailable && (
        <BuiltInField
          label={t('forms.preview.channel')}
          type="singleChoice"
          options={[t('common.channel.whatsapp'), t('common.channel.email')]}
        />
      )}
      <BuiltInField label={t('forms.preview.email')} />
    </>
  );
}

function ConsentPage({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <>
      <PageIntro title={t('consent.title')} lead={t('consent.preview.lead')} />
      <BuiltInField label={t('consent.record.dateOfBirth')} type="date" />
      {children}
      <SerifHeading>{t('consent.preview.textHeading')}</SerifHeading>
      <Card>
        <AppText>{text}</AppText>
      </Card>
      <BuiltInField label={t('consent.preview.name')} />
      <BuiltInField
        label={t('consent.preview.signature')}
        type="longText"
        required={false}
      />
    </>
  );
}

/** Shows a draft, saved or not, in the layout of its public page. */
export function FormPreviewScreen({ route }: RouteProps<'FormPreview'>) {
  const { draft } = route.params;
  const { avatarUrl, displayName, city } = useProfile();
  const questions = draft.questions.map(question => (
    <QuestionPreview key={question.key} question={question} />
  ));

  return (
    <Screen
      header={
        <Header
          title={t('forms.preview.title')}
          subtitle={t('forms.preview.subtitle')}
        />
      }
    >
      <ScrollContent>
        <View style={styles.artist}>
          <Thumbnail url={avatarUrl} name={displayName} size={36} isRound />
          <View style={styles.artistText}>
            <AppText variant="bodyStrong">{displayName}</AppText>
            {city ? <AppText variant="secondary">{city}</AppText> : null}
          </View>
        </View>
        {draft.purpose === 'booking' ? (
          <BookingPage>{questions}</BookingPage>
        ) : (
          <ConsentPage text={draft.text}>{questions}</ConsentPage>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artist: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  artistText: { flex: 1 },
  intro: { gap: spacing.sm },
});
