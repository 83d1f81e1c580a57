import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Thumbnail } from '../../components/common/Thumbnail';
import { QuestionPreview } from '../../components/forms/QuestionPreview';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useProfile } from '../../providers/profile';
import { spacing } from '../../theme';

function PageHeading({ text, isTitle }: { text: string; isTitle?: boolean }) {
  return (
    <AppText role="heading" style={[styles.heading, isTitle && styles.title]}>
      {text}
    </AppText>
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
      <PageHeading text={t('forms.preview.heading')} isTitle />
      <AppText color="textSecondary">{t('forms.preview.lead')}</AppText>
      {children}
      <PageHeading text={t('forms.preview.contactHeading')} />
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
      <PageHeading text={t('consent.title')} isTitle />
      <AppText color="textSecondary">{t('consent.preview.lead')}</AppText>
      <BuiltInField label={t('consent.record.dateOfBirth')} type="date" />
      {children}
      <PageHeading text={t('consent.preview.textHeading')} />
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
  // The system serif stands in for the web font of the public pages.
  heading: {
    marginTop: spacing.sm,
    fontFamily: Platform.select({ ios: 'Times New Roman', default: 'serif' }),
    fontSize: 26,
    lineHeight: 30,
    letterSpacing: -0.5,
  },
  title: { marginBottom: -spacing.sm, fontSize: 36, lineHeight: 42 },
});
