import { StyleSheet, View } from 'react-native';
import {
  getPresetText,
  type RequestContent,
} from '../../../domain/requestContent';
import { t } from '../../i18n';
import { formatBudget, formatSize } from '../../i18n/requestText';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** A longer value takes a whole line of the grid. */
const MAX_CELL_LENGTH = 18;

/** The short predefined answers, three to a line. */
export function FactGrid({ request }: { request: RequestContent }) {
  const facts = (
    [
      ['placement', request.placement ?? ''],
      ['size', formatSize(request.sizeCm)],
      ['budget', formatBudget(request.budgetMinor, request.currency)],
      ['colour', getPresetText(request, 'colour')],
      ['firstTattoo', getPresetText(request, 'firstTattoo')],
      ['preferredDates', getPresetText(request, 'preferredDates')],
    ] as const
  ).filter(([, value]) => value !== '');
  if (facts.length === 0) {
    return null;
  }

  return (
    <Card style={styles.grid}>
      {facts.map(([name, value]) => (
        <View
          key={name}
          accessible
          style={value.length > MAX_CELL_LENGTH ? styles.line : styles.cell}
        >
          <AppText variant="secondary">{t(`requests.facts.${name}`)}</AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '33.3%', paddingRight: spacing.xs },
  line: { width: '100%' },
});
