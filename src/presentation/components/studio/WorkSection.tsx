import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatWeekdays } from '../../i18n/studioText';
import { useProfile } from '../../providers/profile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

function formatDepositDue(amountMinor: number, currency: string): string {
  return amountMinor > 0
    ? t('studio.work.depositDue', {
        amount: formatMoney(amountMinor, currency),
      })
    : t('studio.work.noDepositDue');
}

export function WorkSection({
  summary,
}: {
  summary?: Schema<'StudioSummary'>;
}) {
  const navigation = useNavigation();
  const { currency } = useProfile();

  return (
    <Section title={t('studio.work.title')}>
      <ListGroup>
        <ListRow
          icon={Clock}
          title={t('studio.work.availability')}
          value={summary && formatWeekdays(summary.openWeekdays)}
          onPress={() => navigation.navigate('Availability')}
        />
        <ListRow
          icon={BellRing}
          title={t('studio.work.automations')}
          value={
            summary &&
            t('studio.work.automationCount', {
              count: summary.enabledAutomationCount,
            })
          }
          onPress={() => navigation.navigate('Automations')}
        />
        <ListRow
          icon={Wallet}
          title={t('studio.work.deposits')}
          value={summary && formatDepositDue(summary.depositDueMinor, currency)}
          onPress={() => navigation.navigate('Deposits')}
        />
        <ListRow
          icon={FilePenLine}
          title={t('studio.work.consent')}
          value={
            summary &&
            t(
              summary.isConsentEnabled
                ? 'studio.work.consentEnabled'
                : 'studio.work.consentDisabled',
            )
          }
          onPress={() => navigation.navigate('ConsentForm')}
        />
        <ListRow
          icon={Zap}
          title={t('studio.work.replyTemplates')}
          value={summary?.replyTemplateCount.toString()}
          onPress={() => navigation.navigate('ReplyTemplates')}
        />
      </ListGroup>
    </Section>
  );
}
