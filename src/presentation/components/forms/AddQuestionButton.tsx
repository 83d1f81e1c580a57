import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { FormDraft } from '../../../domain/formDraft';
import { describeExceededLimit } from '../../i18n/questionText';
import { showErrorMessage } from '../../store/toastStore';
import { Button } from '../common/Button';

interface Props {
  label: string;
  draft: FormDraft;
}

/** Opens the editor of a new custom question, unless `draft` is full. */
export function AddQuestionButton({ label, draft }: Props) {
  const navigation = useNavigation();

  function openEditor(): void {
    const refusal = describeExceededLimit(draft);
    if (refusal) {
      showErrorMessage(refusal);
    } else {
      navigation.navigate('QuestionEditor', { draft });
    }
  }

  return (
    <Button
      label={label}
      icon={Plus}
      variant="secondary"
      isCompact
      onPress={openEditor}
    />
  );
}
