import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';

export const DECISION_CONTROLS = [
  { decision: 'decline', icon: X, variant: 'danger' },
  { decision: 'shortlist', icon: Star, variant: 'secondary' },
  { decision: 'consultation', icon: MessagesSquare, variant: 'primary' },
] as const;

interface Props {
  onDecide(decision: Schema<'TriageDecisionKind'>): void;
}

export function DecisionButtons({ onDecide }: Props) {
  return (
    <Columns weights={[1, 1, 1.4]}>
      {DECISION_CONTROLS.map(({ decision, icon, variant }) => (
        <Button
          key={decision}
          label={t(`triage.decision.${decision}`)}
          icon={icon}
          variant={variant}
          isCompact
          onPress={() => onDecide(decision)}
          style={styles.stacked}
        />
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  stacked: {
    minHeight: 60,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: 0,
  },
});
