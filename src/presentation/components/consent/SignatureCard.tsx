import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { colors } from '../../theme';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** The box in which the API gives `signaturePath`. */
const BOX_WIDTH = 600;
const BOX_HEIGHT = 200;

export function SignatureCard({ record }: { record: Schema<'ConsentRecord'> }) {
  const isDrawn = record.signaturePath !== '';
  return (
    <ListGroup>
      {isDrawn && (
        <View
          accessible
          role="img"
          aria-label={t('consent.record.drawnSignature', {
            name: record.signerName,
          })}
          style={styles.drawing}
        >
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${BOX_WIDTH} ${BOX_HEIGHT}`}
          >
            <Path
              d={record.signaturePath}
              fill="none"
              stroke={colors.text}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
      <ListRow
        title={record.signerName}
        subtitle={isDrawn ? undefined : t('consent.record.typedSignature')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: BOX_WIDTH / BOX_HEIGHT },
});
