import { Header } from '../../components/common/Header';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { NotificationPreferenceList } from '../../components/notifications/NotificationPreferenceList';
import { PushPermissionNotice } from '../../components/notifications/PushPermissionNotice';
import { t } from '../../i18n';
import {
  useNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from '../../queries/notificationPreferences';

/** A change shows and saves at once, and reverts if the save fails. */
export function NotificationSettingsScreen() {
  const query = useNotificationPreferencesQuery();
  const update = useUpdateNotificationPreferencesMutation();
  const title = t('notifications.settings.title');

  return (
    <QueryScreen query={query} title={title} shape="fields">
      {saved => {
        const preferences = update.isPending ? update.variables : saved;
        return (
          <Screen
            header={<Header title={title} />}
            savedAt={query.dataUpdatedAt}
          >
            <ScrollContent>
              <PushPermissionNotice />
              <NotificationPreferenceList
                preferences={preferences}
                onChange={change =>
                  update.mutate({ ...preferences, ...change })
                }
              />
            </ScrollContent>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
