import Eraser from 'lucide-react-native/icons/eraser';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { ExportRow } from '../../components/settings/ExportRow';
import { useSessionActions } from '../../hooks/useSession';
import { t } from '../../i18n';
import {
  useAccountQuery,
  useDeleteAccountMutation,
  useDeletionPreviewQuery,
} from '../../queries/account';
import { requestConfirmation } from '../../store/confirmationStore';
import { showToast } from '../../store/toastStore';

function ConsequenceList() {
  return (
    <ListGroup>
      <ListRow
        icon={Link2Off}
        title={t('settings.deletion.pageTitle')}
        subtitle={t('settings.deletion.pageMessage')}
      />
      <ListRow
        icon={MessageCircleOff}
        title={t('settings.deletion.messagesTitle')}
        subtitle={t('settings.deletion.messagesMessage')}
      />
      <ListRow
        icon={Eraser}
        title={t('settings.deletion.recordsTitle')}
        subtitle={t('settings.deletion.recordsMessage')}
      />
    </ListGroup>
  );
}

export function AccountDeletionScreen() {
  const isOnboarded = useAccountQuery().data?.isOnboarded ?? true;
  const previewQuery = useDeletionPreviewQuery();
  const { endSession } = useSessionActions();
  const deleteAccount = useDeleteAccountMutation(async () => {
    await endSession();
    showToast(t('settings.deletion.done'));
  });
  const title = t('settings.deletion.title');

  async function confirmDeletion(bookedClientCount: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', {
        count: bookedClientCount,
      }),
      confirmLabel: t('settings.deletion.confirm'),
      cancelLabel: t('settings.deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount.mutate();
    }
  }

  return (
    <QueryScreen query={previewQuery} title={title} shape="cards">
      {({ bookedClientCount }) => (
        <Screen
          header={<Header title={title} />}
          footer={
            <Button
              label={t('settings.deletion.action')}
              variant="danger"
              isBusy={deleteAccount.isPending}
              needsConnection
              onPress={() => confirmDeletion(bookedClientCount)}
            />
          }
        >
          <ScrollContent>
            <AppText role="heading" variant="heading">
              {t('settings.deletion.heading')}
            </AppText>
            {bookedClientCount > 0 && (
              <Notice
                isWarning
                title={t('settings.deletion.bookedClients', {
                  count: bookedClientCount,
                })}
                message={t('settings.deletion.bookedClientsAdvice')}
              />
            )}
            {isOnboarded ? (
              <>
                <ConsequenceList />
                <Section title={t('settings.deletion.exportTitle')}>
                  <ListGroup>
                    <ExportRow />
                  </ListGroup>
                </Section>
              </>
            ) : (
              <Notice
                icon={Eraser}
                title={t('settings.deletion.recordsTitle')}
                message={t('settings.deletion.withoutProfileMessage')}
              />
            )}
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
