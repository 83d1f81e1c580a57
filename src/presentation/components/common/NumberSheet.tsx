import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Grid, GridCell } from './GridCell';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

export interface NumberSetting {
  title: string;
  description: string;
  min: number;
  max: number;
  step: number;
  presets: readonly number[];
  formatValue(value: number): string;
}

interface Props {
  setting: NumberSetting;
  value: number;
  onSelect(value: number): void;
  onClose(): void;
}

/** Picks any value in a range, with presets for long distances and a stepper for short ones. */
export function NumberSheet({ setting, value, onSelect, onClose }: Props) {
  const { title, description, min, max, step, presets, formatValue } = setting;
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Sheet title={title} onClose={onClose}>
      {close => (
        <>
          <AppText color="textSecondary">{description}</AppText>
          <Card style={styles.stepper}>
            <IconButton
              icon={Minus}
              label={t('common.stepper.decrease')}
              isDisabled={draftValue <= min}
              onPress={() => setDraftValue(Math.max(min, draftValue - step))}
            />
            <AppText variant="heading" aria-live="polite" style={styles.value}>
              {formatValue(draftValue)}
            </AppText>
            <IconButton
              icon={Plus}
              label={t('common.stepper.increase')}
              isDisabled={draftValue >= max}
              onPress={() => setDraftValue(Math.min(max, draftValue + step))}
            />
          </Card>
          <Grid>
            {presets.map(preset => (
              <GridCell
                key={preset}
                role="radio"
                label={formatValue(preset)}
                isSelected={preset === draftValue}
                onPress={() => setDraftValue(preset)}
              />
            ))}
          </Grid>
          <Button
            label={t('common.done')}
            onPress={() => {
              onSelect(draftValue);
              close();
            }}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, textAlign: 'center' },
});
