import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { Linking } from 'react-native';
import { FeedInstructions } from '../../components/calendar/FeedInstructions';
import { FeedLinkCard } from '../../components/calendar/FeedLinkCard';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { t } from '../../i18n';
import {
  useCalendarFeedQuery,
  useCreateCalendarFeedMutation,
  useDeleteCalendarFeedMutation,
} from '../../queries/calendarFeed';
import { requestConfirmation } from '../../store/confirmationStore';
import { showError, showErrorMessage, showToast } from '../../store/toastStore';

/** The webcal scheme makes a calendar app subscribe. An https URL would import the events once. */
function openSubscription(feedUrl: string): void {
  Linking.openURL(feedUrl.replace(/^https?:/, 'webcal:')).catch(() =>
    showErrorMessage(t('calendar.feed.noCalendarApp')),
  );
}

function DisabledFeed() {
  const createFeed = useCreateCalendarFeedMutation();
  return (
    <Screen
      header={<Header title={t('calendar.feed.title')} />}
      footer={
        <Button
          label={t('calendar.feed.turnOn')}
          isBusy={createFeed.isPending}
          needsConnection
          onPress={createFeed.mutate}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon={CalendarSync}
          title={t('calendar.feed.offTitle')}
          message={t('calendar.feed.offMessage')}
        />
        <Notice icon={Lock} message={t('calendar.feed.privacy')} />
      </ScrollContent>
    </Screen>
  );
}

function EnabledFeed({ url }: { url: string }) {
  const mutations = {
    replacement: useCreateCalendarFeedMutation(),
    revocation: useDeleteCalendarFeedMutation(),
  };
  const isPending =
    mutations.replacement.isPending || mutations.revocation.isPending;

  async function confirmChange(change: keyof typeof mutations) {
    const isConfirmed = await requestConfirmation({
      title: t(`calendar.feed.${change}.title`),
      message: t(`calendar.feed.${change}.message`),
      confirmLabel: t(`calendar.feed.${change}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutations[change]
        .mutateAsync()
        .then(() => showToast(t(`calendar.feed.${change}.done`)), showError);
    }
  }

  return (
    <Screen
      header={<Header title={t('calendar.feed.title')} />}
      footer={
        <Button
          label={t('calendar.feed.subscribe')}
          icon={CalendarPlus}
          isBusy={isPending}
          onPress={() => openSubscription(url)}
        />
      }
    >
      <ScrollContent>
        <FeedLinkCard url={url} />
        <FeedInstructions />
        <ListGroup>
          <ListRow
            title={t('calendar.feed.replacement.action')}
            icon={RefreshCw}
            accessory={null}
            isDisabled={isPending}
            needsConnection
            onPress={() => confirmChange('replacement')}
          />
          <ListRow
            title={t('calendar.feed.revocation.action')}
            icon={Unlink}
            accessory={null}
            isDestructive
            isDisabled={isPending}
            needsConnection
            onPress={() => confirmChange('revocation')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

export function CalendarFeedScreen() {
  return (
    <QueryScreen
      query={useCalendarFeedQuery()}
      title={t('calendar.feed.title')}
      shape="fields"
    >
      {({ url }) => (url ? <EnabledFeed url={url} /> : <DisabledFeed />)}
    </QueryScreen>
  );
}
