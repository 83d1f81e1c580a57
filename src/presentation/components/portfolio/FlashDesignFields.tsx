import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { t } from '../../i18n';
import type { FlashDesignValues } from '../../validation/flashDesignForm';
import { AppText } from '../common/AppText';
import { Columns } from '../common/Columns';
import { DurationPicker } from '../common/DurationPicker';
import { FieldFrame } from '../common/FieldFrame';
import { ListGroup } from '../common/ListGroup';
import { MoneyField } from '../common/MoneyField';
import { OptionRow } from '../common/OptionRow';
import { TextField } from '../common/TextField';

export function FlashDesignFields({ currency }: { currency: string }) {
  const { values, setFieldValue } = useFormikContext<FlashDesignValues>();
  const sizeRef = useRef<TextInput>(null);
  const priceRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        name="title"
        label={t('portfolio.flash.designTitle')}
        placeholder={t('portfolio.flash.titlePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => sizeRef.current?.focus()}
      />
      <Columns>
        <TextField
          ref={sizeRef}
          name="sizeCm"
          label={t('portfolio.flash.size')}
          keyboardType="decimal-pad"
          accessory={
            <AppText variant="secondary">
              {t('portfolio.flash.sizeUnit')}
            </AppText>
          }
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => priceRef.current?.focus()}
        />
        <MoneyField
          ref={priceRef}
          name="priceMinor"
          label={t('portfolio.flash.price')}
          currency={currency}
          returnKeyType="done"
        />
      </Columns>
      <DurationPicker
        value={values.durationMin}
        onChange={durationMin => setFieldValue('durationMin', durationMin)}
      />
      <FieldFrame label={t('portfolio.flash.repeatability')}>
        <View role="radiogroup">
          <ListGroup>
            <OptionRow
              label={t('portfolio.flash.oneOff')}
              description={t('portfolio.flash.oneOffHint')}
              isSelected={!values.isRepeatable}
              onPress={() => setFieldValue('isRepeatable', false)}
            />
            <OptionRow
              label={t('portfolio.flash.repeatable')}
              description={t('portfolio.flash.repeatableHint')}
              isSelected={values.isRepeatable}
              onPress={() => setFieldValue('isRepeatable', true)}
            />
          </ListGroup>
        </View>
      </FieldFrame>
    </>
  );
}
