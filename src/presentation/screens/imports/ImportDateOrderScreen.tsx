import { useState } from 'react';
import { View } from 'react-native';
import { formatAmbiguousDate } from '../../../domain/ambiguousDate';
import type { Schema } from '../../../domain/schema';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { ListGroup } from '../../components/common/ListGroup';
import { OptionRow } from '../../components/common/OptionRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ImportQuestion } from '../../components/imports/ImportQuestion';
import { useNextImportStep } from '../../hooks/useNextImportStep';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { showError } from '../../store/toastStore';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export function ImportDateOrderScreen({
  route,
}: RouteProps<'ImportDateOrder'>) {
  const { draft, cell } = route.params;
  const { openNextStep, isPending } = useNextImportStep();
  const [dateOrder, setDateOrder] = useState<Schema<'DateOrder'>>();

  function renderOption(order: Schema<'DateOrder'>) {
    const orderLabel = t(`imports.dateOrder.${order}`);
    const dateText = formatAmbiguousDate(cell, order);
    return (
      <OptionRow
        key={order}
        label={dateText ?? orderLabel}
        description={dateText && orderLabel}
        isSelected={order === dateOrder}
        onPress={() => setDateOrder(order)}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('imports.dateOrder.title')} />}
      footer={
        <Button
          label={t('imports.continue')}
          isBusy={isPending}
          isDisabled={!dateOrder}
          needsConnection
          onPress={() => openNextStep({ ...draft, dateOrder }).catch(showError)}
        />
      }
    >
      <ScrollContent>
        <ImportQuestion
          question={t('imports.dateOrder.question', { cell })}
          hint={t('imports.dateOrder.hint')}
        />
        <View role="radiogroup">
          <ListGroup>{DATE_ORDERS.map(renderOption)}</ListGroup>
        </View>
      </ScrollContent>
    </Screen>
  );
}
