import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { FlashDesignCard } from '../portfolio/FlashDesignCard';
import { galleryStyles } from '../portfolio/galleryStyles';
import { PhotoTile } from '../requests/PhotoTile';
import { SerifHeading } from './SerifHeading';

const VISIBLE_ITEM_COUNT = 9;
const VISIBLE_DESIGN_COUNT = 12;

interface Props {
  items: Schema<'PortfolioItem'>[];
  designs: Schema<'FlashDesign'>[];
}

function HiddenCount({ count }: { count: number }) {
  return (
    count > 0 && (
      <AppText variant="secondary" style={styles.hiddenCount}>
        {t('profile.preview.hiddenItemCount', { count })}
      </AppText>
    )
  );
}

export function PreviewGallery({ items, designs }: Props) {
  return (
    <>
      {items.length > 0 && (
        <View style={galleryStyles.wrappingGrid}>
          {items.slice(0, VISIBLE_ITEM_COUNT).map((item, index) => (
            <View key={item.id} style={galleryStyles.photoCell}>
              <PhotoTile
                photos={items}
                index={index}
                style={galleryStyles.square}
              />
            </View>
          ))}
        </View>
      )}
      <HiddenCount count={items.length - VISIBLE_ITEM_COUNT} />
      {designs.length > 0 && (
        <>
          <SerifHeading>{t('profile.preview.flash')}</SerifHeading>
          <View style={galleryStyles.wrappingGrid}>
            {designs.slice(0, VISIBLE_DESIGN_COUNT).map(design => (
              <FlashDesignCard key={design.id} design={design} />
            ))}
          </View>
        </>
      )}
      <HiddenCount count={designs.length - VISIBLE_DESIGN_COUNT} />
    </>
  );
}

const styles = StyleSheet.create({
  hiddenCount: { textAlign: 'center' },
});
