import { View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { ListGroup } from '../common/ListGroup';
import { OptionRow } from '../common/OptionRow';

type IntakeMode = Schema<'IntakeMode'>;

const MODES: IntakeMode[] = ['open', 'closed', 'scheduled'];

interface Props {
  value: IntakeMode;
  onChange(mode: IntakeMode): void;
}

export function IntakeModePicker({ value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label={t('studio.intake.title')}>
      <ListGroup>
        {MODES.map(mode => (
          <OptionRow
            key={mode}
            label={t(`studio.intake.modes.${mode}.title`)}
            description={t(`studio.intake.modes.${mode}.description`)}
            isSelected={mode === value}
            onPress={() => onChange(mode)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
