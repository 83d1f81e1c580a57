import type { DraftQuestion, FormDraft } from '../../domain/formDraft';
import { ConsentEditorScreen } from '../screens/consent/ConsentEditorScreen';
import { ConsentFormScreen } from '../screens/consent/ConsentFormScreen';
import { ConsentRecordScreen } from '../screens/consent/ConsentRecordScreen';
import { ConsentTextEditorScreen } from '../screens/consent/ConsentTextEditorScreen';
import { FormBuilderScreen } from '../screens/forms/FormBuilderScreen';
import { FormPreviewScreen } from '../screens/forms/FormPreviewScreen';
import { QuestionEditorScreen } from '../screens/forms/QuestionEditorScreen';
import { Stack } from './routes';

export type FormRoutes = {
  FormBuilder: undefined;
  /** Without `question`, it adds one. */
  QuestionEditor: { draft: FormDraft; question?: DraftQuestion };
  FormPreview: { draft: FormDraft };
  ConsentForm: undefined;
  ConsentEditor: undefined;
  ConsentTextEditor: { draft: FormDraft };
  ConsentRecord: { recordId: string };
};

export const formScreens = (
  <Stack.Group>
    <Stack.Screen name="FormBuilder" component={FormBuilderScreen} />
    <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
    <Stack.Screen name="FormPreview" component={FormPreviewScreen} />
    <Stack.Screen name="ConsentForm" component={ConsentFormScreen} />
    <Stack.Screen name="ConsentEditor" component={ConsentEditorScreen} />
    <Stack.Screen
      name="ConsentTextEditor"
      component={ConsentTextEditorScreen}
    />
    <Stack.Screen name="ConsentRecord" component={ConsentRecordScreen} />
  </Stack.Group>
);
