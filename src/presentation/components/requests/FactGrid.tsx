import { StyleSheet, View, type ViewStyle } from 'react-native';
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

  const shortFacts = facts.filter(
    ([, value]) => value.length <= MAX_CELL_LENGTH,
  );
  const longFacts = facts.filter(fact => !shortFacts.includes(fact));
  const renderFact = (
    [name, value]: (typeof facts)[number],
    style: ViewStyle,
  ) => (
    <View key={name} accessible style={style}>
      <AppText variant="secondary">{t(`requests.facts.${name}`)}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );

  return (
    <Card style={styles.grid}>
      {shortFacts.map((fact, index) =>
        renderFact(fact, index % 3 === 0 ? styles.firstCell : styles.cell),
      )}
      {longFacts.map(fact => renderFact(fact, styles.line))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  firstCell: { width: '38%', paddingRight: spacing.sm },
  cell: { width: '30.5%', paddingRight: spacing.xs },
  line: { width: '100%' },
});
