import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { type Glyph, Icon } from './Icon';

interface Props {
  message: string;
  title?: string;
  icon?: Glyph;
  isWarning?: boolean;
}

/** A sentence that explains or warns, set apart from the content around it. */
export function Notice({
  message,
  title,
  isWarning = false,
  icon = isWarning ? TriangleAlert : Info,
}: Props) {
  return (
    <Card variant={isWarning ? 'danger' : 'dashed'} style={styles.notice}>
      <Icon glyph={icon} color={isWarning ? 'danger' : 'textSecondary'} />
      <View style={styles.text}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText variant="secondary">{message}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
