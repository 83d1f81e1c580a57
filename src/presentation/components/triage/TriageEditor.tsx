import { StackActions, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useRef } from 'react';
import { object } from 'yup';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatTriageOutcome } from '../../i18n/requestText';
import { useStatusMessageTemplatesQuery } from '../../queries/statusMessageTemplates';
import { useApplyTriageMutation } from '../../queries/triage';
import { hideToast } from '../../store/toastStore';
import { EditorScreen } from '../common/EditorScreen';
import { Notice } from '../common/Notice';
import { QueryScreen } from '../common/QueryScreen';
import {
  ClientMessageFields,
  clientMessageSchema,
  type ClientMessageValues,
  toClientMessageInput,
} from '../requests/ClientMessageFields';

interface Props {
  title: string;
  submitLabel: string;
  decisions: Schema<'TriageDecision'>[];
  onApplied?(): void;
}

/** Applies `decisions` with one message for those declined, then shows the outcome. */
export function TriageEditor({
  title,
  submitLabel,
  decisions,
  onApplied,
  children,
}: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  const templatesQuery = useStatusMessageTemplatesQuery();
  const applyTriage = useApplyTriageMutation();
  const resultsRef = useRef<Schema<'TriageResult'>[]>([]);
  const declineCount = decisions.filter(
    ({ decision }) => decision === 'decline',
  ).length;

  async function applyDecisions(values: ClientMessageValues): Promise<string> {
    const { notifyClient, message } = toClientMessageInput({
      ...values,
      notifyClient: values.notifyClient && declineCount > 0,
    });
    resultsRef.current = await applyTriage.mutateAsync({
      decisions,
      notifyClient,
      declineMessage: message,
    });
    onApplied?.();
    return formatTriageOutcome(resultsRef.current);
  }

  function showResults(): void {
    // The results screen has the text of the toast as its heading.
    hideToast();
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('TriageResults', { results: resultsRef.current });
  }

  return (
    <QueryScreen query={templatesQuery} title={title} shape="fields">
      {templates => (
        <EditorScreen
          title={title}
          submitLabel={submitLabel}
          isSubmitDestructive={declineCount === decisions.length}
          initialValues={{ notifyClient: true, message: templates.decline }}
          validationSchema={object(
            declineCount > 0 ? { message: clientMessageSchema } : {},
          )}
          onSave={applyDecisions}
          onDone={showResults}
        >
          {() => (
            <>
              {children}
              {declineCount > 0 && (
                <>
                  <Notice message={t('triage.decline.notice')} />
                  <ClientMessageFields isTemplate />
                </>
              )}
            </>
          )}
        </EditorScreen>
      )}
    </QueryScreen>
  );
}
