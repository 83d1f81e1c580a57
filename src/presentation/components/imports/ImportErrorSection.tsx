import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const COLLAPSED_ERROR_COUNT = 3;

/** The rows that an import leaves out, by number and cause. It renders nothing without any. */
export function ImportErrorSection({
  report: { errors, errorCount },
}: {
  report: Schema<'ImportReport'>;
}) {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ERROR_COUNT);
  if (errorCount === 0) {
    return null;
  }
  const isCollapsed = errors.length > visibleCount;

  return (
    <Section title={t('imports.report.errorsTitle')}>
      <ListGroup>
        {errors.slice(0, visibleCount).map(({ rowNumber, message }) => (
          <View key={rowNumber} accessible style={styles.error}>
            <AppText variant="label" color="danger">
              {t('imports.report.row', { rowNumber })}
            </AppText>
            <AppText>{message}</AppText>
          </View>
        ))}
        {isCollapsed && (
          <Button
            label={t('imports.report.showMore')}
            variant="link"
            onPress={() => setVisibleCount(errors.length)}
          />
        )}
        {!isCollapsed && errorCount > errors.length && (
          <ListRow
            title={t('imports.report.unlisted', {
              count: errorCount - errors.length,
            })}
          />
        )}
      </ListGroup>
      <AppText variant="secondary">{t('imports.report.errorsHint')}</AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  error: { gap: 2, paddingVertical: spacing.md },
});
