import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Badge } from '../common/Badge';
import { RemoteImage } from '../common/RemoteImage';
import { Touchable } from '../common/Touchable';
import { galleryStyles } from './galleryStyles';

interface Props {
  item: Schema<'PortfolioItem'>;
  index: number;
}

export const PortfolioItemTile = memo(({ item, index }: Props) => {
  const navigation = useNavigation();
  return (
    <View style={galleryStyles.photoCell}>
      <Touchable
        aria-label={
          item.caption || t('portfolio.items.numbered', { position: index + 1 })
        }
        onPress={() => navigation.navigate('PortfolioItemEditor', { item })}
        style={galleryStyles.square}
      >
        <RemoteImage url={item.thumbnailUrl} style={StyleSheet.absoluteFill} />
        {item.isHealed && (
          <View style={galleryStyles.cornerBadge}>
            <Badge label={t('portfolio.items.healed')} tone="success" />
          </View>
        )}
      </Touchable>
    </View>
  );
});
