import BookLock from 'lucide-react-native/icons/book-lock';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const OPTIONS = [
  { mode: 'open', icon: BookOpen },
  { mode: 'closed', icon: BookLock },
  { mode: 'scheduled', icon: CalendarClock },
] as const;

interface Props {
  value: Schema<'IntakeMode'>;
  onChange(mode: Schema<'IntakeMode'>): void;
}

export function IntakeModePicker({ value, onChange }: Props) {
  return (
    <View
      role="radiogroup"
      aria-label={t('studio.intake.title')}
      style={styles.group}
    >
      {OPTIONS.map(({ mode, icon }) => (
        <Card
          key={mode}
          role="radio"
          aria-checked={mode === value}
          variant={mode === value ? 'selected' : 'solid'}
          onPress={() => onChange(mode)}
          style={styles.option}
        >
          <ListRow
            icon={icon}
            title={t(`studio.intake.modes.${mode}.title`)}
            subtitle={t(`studio.intake.modes.${mode}.description`)}
            accessory={
              mode === value ? (
                <Icon glyph={CircleCheck} color="gold" />
              ) : (
                <Icon glyph={Circle} color="textSecondary" />
              )
            }
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: { paddingVertical: spacing.xs },
});
