import type { FormikContextType } from 'formik';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { FormContent } from '../common/FormContent';
import { Screen } from '../common/Screen';
import { Touchable } from '../common/Touchable';
import { ArtworkBanner } from './ArtworkBanner';

interface Props<Values> {
  form: FormikContextType<Values>;
  tagline: string;
  /** The link at the foot, between signing in and signing up. */
  alternative: { prompt: string; label: string; onPress(): void };
}

/** The artwork and wordmark around the fields of sign-in and sign-up. */
export function WelcomeLayout<Values>({
  form,
  tagline,
  alternative,
  children,
}: PropsWithChildren<Props<Values>>) {
  return (
    <Screen>
      <FormContent form={form}>
        <View>
          <ArtworkBanner />
          <AppText role="heading" variant="title" style={styles.wordmark}>
            {t('auth.wordmark.start')}
            <AppText variant="title" color="gold" style={styles.wordmark}>
              {t('auth.wordmark.end')}
            </AppText>
          </AppText>
          <AppText color="textSecondary" style={styles.tagline}>
            {tagline}
          </AppText>
        </View>
        {children}
        <Touchable
          aria-label={alternative.label}
          onPress={() => alternative.onPress()}
          style={styles.alternative}
        >
          <AppText color="textSecondary" style={styles.alternativeText}>
            {alternative.prompt}{' '}
            <AppText variant="bodyStrong" color="gold">
              {alternative.label}
            </AppText>
          </AppText>
        </Touchable>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  tagline: { marginTop: spacing.xs },
  alternative: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: 'auto',
  },
  alternativeText: { textAlign: 'center' },
});
