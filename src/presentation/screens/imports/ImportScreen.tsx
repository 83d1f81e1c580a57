import BellOff from 'lucide-react-native/icons/bell-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { t } from '../../i18n';
import { describeError } from '../../i18n/errorText';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../providers/dependencies';
import { useUploadImportMutation } from '../../queries/imports';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

const INTRO_ROWS = [
  { name: 'file', icon: FileSpreadsheet },
  { name: 'preview', icon: ListChecks },
  { name: 'messages', icon: BellOff },
] as const;

export function ImportScreen({ navigation }: RouteProps<'Import'>) {
  const { documentPicker } = useServices();
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState('');
  const uploadImport = useUploadImportMutation(setProgress);

  async function pickAndUploadFile(): Promise<void> {
    const pickedFile = await documentPicker.pickSpreadsheet();
    if (!pickedFile) {
      return;
    }
    if (pickedFile.sizeBytes > MAX_FILE_BYTES) {
      setErrorMessage(t('imports.intro.tooLarge', { name: pickedFile.name }));
      return;
    }
    setErrorMessage('');
    const file = await uploadImport.mutateAsync(pickedFile);
    if (navigation.isFocused()) {
      navigation.navigate('ImportMapping', { file, fileName: pickedFile.name });
    }
  }

  return (
    <Screen
      header={<Header title={t('imports.title')} />}
      footer={
        <>
          {errorMessage !== '' && (
            <View accessible role="alert" aria-live="polite">
              <Notice
                isWarning
                title={t('imports.intro.failedTitle')}
                message={errorMessage}
              />
            </View>
          )}
          <Button
            label={
              uploadImport.isPending
                ? t('imports.intro.uploading', {
                    percent: Math.round(progress * 100),
                  })
                : t('imports.intro.pickFile')
            }
            icon={FileUp}
            isBusy={uploadImport.isPending}
            needsConnection
            onPress={() =>
              pickAndUploadFile().catch(error =>
                setErrorMessage(describeError(error)),
              )
            }
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          icon={Users}
          title={t('imports.intro.title')}
          message={t('imports.intro.message')}
        />
        <ListGroup>
          {INTRO_ROWS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`imports.intro.${name}Title`)}
              subtitle={t(`imports.intro.${name}Hint`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
