import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface Props {
  label: string;
  reason?: string;
}

/** The line under a message that did not go out. `children` hold its actions. */
export function SendFailure({
  label,
  reason,
  children,
}: PropsWithChildren<Props>) {
  return (
    <View>
      <View style={styles.row}>
        <Icon glyph={CircleAlert} color="danger" size={15} />
        <AppText variant="secondary" color="danger" style={styles.label}>
          {label}
        </AppText>
        {children}
      </View>
      {reason ? (
        <AppText variant="caption" style={styles.reason}>
          {reason}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  label: { marginRight: spacing.xs },
  reason: { textAlign: 'right' },
});
