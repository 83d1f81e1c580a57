import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Schema } from '../../../domain/schema';
import type { MarkedRequest } from '../../../domain/triage';
import { t } from '../../i18n';
import { requestConfirmation } from '../../store/confirmationStore';
import { clearTriageMarks } from '../../store/triageMarkStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { DECISION_CONTROLS } from './DecisionButtons';
import { MarkedRequestsSheet } from './MarkedRequestsSheet';

async function discardMarks(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('triage.summary.discardTitle'),
    message: t('triage.summary.discardMessage'),
    confirmLabel: t('common.unsavedChanges.discard'),
    isDestructive: true,
  });
  if (isConfirmed) {
    clearTriageMarks();
  }
}

/** Counts the marks by decision. A row lists its requests, where each mark can be undone. */
export function MarkGroups({
  markedRequests,
}: {
  markedRequests: MarkedRequest[];
}) {
  const [openDecision, setOpenDecision] =
    useState<Schema<'TriageDecisionKind'>>();
  const listRequests = (decision: Schema<'TriageDecisionKind'>) =>
    markedRequests
      .filter(marked => marked.decision === decision)
      .map(marked => marked.request);

  return (
    <>
      <ListGroup>
        {DECISION_CONTROLS.map(({ decision, icon }) => {
          const requestCount = listRequests(decision).length;
          return (
            requestCount > 0 && (
              <ListRow
                key={decision}
                icon={icon}
                title={t(`triage.mark.${decision}`)}
                value={String(requestCount)}
                onPress={() => setOpenDecision(decision)}
              />
            )
          );
        })}
        <ListRow
          icon={Trash}
          title={t('triage.summary.discard')}
          accessory={null}
          isDestructive
          onPress={discardMarks}
        />
      </ListGroup>
      {openDecision && (
        <MarkedRequestsSheet
          title={t(`triage.mark.${openDecision}`)}
          requests={listRequests(openDecision)}
          onClose={() => setOpenDecision(undefined)}
        />
      )}
    </>
  );
}
