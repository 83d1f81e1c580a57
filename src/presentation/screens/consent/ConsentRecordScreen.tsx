import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Printer from 'lucide-react-native/icons/printer';
import type { Schema } from '../../../domain/schema';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Header } from '../../components/common/Header';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { ToggleRow } from '../../components/common/ToggleRow';
import { SignatureCard } from '../../components/consent/SignatureCard';
import { AnswerList } from '../../components/requests/AnswerList';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useWallClock } from '../../providers/profile';
import {
  useConsentRecordQuery,
  usePrintConsentRecordMutation,
  useSetIdCheckedMutation,
} from '../../queries/consentRecords';

interface Props {
  record: Schema<'ConsentRecord'>;
}

function IdentityCard({ record }: Props) {
  const navigation = useNavigation();
  const clock = useWallClock();
  const setIdChecked = useSetIdCheckedMutation(record.id);
  const { requestId } = record;

  return (
    <ListGroup>
      <ListRow
        title={t('consent.record.dateOfBirth')}
        accessory={
          <AppText
            variant="bodyStrong"
            color={record.isUnderage ? 'danger' : 'text'}
          >
            {clock.formatPattern(record.dateOfBirth, 'D MMM YYYY')}
          </AppText>
        }
      />
      <ToggleRow
        title={t('consent.record.idChecked')}
        subtitle={t('consent.record.idCheckedHint')}
        value={
          setIdChecked.isPending ? setIdChecked.variables : record.isIdChecked
        }
        isDisabled={setIdChecked.isPending}
        needsConnection
        onChange={setIdChecked.mutate}
      />
      {requestId ? (
        <ListRow
          title={t('consent.record.openBooking')}
          onPress={() =>
            navigation.navigate('RequestDetail', { requestId }, { pop: true })
          }
        />
      ) : null}
    </ListGroup>
  );
}

function ConsentRecord({ record, savedAt }: Props & { savedAt: number }) {
  const clock = useWallClock();
  const printRecord = usePrintConsentRecordMutation(record.id);
  const affirmedQuestions = record.answers
    .filter(answer => answer.value === true)
    .map(answer => answer.label);

  return (
    <Screen
      savedAt={savedAt}
      header={
        <Header
          title={record.signerName}
          subtitle={t('consent.record.signedAt', {
            time: clock.formatDateTime(record.signedAt),
          })}
        />
      }
      footer={
        <Button
          label={t('consent.record.print')}
          icon={Printer}
          isBusy={printRecord.isPending}
          needsConnection
          onPress={printRecord.mutate}
        />
      }
    >
      <ScrollContent>
        {record.isUnderage && (
          <Notice
            isWarning
            title={t('consent.record.underage')}
            message={t('consent.record.underageMessage')}
          />
        )}
        {record.eraseAt ? (
          <Notice
            isWarning
            icon={CalendarClock}
            title={t('consent.record.erasure', {
              date: clock.formatDate(record.eraseAt),
            })}
            message={t('consent.record.erasureMessage')}
          />
        ) : null}
        {affirmedQuestions.length > 0 && (
          <Notice
            isWarning
            icon={HeartPulse}
            title={t('consent.record.affirmedQuestions')}
            message={affirmedQuestions.join('\n')}
          />
        )}
        <IdentityCard record={record} />
        {record.answers.length > 0 && (
          <Section title={t('consent.record.answers')}>
            <AnswerList answers={record.answers} />
          </Section>
        )}
        <Section title={t('consent.record.text', { version: record.version })}>
          <Card>
            <AppText selectable>{record.text}</AppText>
          </Card>
        </Section>
        <Section title={t('consent.record.signature')}>
          <SignatureCard record={record} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export function ConsentRecordScreen({ route }: RouteProps<'ConsentRecord'>) {
  const query = useConsentRecordQuery(route.params.recordId);
  return (
    <QueryScreen query={query} title={t('consent.record.title')} shape="cards">
      {record => (
        <ConsentRecord record={record} savedAt={query.dataUpdatedAt} />
      )}
    </QueryScreen>
  );
}
