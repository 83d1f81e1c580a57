import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { MonthlyLedger } from '../../components/deposits/MonthlyLedger';
import { OutstandingDepositList } from '../../components/deposits/OutstandingDepositList';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useOutstandingDepositsQuery } from '../../queries/deposits';
import { spacing } from '../../theme';

const TABS = ['outstanding', 'ledger'] as const;

export function DepositsScreen({ navigation }: RouteProps<'Deposits'>) {
  const [selectedTab, setSelectedTab] =
    useState<(typeof TABS)[number]>('outstanding');
  const { dataUpdatedAt } = useOutstandingDepositsQuery();

  return (
    <Screen
      savedAt={dataUpdatedAt}
      header={
        <Header
          title={t('deposits.title')}
          actions={
            <IconButton
              icon={Settings}
              label={t('deposits.settings.title')}
              onPress={() => navigation.navigate('PaymentSettings')}
            />
          }
        />
      }
    >
      <ChipRow role="tablist" style={styles.tabs}>
        {TABS.map(tab => (
          <Chip
            key={tab}
            role="tab"
            label={t(`deposits.tabs.${tab}`)}
            isSelected={tab === selectedTab}
            onPress={() => setSelectedTab(tab)}
          />
        ))}
      </ChipRow>
      {selectedTab === 'outstanding' ? (
        <OutstandingDepositList />
      ) : (
        <MonthlyLedger />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
