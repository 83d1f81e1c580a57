import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';

export function ImportQuestion({
  question,
  hint,
}: {
  question: string;
  hint: string;
}) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="heading">
        {question}
      </AppText>
      <AppText color="textSecondary">{hint}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
});
