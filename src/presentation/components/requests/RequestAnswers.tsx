import {
  getPresetText,
  listAdditionalAnswers,
  type RequestContent,
} from '../../../domain/requestContent';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { AnswerList } from './AnswerList';
import { FactGrid } from './FactGrid';
import { RequestedFlashCard } from './RequestedFlashCard';

/** What the client asked for, as siblings in a `ScrollContent`. */
export function RequestAnswers({ request }: { request: RequestContent }) {
  const { flashDesign } = request;
  // With a flash design, `request.idea` repeats its title.
  const idea = flashDesign ? getPresetText(request, 'idea') : request.idea;
  const allergies = request.client?.allergyWarnings ?? [];

  return (
    <>
      {flashDesign && (
        <RequestedFlashCard
          design={flashDesign}
          isUnavailable={
            flashDesign.isTaken &&
            Boolean(request.allowedActions?.includes('confirm'))
          }
        />
      )}
      {idea ? (
        <AppText variant="lead" selectable>
          {idea}
        </AppText>
      ) : null}
      <FactGrid request={request} />
      {allergies.length > 0 && (
        <Notice
          isWarning
          title={t('requests.detail.allergies')}
          message={allergies.join('\n')}
        />
      )}
      <AnswerList answers={listAdditionalAnswers(request)} />
    </>
  );
}
