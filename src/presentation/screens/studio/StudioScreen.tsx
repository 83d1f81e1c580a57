import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmailVerificationPrompt } from '../../components/auth/EmailVerificationPrompt';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ArtistSummary } from '../../components/studio/ArtistSummary';
import { BookingLinkCard } from '../../components/studio/BookingLinkCard';
import { PublicPageSection } from '../../components/studio/PublicPageSection';
import { WorkSection } from '../../components/studio/WorkSection';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import { describeError } from '../../i18n/errorText';
import { useIntakeQuery } from '../../queries/intake';
import { useStudioSummaryQuery } from '../../queries/studioSummary';
import { useIsOffline } from '../../store/connectivityStore';

/** The rows work without the summary, so neither loading nor an error hides them. */
export function StudioScreen() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const summaryQuery = useStudioSummaryQuery();
  const intakeQuery = useIntakeQuery();
  const error = summaryQuery.error ?? intakeQuery.error;
  const refetchQueries = () =>
    Promise.all([summaryQuery.refetch(), intakeQuery.refetch()]);
  const refreshControl = useRefreshControl(refetchQueries);

  return (
    <Screen
      savedAt={summaryQuery.dataUpdatedAt}
      header={
        <Header
          isTab
          title={t('common.tabs.studio')}
          actions={
            <IconButton
              icon={Settings}
              label={t('studio.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      <ScrollContent refreshControl={refreshControl}>
        <BookingLinkCard
          onPreview={() => navigation.navigate('ProfilePreview')}
        >
          <ArtistSummary isIntakeOpen={intakeQuery.data?.isIntakeOpen} />
        </BookingLinkCard>
        <EmailVerificationPrompt />
        {error && !isOffline && (
          <ListGroup>
            <ListRow
              icon={TriangleAlert}
              title={t('common.errors.loadTitle')}
              subtitle={describeError(error)}
              accessory={
                <Button
                  label={t('common.retry')}
                  variant="link"
                  onPress={refetchQueries}
                />
              }
            />
          </ListGroup>
        )}
        <PublicPageSection
          summary={summaryQuery.data}
          intake={intakeQuery.data}
        />
        <WorkSection summary={summaryQuery.data} />
      </ScrollContent>
    </Screen>
  );
}
