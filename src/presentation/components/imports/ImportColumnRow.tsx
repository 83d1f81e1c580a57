import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { OptionSheet } from '../common/OptionSheet';

type ImportField = Schema<'ImportField'>;

const FIELDS: ImportField[] = [
  'ignore',
  'name',
  'firstName',
  'lastName',
  'email',
  'phone',
  'notes',
  'allergies',
  'date',
  'startTime',
  'endTime',
  'duration',
  'idea',
  'placement',
  'price',
  'deposit',
  'status',
  'kind',
];

const FIELD_HINTS: Partial<Record<ImportField, string>> = t(
  'imports.fieldHint',
  {
    returnObjects: true,
  },
);

const FIELD_OPTIONS = FIELDS.map(field => ({
  value: field,
  label: t(`imports.field.${field}`),
  description: FIELD_HINTS[field],
}));

interface Props {
  column: Schema<'ImportColumn'>;
  index: number;
  field: ImportField;
  onChange(index: number, field: ImportField): void;
}

export const ImportColumnRow = memo(
  ({ column, index, field, onChange }: Props) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isIgnored = field === 'ignore';
    const header =
      column.header ||
      t('imports.mapping.unnamedColumn', { position: index + 1 });

    return (
      <>
        <Card onPress={() => setIsSheetOpen(true)} style={styles.card}>
          <View style={styles.titleLine}>
            <AppText
              variant="bodyStrong"
              color={isIgnored ? 'textSecondary' : 'text'}
              numberOfLines={2}
              style={styles.header}
            >
              {header}
            </AppText>
            <Badge
              label={t(`imports.field.${field}`)}
              tone={isIgnored ? 'neutral' : 'gold'}
            />
            <Icon glyph={ChevronDown} color="textSecondary" size={18} />
          </View>
          <AppText variant="secondary" numberOfLines={1}>
            {column.samples.join(' · ') || t('imports.mapping.noSamples')}
          </AppText>
        </Card>
        {isSheetOpen && (
          <OptionSheet
            title={t('imports.mapping.sheetTitle', { header })}
            options={FIELD_OPTIONS}
            value={field}
            onSelect={nextField => onChange(index, nextField)}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  header: { flex: 1 },
});
