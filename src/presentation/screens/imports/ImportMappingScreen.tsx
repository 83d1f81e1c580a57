import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ImportColumnRow } from '../../components/imports/ImportColumnRow';
import { useNextImportStep } from '../../hooks/useNextImportStep';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { showError } from '../../store/toastStore';
import { spacing } from '../../theme';

export function ImportMappingScreen({ route }: RouteProps<'ImportMapping'>) {
  const { file, fileName } = route.params;
  const { openNextStep, isPending } = useNextImportStep();
  const [fields, setFields] = useState(() =>
    file.columns.map(column => column.suggestedField),
  );

  const changeField = useCallback(
    (changedIndex: number, changedField: Schema<'ImportField'>) =>
      setFields(currentFields =>
        currentFields.map((field, index) =>
          index === changedIndex ? changedField : field,
        ),
      ),
    [],
  );

  return (
    <Screen
      header={
        <Header
          title={t('imports.mapping.title')}
          subtitle={t('imports.mapping.subtitle', {
            count: file.rowCount,
            name: fileName,
          })}
        />
      }
      footer={
        <Button
          label={t('imports.continue')}
          isBusy={isPending}
          needsConnection
          onPress={() =>
            openNextStep({ fileId: file.id, fields }).catch(showError)
          }
        />
      }
    >
      <FlatList
        data={file.columns}
        extraData={fields}
        contentContainerStyle={styles.columns}
        ListHeaderComponent={
          <AppText variant="secondary">{t('imports.mapping.hint')}</AppText>
        }
        renderItem={({ item: column, index }) => (
          <ImportColumnRow
            column={column}
            index={index}
            field={fields[index] ?? column.suggestedField}
            onChange={changeField}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
